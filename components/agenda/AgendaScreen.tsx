import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ActivityButton } from '@/components/agenda/ActivityButton';
import { AgendaHeader } from '@/components/agenda/AgendaHeader';
import { MonthView } from '@/components/agenda/MonthView';
import { TimeGridView } from '@/components/agenda/TimeGridView';
import { SeriesExtensionNotice } from '@/components/series/SeriesExtensionNotice';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_HEADER_FONT_SCALE } from '@/constants/navigation';
import { useAgendaPeriod } from '@/hooks/agenda/useAgendaPeriod';
import { useDateParameter } from '@/hooks/agenda/useDateParameter';
import { resetAgenda, showAgendaDate } from '@/stores/agenda';
import { AGENDA_VIEWS, type AgendaView } from '@/utils/agendaPeriods';
import type { LocalDate } from '@/utils/dates';

/** With less room than this, at the default text size, the activity button wraps to its own line. */
const VIEW_SWITCH_WIDTH = 160;

export function AgendaScreen(): ReactElement {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_HEADER_FONT_SCALE);
  const [view, setView] = useState<AgendaView>('day');
  const period = useAgendaPeriod(view);
  useDateParameter();
  // The screen unmounts at sign-out, and the next account starts on today.
  useEffect(() => resetAgenda, []);

  const openDate = useCallback((date: LocalDate) => {
    showAgendaDate(date);
    setView('day');
  }, []);

  return (
    <Screen isScrollable={false} header={<AgendaHeader view={view} period={period} />}>
      <View className="gap-2.5 px-5 pb-2.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="shrink grow" style={{ flexBasis: VIEW_SWITCH_WIDTH * fontScale }}>
            <SegmentedControl
              label={t('agenda.viewLabel')}
              options={AGENDA_VIEWS.map((value) => ({ value, label: t(`agenda.view.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </View>
          <ActivityButton />
        </View>
        <SeriesExtensionNotice />
      </View>
      {view === 'month' ? (
        <MonthView period={period} onOpenDate={openDate} />
      ) : (
        <TimeGridView key={view} view={view} period={period} onOpenDate={openDate} />
      )}
    </Screen>
  );
}
