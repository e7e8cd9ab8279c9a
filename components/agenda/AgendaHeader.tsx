import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { TodayButton } from '@/components/agenda/TodayButton';
import { DateTimeTrigger } from '@/components/ui/DateTimeTrigger';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/navigation';
import type { AgendaPeriod } from '@/hooks/agenda/useAgendaPeriod';
import { useShareBookingLink } from '@/hooks/agenda/useShareBookingLink';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { showAgendaDate } from '@/stores/agenda';
import { getPeriodLabels } from '@/utils/agendaLabels';
import type { AgendaView } from '@/utils/agendaPeriods';
import { joinDetails } from '@/utils/text';

/** The screen widths, at the default text size, that each label needs. */
const FULL_WEEKDAY_MIN_WIDTH = 390;
const TODAY_LABEL_MIN_WIDTH = 360;

interface AgendaHeaderProps {
  view: AgendaView;
  period: AgendaPeriod;
}

export function AgendaHeader({ view, period }: AgendaHeaderProps): ReactElement {
  const { date, today, index, selectPeriod, appointments } = period;
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const formatter = usePracticeFormatter();
  const shareLink = useShareBookingLink();
  const isNarrow = width / fontScale < FULL_WEEKDAY_MIN_WIDTH;
  const { title, detail } = getPeriodLabels({ view, date, today, isNarrow }, formatter);
  const count = appointments.data?.length;
  const countLabel = count ? t('agenda.appointmentCount', { count }) : t('agenda.noAppointments');
  const subtitle = joinDetails(detail, count !== undefined && countLabel);

  return (
    <View className="flex-row items-center gap-2 px-5 pb-2.5 pt-3">
      <DateTimeTrigger
        mode="date"
        title={t('agenda.goToDate')}
        value={date}
        onChange={showAgendaDate}
      >
        {(openPicker) => (
          <Pressable
            role="button"
            aria-label={`${title}, ${subtitle}, ${t('agenda.goToDate')}`}
            // These stand in for the swipes.
            accessibilityActions={[
              { name: 'previous', label: t(`agenda.previous.${view}`) },
              { name: 'next', label: t(`agenda.next.${view}`) },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              selectPeriod(index + (nativeEvent.actionName === 'next' ? 1 : -1))
            }
            onPress={openPicker}
            className="flex-1 active:opacity-60"
          >
            <View className="flex-row items-center gap-1">
              <Text
                variant="title"
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
                className="shrink"
              >
                {title}
              </Text>
              <Icon name="chevron-down" size={20} />
            </View>
            <Text
              variant="secondary"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              adjustsFontSizeToFit
            >
              {subtitle}
            </Text>
          </Pressable>
        )}
      </DateTimeTrigger>
      <TodayButton today={today} isCompact={width / fontScale < TODAY_LABEL_MIN_WIDTH} />
      <IconButton icon="share" label={t('agenda.shareLink')} onPress={() => shareLink()} />
    </View>
  );
}
