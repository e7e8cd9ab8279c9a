import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/tokens';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'autoCapitalize'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className={`flex-row items-center gap-3 rounded-full border border-border-strong bg-surface pl-4 ${value === '' ? 'pr-4' : 'pr-1'}`}
    >
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        selectionColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-[50px] min-w-0 flex-1 font-poppins-regular text-[16px] text-foreground web:outline-none"
      />
      {value !== '' && (
        <IconButton
          icon="x"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
