import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { PagedResult } from '@/hooks/payments/usePagedQuery';
import { describeError } from '@/translation/describeError';

export function NextPageButton({ query }: { query: PagedResult<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View className="gap-2 pt-1">
      {query.nextPageError && <Notice tone="error" message={describeError(query.nextPageError)} />}
      <Button
        variant="link"
        label={t('payments.section.showMore')}
        isLoading={query.isLoadingNextPage}
        onPress={query.loadNextPage}
      />
    </View>
  );
}
