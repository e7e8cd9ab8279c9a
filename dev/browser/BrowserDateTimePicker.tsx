import { useRef, type CSSProperties, type ReactElement } from 'react';

import { colors, fontFamilies, fontSizes, radii } from '@/constants/tokens';
import { PickerSheet } from '@/services/adapters/picker/PickerSheet';
import { clampPickerValue } from '@/services/adapters/picker/pickerValues';
import type { DateTimePickerProps } from '@/services/adapters/types';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  padding: 16,
  border: `1px solid ${colors['border-strong']}`,
  borderRadius: radii.control,
  color: colors.foreground,
  fontFamily: fontFamilies['poppins-medium'],
  fontSize: fontSizes.subtitle.size,
};

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, minimum, maximum, title, confirmLabel, onConfirm, onCancel } = props;
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  return (
    <PickerSheet
      title={title}
      confirmLabel={confirmLabel}
      onConfirm={confirmValue}
      onCancel={onCancel}
    >
      <input
        ref={inputRef}
        data-testid="date-time-picker"
        aria-label={title}
        type={mode}
        defaultValue={clampPickerValue(props)}
        min={minimum}
        max={maximum}
        required
        style={INPUT_STYLE}
        onKeyDown={(event) => {
          if (event.key === 'Enter') {
            event.preventDefault();
            confirmValue();
          }
        }}
      />
    </PickerSheet>
  );
}
