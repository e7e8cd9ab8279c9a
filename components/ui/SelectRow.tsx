import { useState, type ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

interface SelectRowProps<Value> {
  icon?: IconName;
  title: string;
  /** Explains the setting, above the options. */
  message?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current option and opens a sheet with a short list of them. */
export function SelectRow<Value extends string | number | null>({
  icon,
  title,
  message,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} message={message} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {options.map((option) => (
              <ChoiceRow
                key={String(option.value)}
                role="radio"
                title={option.label}
                isSelected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
