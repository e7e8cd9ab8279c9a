import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';
import { useFormatter } from '@/hooks/useFormatter';
import type { DateTimePickerProps } from '@/services/adapters/types';

export interface PickerOptions extends Pick<
  DateTimePickerProps,
  'mode' | 'title' | 'value' | 'minimum' | 'maximum' | 'minuteInterval'
> {
  onChange: (value: string) => void;
}

/** Opens the platform's date or time picker from any control. */
export function DateTimeTrigger({
  onChange,
  children,
  ...pickerProps
}: PickerOptions & { children: (openPicker: () => void) => ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { locale } = useFormatter('UTC');
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    // The keyboard occupies the same part of the screen as iOS's picker.
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {children(openPicker)}
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          locale={locale}
          confirmLabel={t('common.done')}
          onCancel={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            onChange(value);
          }}
        />
      )}
    </>
  );
}
