import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import type { Profession } from '@/types/models';
import { PROFESSIONS } from '@/utils/profileSchema';

interface ProfessionPickerProps {
  value: Profession | null;
  error?: string;
  onChange: (profession: Profession) => void;
}

export function ProfessionPicker({ value, error, onChange }: ProfessionPickerProps): ReactElement {
  const { t } = useTranslation();
  const title = t('settings.profile.profession');
  return (
    <Section title={title}>
      {error && <FieldError message={error} />}
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {PROFESSIONS.map((profession) => (
          <Chip
            key={profession}
            label={
              profession === 'other'
                ? t('settings.profile.otherProfession')
                : t(`common.profession.${profession}`)
            }
            isSelected={profession === value}
            onPress={() => onChange(profession)}
            className="max-w-full grow"
          />
        ))}
      </View>
    </Section>
  );
}
