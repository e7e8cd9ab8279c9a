import type { ComponentProps, ReactElement } from 'react';

import { LiftedBlock } from '@/components/agenda/LiftedBlock';
import { MoveConfirmationSheet } from '@/components/appointments/MoveConfirmationSheet';
import { setBlockMove, useAgendaStore } from '@/stores/agenda';

/** The block stays where it was dropped until the move is confirmed or dismissed. */
export function MoveLayer(
  props: Omit<ComponentProps<typeof LiftedBlock>, 'move'>,
): ReactElement | null {
  const move = useAgendaStore((state) => state.move);
  if (!move) return null;
  return (
    <>
      <LiftedBlock move={move} {...props} />
      {move.isDropped && (
        <MoveConfirmationSheet
          appointment={move.appointment}
          startsAt={move.startsAt}
          onClose={() => setBlockMove(null)}
        />
      )}
    </>
  );
}
