import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { PageHeader } from '@/components/ui/PageHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';

interface FormLoaderProps<Data> extends ComponentProps<typeof QueryContent<Data>> {
  title: string;
}

/** A modal's loading and error states. Once the data is known, `children` draws the whole screen. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <ModalScreen title={title}>
      <QueryContent query={query}>{children}</QueryContent>
    </ModalScreen>
  );
}

export function ModalScreen({
  title,
  ...screenProps
}: Omit<ComponentProps<typeof Screen>, 'header'> & { title: string }): ReactElement {
  return <Screen header={<PageHeader title={title} dismissal="close" />} {...screenProps} />;
}
