import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine } from '@/components/booking/IconLine';
import { Notice } from '@/components/ui/Notice';

interface CutoffNoteProps {
  cutoffHours: number;
  hasPassed: boolean;
}

export function CutoffNote({ cutoffHours, hasPassed }: CutoffNoteProps): ReactElement {
  const { t } = useTranslation();
  if (hasPassed) return <Notice tone="warning" message={t('booking.cutoff.alreadyPassed')} />;
  return (
    <IconLine
      icon="rotate-ccw"
      text={
        cutoffHours === 0
          ? t('booking.cutoff.untilStart')
          : t('booking.cutoff.hours', { count: cutoffHours })
      }
    />
  );
}
