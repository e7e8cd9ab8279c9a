import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';

interface RecipientPickerProps {
  isForOther: boolean;
  onChange: (isForOther: boolean) => void;
}

export function RecipientPicker({ isForOther, onChange }: RecipientPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('booking.details.recipient')} className="flex-row gap-2">
      {[false, true].map((value) => (
        <Chip
          key={String(value)}
          label={t(value ? 'booking.details.forOther' : 'booking.details.forMe')}
          isSelected={value === isForOther}
          tabIndex={value === isForOther ? 0 : -1}
          onPress={() => onChange(value)}
          className="shrink"
        />
      ))}
    </View>
  );
}
