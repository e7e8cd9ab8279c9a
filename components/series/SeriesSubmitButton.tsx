import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import type { SeriesPlan } from '@/hooks/series/useSeriesPlan';

interface SeriesSubmitButtonProps extends Pick<ComponentProps<typeof SubmitButton>, 'form'> {
  plan: SeriesPlan;
}

export function SeriesSubmitButton({ form, plan }: SeriesSubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const count = plan.keptOccurrences.length;
  return (
    <SubmitButton
      form={form}
      label={count > 0 ? t('series.plan.save', { count }) : t('common.save')}
      isDisabled={!plan.canSave}
    />
  );
}
