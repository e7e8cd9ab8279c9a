import type { ComponentProps, ReactNode } from 'react';

import { ModalScreen } from '@/components/ui/ModalScreen';
import { QueryContent } from '@/components/ui/QueryContent';

interface ModalLoaderProps<Data> extends ComponentProps<typeof QueryContent<Data>> {
  title: string;
}

/** A modal's loading and error states. Once the data is known, `children` draws the whole screen. */
export function ModalLoader<Data>({ title, query, children }: ModalLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <ModalScreen title={title}>
      <QueryContent query={query}>{children}</QueryContent>
    </ModalScreen>
  );
}
