import type { ReactElement } from 'react';

import { DateTimeTrigger, type PickerOptions } from '@/components/ui/DateTimeTrigger';
import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/useFormatter';
import { capitalize } from '@/utils/text';

/** A row that shows a wall-clock date or time over its `title`, and opens the picker. */
export function DateTimeRow(options: PickerOptions): ReactElement {
  const { formatDate, formatLocalTime } = useFormatter('UTC');
  const { mode, title, value } = options;
  return (
    <DateTimeTrigger {...options}>
      {(openPicker) => (
        <Row
          icon={mode === 'date' ? 'calendar' : 'clock'}
          title={
            mode === 'date'
              ? capitalize(formatDate(value, 'mediumWithYear'))
              : formatLocalTime(value)
          }
          subtitle={title}
          onPress={openPicker}
        />
      )}
    </DateTimeTrigger>
  );
}
