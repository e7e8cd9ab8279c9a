import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../types';
import { clampPickerValue, fromPickerDate, getNativeModeProps, toPickerDate } from './pickerValues';

/** Opens the dialog once: the library's component would reset the selection on each render. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, onConfirm, onCancel } = props;

  const confirmDate = useEffectEvent((date: Date) => onConfirm(fromPickerDate(mode, date)));
  const cancelDialog = useEffectEvent(() => onCancel());
  const getDialogProps = useEffectEvent(() => ({
    ...getNativeModeProps(props),
    value: toPickerDate(mode, clampPickerValue(props)),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogProps(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: (error) => {
        cancelDialog();
        throw error;
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
