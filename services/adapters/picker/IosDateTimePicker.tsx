import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';

import { colors } from '@/constants/tokens';

import type { DateTimePickerProps } from '../types';
import { PickerSheet } from './PickerSheet';
import { clampPickerValue, fromPickerDate, getNativeModeProps, toPickerDate } from './pickerValues';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, confirmLabel, locale, onConfirm, onCancel } = props;
  const [draftValue, setDraftValue] = useState(clampPickerValue(props));

  return (
    <PickerSheet
      title={title}
      confirmLabel={confirmLabel}
      onConfirm={() => onConfirm(draftValue)}
      onCancel={onCancel}
    >
      <NativeDateTimePicker
        {...getNativeModeProps(props)}
        value={toPickerDate(mode, draftValue)}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={locale}
        themeVariant="light"
        accentColor={colors['primary-strong']}
        onValueChange={(_event, date) => setDraftValue(fromPickerDate(mode, date))}
      />
    </PickerSheet>
  );
}
