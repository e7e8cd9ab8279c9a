import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { serviceColors } from '@/constants/tokens';

const COLOR_NAMES = {
  '#2F7D6B': 'green',
  '#6B5BC4': 'purple',
  '#C2573A': 'terracotta',
  '#2F6FB0': 'blue',
  '#B0437A': 'pink',
  '#5F7A1F': 'olive',
  '#9A6A12': 'ochre',
  '#56627A': 'slate',
} as const satisfies Record<(typeof serviceColors)[number], string>;

interface ColorFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

export function ColorField<Input extends FieldValues, Output>({
  control,
  name,
}: ColorFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Section title={t('services.field.color')}>
      <View role="radiogroup" aria-label={t('services.field.color')} className="flex-row flex-wrap">
        {serviceColors.map((color) => (
          <Choice
            key={color}
            role="radio"
            aria-label={t(`services.color.${COLOR_NAMES[color]}`)}
            isChecked={field.value === color}
            onPress={() => field.onChange(color)}
            className="h-11 w-1/4 items-center justify-center active:opacity-70 min-[380px]:w-[12.5%]"
          >
            <View
              className="h-9 w-9 items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
            >
              {field.value === color && <Icon name="check" color="surface" />}
            </View>
          </Choice>
        ))}
      </View>
    </Section>
  );
}
