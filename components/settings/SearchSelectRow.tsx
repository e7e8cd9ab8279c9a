import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OptionSearchScreen } from '@/components/settings/OptionSearchScreen';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { SearchOption } from '@/utils/regionOptions';
import { joinDetails } from '@/utils/text';

interface SearchSelectRowProps {
  icon: IconName;
  title: string;
  searchPlaceholder: string;
  values: readonly string[];
  buildOption: (value: string) => SearchOption;
  value: string | null;
  /** Not called when the current value is picked again. */
  onChange: (value: string) => void;
}

/** A row that shows the current option and opens a long, searchable list of them. */
export function SearchSelectRow({
  icon,
  title,
  searchPlaceholder,
  values,
  buildOption,
  value,
  onChange,
}: SearchSelectRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const option = value === null ? null : buildOption(value);

  function listOptions(): SearchOption[] {
    const allValues = value === null || values.includes(value) ? values : [value, ...values];
    return allValues.map(buildOption);
  }

  function selectValue(selectedValue: string): void {
    setIsOpen(false);
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={option ? joinDetails(option.label, option.detail) : t('settings.region.notSet')}
        onPress={() => setIsOpen(true)}
      />
      <Modal
        visible={isOpen}
        aria-label={title}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => setIsOpen(false)}
      >
        <SafeAreaProvider>
          <OptionSearchScreen
            title={title}
            searchPlaceholder={searchPlaceholder}
            listOptions={listOptions}
            selectedValue={value}
            onSelect={selectValue}
            onClose={() => setIsOpen(false)}
          />
        </SafeAreaProvider>
      </Modal>
    </>
  );
}
