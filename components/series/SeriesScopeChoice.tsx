import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { SeriesScope } from '@/hooks/series/useSeriesScope';

export function SeriesScopeChoice({ scope }: { scope: SeriesScope }): ReactElement | null {
  const { t } = useTranslation();
  if (scope.following.length === 0) return null;
  return (
    <Section title={t('series.scope.title')}>
      <View role="radiogroup" aria-label={t('series.scope.title')}>
        <RowGroup>
          <ChoiceRow
            role="radio"
            title={t('series.scope.this')}
            isSelected={scope.value === 'this'}
            onPress={() => scope.setValue('this')}
          />
          <ChoiceRow
            role="radio"
            title={t('series.scope.following')}
            subtitle={t('series.scope.followingCount', { total: scope.following.length + 1 })}
            isSelected={scope.value === 'following'}
            onPress={() => scope.setValue('following')}
          />
        </RowGroup>
      </View>
    </Section>
  );
}
