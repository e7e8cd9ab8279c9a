import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import type { OverlapCheck } from '@/hooks/appointments/useOverlapCheck';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { toLocalDate, type Instant } from '@/utils/dates';

interface OverlapNoticeProps {
  check: OverlapCheck;
  /** Without it, the next free time is not offered. */
  onSelectStart?: (startsAt: Instant) => void;
}

export function OverlapNotice({ check, onSelectStart }: OverlapNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime, timezone } = usePracticeFormatter();
  const { formatDayAndTime } = useDayFormatter();
  const { range, nextFreeTime, isDuringTimeOff } = check;
  const [overlap, ...otherOverlaps] = check.overlaps;
  if (!overlap) {
    return isDuringTimeOff ? (
      <Notice icon="sun" message={t('appointments.overlap.timeOff')} />
    ) : null;
  }

  function describeStart(instant: Instant): string {
    const isSameDate = toLocalDate(instant, timezone) === toLocalDate(range.from, timezone);
    return isSameDate ? formatTime(instant) : formatDayAndTime(instant);
  }

  const otherCount = otherOverlaps.length;
  return (
    <Notice
      tone="warning"
      title={t('appointments.overlap.title', {
        name: overlap.client_name,
        times: `${describeStart(overlap.starts_at)} – ${formatTime(overlap.ends_at)}`,
      })}
      message={otherCount > 0 ? t('appointments.overlap.more', { count: otherCount }) : undefined}
      action={
        onSelectStart && nextFreeTime
          ? {
              label: t('appointments.overlap.nextFreeTime', { time: describeStart(nextFreeTime) }),
              onPress: () => onSelectStart(nextFreeTime),
            }
          : undefined
      }
    />
  );
}
