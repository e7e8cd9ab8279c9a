import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useGridContext } from '@/hooks/agenda/useGridContext';

/** One line that grows with the text size only as far as the grid's rows do. */
export function GridText(props: ComponentProps<typeof Text>): ReactElement {
  const { fontScale } = useGridContext();
  return <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={fontScale} {...props} />;
}
