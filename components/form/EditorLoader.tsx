import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ModalLoader } from '@/components/ui/ModalLoader';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { DataResult } from '@/hooks/data/dataResult';
import { navigateBack } from '@/services/navigation';

interface EditorLoaderProps<Data, Value> {
  title: string;
  query: DataResult<Data>;
  /** Undefined when the record does not exist. */
  select: (data: Data) => Value | undefined;
  children: (value: Value) => ReactNode;
}

/** Gives an editor its record as it first loaded, even once that is changed or deleted. */
export function EditorLoader<Data, Value>({
  title,
  query,
  select,
  children,
}: EditorLoaderProps<Data, Value>): ReactNode {
  const { t } = useTranslation();
  const currentValue = query.data === undefined ? undefined : select(query.data);
  const [initialValue, setInitialValue] = useState(currentValue);
  if (initialValue === undefined && currentValue !== undefined) setInitialValue(currentValue);

  if (initialValue !== undefined) return children(initialValue);
  return (
    <ModalLoader title={title} query={query}>
      {() => (
        <ModalScreen title={title}>
          <StatusMessage icon="search" title={t('errors.code.not_found')}>
            <Button label={t('common.back')} onPress={navigateBack} />
          </StatusMessage>
        </ModalScreen>
      )}
    </ModalLoader>
  );
}
