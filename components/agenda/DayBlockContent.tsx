import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BlockFaceProps } from '@/components/agenda/BlockFace';
import { BlockMarks } from '@/components/agenda/BlockMarks';
import { GridText } from '@/components/agenda/GridText';
import { PaymentSymbol } from '@/components/agenda/PaymentSymbol';
import { PaymentBadge } from '@/components/appointments/PaymentBadge';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { joinDetails } from '@/utils/text';

const TWO_LINE_HEIGHT = 36;
const PADDED_HEIGHT = 52;
const WRAPPED_NAME_HEIGHT = 72;
const FULL_NAME_MIN_WIDTH = 120;
const BADGE_MIN_WIDTH = 220;
const LARGE_TEXT_MIN_WIDTH = 280;

export function DayBlockContent({ appointment, details, size }: BlockFaceProps): ReactElement {
  const { t } = useTranslation();
  const { formatter } = useGridContext();
  const { starts_at, ends_at, status, payment_state } = appointment;
  const hasTwoLines = size.height >= TWO_LINE_HEIGHT;
  const isPadded = size.height >= PADDED_HEIGHT;
  const isNarrow = size.width < FULL_NAME_MIN_WIDTH;
  const isWide = size.width >= BADGE_MIN_WIDTH;
  const isSpacious = isPadded && size.width >= LARGE_TEXT_MIN_WIDTH;
  const isNoShow = status === 'no_show';
  const canWrapName = !isNarrow && size.height >= WRAPPED_NAME_HEIGHT;
  const summary = isNarrow
    ? formatter.formatTime(starts_at)
    : joinDetails(
        formatter.formatTimeRange(starts_at, ends_at),
        isNoShow ? t('agenda.mark.no_show') : details.serviceName,
      );

  return (
    <View
      className={`flex-1 ${isWide ? 'pl-4 pr-2.5' : 'pl-2.5 pr-1.5'} ${isPadded ? 'pt-2' : 'justify-center'}`}
    >
      <View className="flex-row items-center gap-1.5">
        <GridText
          variant={isSpacious ? 'body' : 'secondary'}
          weight="semibold"
          numberOfLines={canWrapName ? 2 : 1}
          color={isNoShow ? 'muted' : 'foreground'}
          className={`shrink ${isNoShow ? 'line-through' : ''}`}
        >
          {isNarrow ? appointment.client_name.split(' ')[0] : appointment.client_name}
        </GridText>
        <BlockMarks
          marks={isWide ? details.marks : details.marks.slice(0, 1)}
          color={details.color}
          size={13}
        />
        {!hasTwoLines && !isNarrow && (
          <GridText color="muted" className="shrink-0">
            {formatter.formatTime(starts_at)}
          </GridText>
        )}
        <View className="ml-auto">
          {isWide && hasTwoLines ? (
            <PaymentBadge state={payment_state} />
          ) : (
            <PaymentSymbol state={payment_state} />
          )}
        </View>
      </View>
      {hasTwoLines && (
        <GridText variant={isSpacious ? 'secondary' : 'caption'} color="muted">
          {summary}
        </GridText>
      )}
    </View>
  );
}
