import type { ReactElement } from 'react';

import { PageHeader } from '@/components/ui/PageHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import type { DataResult } from '@/hooks/data/dataResult';

interface PaymentModalLoaderProps<Data> {
  title: string;
  query: DataResult<Data>;
  children: (data: Data) => ReactElement;
}

/** The loading and error states of a modal whose content is a whole screen. */
export function PaymentModalLoader<Data>({
  title,
  query,
  children,
}: PaymentModalLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<PageHeader title={title} dismissal="close" />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
