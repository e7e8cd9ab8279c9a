import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { BlockFaceProps } from '@/components/agenda/BlockFace';
import { BlockMarks } from '@/components/agenda/BlockMarks';
import { GridText } from '@/components/agenda/GridText';
import { PaymentSymbol } from '@/components/agenda/PaymentSymbol';
import { WEEK_TEXT_STYLE } from '@/constants/agenda';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { removeDayPeriod } from '@/utils/agendaLabels';

const TWO_LINE_HEIGHT = 24;
const THREE_LINE_HEIGHT = 38;
const HORIZONTAL_NAME_MIN_WIDTH = 25;
const TIME_MIN_WIDTH = 33;
const TIME_AND_SYMBOL_MIN_WIDTH = 42;
/** Wider than any column, so that the block cuts the text and no letter is lost to an ellipsis. */
const UNTRUNCATED_STYLE = { width: 200, maxWidth: 200 };

/** The room that a vertical name leaves for the color bar above it and the payment symbol below. */
const VERTICAL_NAME_INSETS = { top: 5, bottom: 11 };

/** A box that runs down the block once it is rotated about its center. */
function getVerticalNameStyle(width: number, height: number): ViewStyle {
  const length = height - VERTICAL_NAME_INSETS.top - VERTICAL_NAME_INSETS.bottom;
  return {
    width: length,
    height: width,
    top: VERTICAL_NAME_INSETS.top + (length - width) / 2,
    left: (width - length) / 2,
    transform: [{ rotate: '90deg' }],
  };
}

export function WeekBlockContent({ appointment, details, size }: BlockFaceProps): ReactElement {
  const { formatter, fontScale } = useGridContext();
  const isNoShow = appointment.status === 'no_show';
  const hasTwoLines = size.height >= TWO_LINE_HEIGHT;
  const hasThreeLines = size.height >= THREE_LINE_HEIGHT;
  const hasRoomForTime = size.width >= TIME_MIN_WIDTH;
  // The outline of a completed block says enough at this size.
  const marks = details.marks.filter((mark) => mark !== 'completed').slice(0, 2);
  const symbol = <PaymentSymbol state={appointment.payment_state} />;
  const name = (
    <GridText
      weight="semibold"
      color={isNoShow ? 'muted' : 'foreground'}
      className={isNoShow ? 'line-through' : ''}
      style={[WEEK_TEXT_STYLE, !(hasRoomForTime && hasTwoLines) && UNTRUNCATED_STYLE]}
    >
      {appointment.client_name.split(' ')[0]}
    </GridText>
  );

  if (!hasTwoLines) {
    return (
      <View className="flex-1 flex-row items-center gap-px pl-1 pr-0.5">
        <View className="flex-1 overflow-hidden">{name}</View>
        {symbol}
      </View>
    );
  }

  if (hasThreeLines && size.width < HORIZONTAL_NAME_MIN_WIDTH) {
    return (
      <View className="flex-1 items-center justify-end pb-0.5">
        <View
          className="absolute justify-center overflow-hidden"
          style={getVerticalNameStyle(size.width * fontScale, size.height * fontScale)}
        >
          {name}
        </View>
        {symbol}
      </View>
    );
  }

  return (
    <View className={`flex-1 px-[3px] ${hasThreeLines ? 'pt-1' : 'pt-[3px]'}`}>
      {name}
      {hasRoomForTime && (hasThreeLines || size.width >= TIME_AND_SYMBOL_MIN_WIDTH) && (
        <GridText color="muted" style={[WEEK_TEXT_STYLE, UNTRUNCATED_STYLE]}>
          {removeDayPeriod(formatter.formatTime(appointment.starts_at))}
        </GridText>
      )}
      <View className="absolute inset-x-[3px] bottom-0.5 flex-row items-center justify-end gap-0.5">
        {hasRoomForTime && hasThreeLines && (
          <BlockMarks marks={marks} color={details.color} size={9} />
        )}
        {symbol}
      </View>
    </View>
  );
}
