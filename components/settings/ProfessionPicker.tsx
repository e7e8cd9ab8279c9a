import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Profession } from '@/types/models';
import { PROFESSIONS } from '@/utils/profileSchema';

interface ProfessionPickerProps {
  value: Profession | null;
  onChange: (profession: Profession) => void;
}

export function ProfessionPicker({ value, onChange }: ProfessionPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.profile.profession')}>
      <View role="radiogroup" aria-label={t('settings.profile.profession')}>
        <RowGroup>
          {PROFESSIONS.map((profession) => (
            <ChoiceRow
              key={profession}
              role="radio"
              title={
                profession === 'other'
                  ? t('settings.profile.otherProfession')
                  : t(`common.profession.${profession}`)
              }
              isSelected={profession === value}
              onPress={() => onChange(profession)}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}
