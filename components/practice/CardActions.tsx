import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** The tinted footer of a card. Its buttons share a line, and stack when their labels don't fit. */
export function CardActions({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2 bg-surface-tinted p-4">
      {Children.map(children, (button) => (
        <View className="min-w-[45%] max-w-full grow">{button}</View>
      ))}
    </View>
  );
}
