import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ROW_CLASSES, RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { useVisitHistory } from '@/hooks/appointments/useVisitHistory';
import type { Appointment } from '@/types/models';

/** Collapsed at first, since the client may be looking at the screen. */
export function PreviousNote({ appointment }: { appointment: Appointment }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLongDay } = useDayFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visit = useVisitHistory(appointment).previousNotedVisit;
  if (!visit) return null;
  return (
    <Card>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={`${ROW_CLASSES} active:bg-background`}
      >
        <RowContent
          icon="file-text"
          title={t('appointments.notes.previous')}
          subtitle={formatLongDay(visit.starts_at)}
        />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Pressable>
      {isExpanded && (
        <Text selectable className="px-4 pb-4">
          {visit.notes}
        </Text>
      )}
    </Card>
  );
}
