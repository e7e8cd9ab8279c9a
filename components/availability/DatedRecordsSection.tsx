import type { ReactElement } from 'react';

import { SectionAction } from '@/components/availability/SectionAction';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { DataResult } from '@/hooks/data/dataResult';

interface DatedRecordsSectionProps<Item> {
  title: string;
  emptyMessage: string;
  addLabel: string;
  query: DataResult<Item[]>;
  isUpcoming: (item: Item) => boolean;
  onAdd: () => void;
  children: (item: Item) => ReactElement;
}

/** The upcoming records of `query`, above a button that adds one. */
export function DatedRecordsSection<Item>({
  title,
  emptyMessage,
  addLabel,
  query,
  isUpcoming,
  onAdd,
  children,
}: DatedRecordsSectionProps<Item>): ReactElement {
  return (
    <Section title={title}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={1} />} isErrorInline>
        {(items) => (
          <RowGroup>
            {items.some(isUpcoming) ? (
              items.filter(isUpcoming).map(children)
            ) : (
              <Text variant="secondary" color="muted" className="p-4">
                {emptyMessage}
              </Text>
            )}
            <SectionAction icon="plus" label={addLabel} onPress={onAdd} />
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
