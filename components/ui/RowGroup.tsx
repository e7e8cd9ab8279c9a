import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';

/** A card with a divider between each two of its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-border' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
}
