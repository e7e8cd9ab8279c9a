import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DayBlockContent } from '@/components/agenda/DayBlockContent';
import { WeekBlockContent } from '@/components/agenda/WeekBlockContent';
import { colors } from '@/constants/tokens';
import type { BlockDetails } from '@/hooks/agenda/useBlockDetails';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import type { Appointment } from '@/types/models';
import { tintColor } from '@/utils/color';

export interface BlockFaceProps {
  appointment: Appointment;
  details: BlockDetails;
  /** In points at the default text size, so that it compares with line heights. */
  size: { width: number; height: number };
}

const SHORT_BLOCK_HEIGHT = 24;

/** A booked block is tinted, a completed one is outlined, and a no-show is grey and dashed. */
export function BlockFace(props: BlockFaceProps): ReactElement {
  const { appointment, details, size } = props;
  const { view } = useGridContext();
  const isShort = size.height < SHORT_BLOCK_HEIGHT;
  const isNoShow = appointment.status === 'no_show';
  const color = isNoShow ? colors['border-strong'] : details.color;
  const isBooked = appointment.status === 'booked';

  const radiusClassName = view === 'day' && !isShort ? 'rounded-[10px]' : 'rounded-[5px]';
  const weekBarClassName = isShort ? 'inset-y-0 left-0 w-0.5' : 'inset-x-0 top-0 h-[3px]';
  return (
    <View
      className={`flex-1 overflow-hidden ${radiusClassName}`}
      style={{ backgroundColor: isBooked ? tintColor(color) : colors.surface }}
    >
      {!isBooked && (
        <View
          className={`absolute inset-0 border ${radiusClassName}`}
          style={{ borderColor: color, borderStyle: isNoShow ? 'dashed' : 'solid' }}
        />
      )}
      <View
        className={`absolute ${view === 'day' ? 'inset-y-0 left-0 w-1' : weekBarClassName}`}
        style={{ backgroundColor: color }}
      />
      {view === 'day' ? <DayBlockContent {...props} /> : <WeekBlockContent {...props} />}
    </View>
  );
}
