import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'className' | 'style'> {
  label: string;
  hint?: string;
  error?: string;
  /** A unit or a button inside the outline. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorder = isFocused ? 'border-foreground' : 'border-border-strong';
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="secondary" weight="semibold" color="muted">
        {label}
      </Text>
      <View
        className={`flex-row items-center rounded-control bg-surface ${isFocused ? 'border-2' : 'border p-px'} ${error ? 'border-danger' : idleBorder}`}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? descriptionId : undefined}
          // iOS and Android ignore the two attributes above.
          accessibilityHint={error ?? hint}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          cursorColor={colors['primary-strong']}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          // Mobile browsers zoom in on an input whose text is under 16 px.
          className={`min-w-0 flex-1 px-3.5 py-2.5 font-poppins-regular text-[16px] text-foreground web:outline-none ${multiline ? 'min-h-28' : 'min-h-12'}`}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError id={descriptionId} message={error} />
      {hint && !error ? (
        <Text id={descriptionId} variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
