import { Link, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ROW_CLASSES, RowContent, type RowContentProps } from '@/components/ui/RowContent';

/** A row that is a real link, so that it can be copied or opened in another tab. */
export function LinkRow({ href, ...content }: RowContentProps & { href: Href }): ReactElement {
  return (
    <Link href={href} asChild>
      <Pressable
        className={`${ROW_CLASSES} rounded-card active:bg-background web:-outline-offset-2`}
      >
        <RowContent {...content} />
        <Icon name="chevron-right" color="muted" />
      </Pressable>
    </Link>
  );
}
