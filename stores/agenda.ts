import { create } from 'zustand';

import type { Appointment } from '@/types/models';
import { toLocalDate, toMinuteOfDay, type Instant, type LocalDate } from '@/utils/dates';

/** A block being dragged, or dropped and awaiting confirmation. */
export interface BlockMove {
  appointment: Appointment;
  startsAt: Instant;
  isDropped: boolean;
}

interface AgendaState {
  /** Null stands for today, so that the agenda follows midnight. */
  selectedDate: LocalDate | null;
  /** Cleared once the grid has scrolled. A null `minute` stands for the grid's default. */
  scrollRequest: { minute: number | null } | null;
  move: BlockMove | null;
}

export const useAgendaStore = create<AgendaState>(() => ({
  selectedDate: null,
  scrollRequest: null,
  move: null,
}));

/** Keeps the scroll offset, as a swipe does. */
export function selectAgendaDate(selectedDate: LocalDate): void {
  useAgendaStore.setState({ selectedDate });
}

/** Also scrolls to the start of that day, or near the current time on today. */
export function showAgendaDate(selectedDate: LocalDate | null): void {
  useAgendaStore.setState({ selectedDate, scrollRequest: { minute: null } });
}

/** Brings `instant` into view for when the agenda is next on screen. It does not navigate. */
export function showAgendaTime(instant: Instant, timezone: string): void {
  useAgendaStore.setState({
    selectedDate: toLocalDate(instant, timezone),
    scrollRequest: { minute: toMinuteOfDay(instant, timezone) },
  });
}

export function clearScrollRequest(): void {
  useAgendaStore.setState({ scrollRequest: null });
}

export function setBlockMove(move: BlockMove | null): void {
  useAgendaStore.setState({ move });
}

export function resetAgenda(): void {
  useAgendaStore.setState(useAgendaStore.getInitialState());
}
