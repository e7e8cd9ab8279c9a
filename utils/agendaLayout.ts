import type { Appointment } from '@/types/models';
import { intersectsRange } from '@/utils/appointmentFilter';
import { MINUTES_PER_DAY, toLocalDate, toMinuteOfDay, type LocalDate } from '@/utils/dates';
import { SLOT_MINUTES, subtractRanges, type MinuteRange } from '@/utils/minuteRanges';
import {
  clipToDay,
  getDayRange,
  listWorkingRanges,
  type OpeningSchedule,
} from '@/utils/openingHours';

/** The part of an appointment that is drawn on one date. */
export interface Block extends MinuteRange {
  appointment: Appointment;
  /** Equals `start`, except that it is negative when the appointment began the day before. */
  originMinute: number;
  /** Fractions of the day's width. */
  left: number;
  width: number;
}

type Segment = Omit<Block, 'left' | 'width'>;

export function filterDayAppointments(
  appointments: Appointment[],
  date: LocalDate,
  timezone: string,
): Appointment[] {
  const dayRange = getDayRange(date, timezone);
  return appointments.filter((record) => intersectsRange(record, dayRange));
}

/** An appointment across midnight counts on both dates. */
export function countAppointmentsByDate(
  appointments: Appointment[],
  timezone: string,
): Map<LocalDate, number> {
  const countsByDate = new Map<LocalDate, number>();
  for (const { starts_at, ends_at } of appointments) {
    const lastMoment = new Date(Date.parse(ends_at) - 1);
    const dates = new Set([toLocalDate(starts_at, timezone), toLocalDate(lastMoment, timezone)]);
    for (const date of dates) countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  }
  return countsByDate;
}

/** Positions the appointments of `date`, earliest first. Overlapping ones share the width. */
export function layOutBlocks(
  appointments: Appointment[],
  date: LocalDate,
  timezone: string,
): Block[] {
  const dayRange = getDayRange(date, timezone);
  const segments = appointments
    .map((appointment): Segment => {
      const range = clipToDay(appointment, dayRange, timezone);
      const start = Math.min(range.start, MINUTES_PER_DAY - SLOT_MINUTES);
      const isContinued = Date.parse(appointment.starts_at) < Date.parse(dayRange.from);
      return {
        appointment,
        start,
        // A shorter block could not hold a line of text.
        end: Math.max(range.end, start + SLOT_MINUTES),
        originMinute: isContinued
          ? toMinuteOfDay(appointment.starts_at, timezone) - MINUTES_PER_DAY
          : range.start,
      };
    })
    .sort((first, second) => first.start - second.start || second.end - first.end);
  return groupOverlapping(segments).flatMap(assignLanes);
}

/** The working hours of `date` that no block covers and that can hold an appointment. */
export function listFreeRanges(
  blocks: Block[],
  date: LocalDate,
  schedule: OpeningSchedule,
): MinuteRange[] {
  return subtractRanges(listWorkingRanges(date, schedule), blocks).filter(
    ({ start, end }) => end - start >= SLOT_MINUTES,
  );
}

/** The start of the quarter hour that lies `minuteOffset` into `range`, kept within `range`. */
export function getSlotAt(range: MinuteRange, minuteOffset: number): number {
  const minute = Math.min(range.start + minuteOffset, range.end - 1);
  return Math.max(range.start, Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES);
}

function areOverlapping(first: MinuteRange, second: MinuteRange): boolean {
  return first.start < second.end && second.start < first.end;
}

function groupOverlapping(sortedSegments: Segment[]): Segment[][] {
  const groups: Segment[][] = [];
  for (const segment of sortedSegments) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some((other) => areOverlapping(other, segment))) lastGroup.push(segment);
    else groups.push([segment]);
  }
  return groups;
}

/** Each segment takes the first free lane, then widens over the free lanes to its right. */
function assignLanes(group: Segment[]): Block[] {
  const lanes: Segment[][] = [];
  const isFreeFor = (lane: Segment[], segment: Segment): boolean =>
    !lane.some((other) => areOverlapping(other, segment));

  for (const segment of group) {
    const freeLane = lanes.find((lane) => isFreeFor(lane, segment));
    if (freeLane) freeLane.push(segment);
    else lanes.push([segment]);
  }
  return group.map((segment) => {
    const laneIndex = lanes.findIndex((lane) => lane.includes(segment));
    const blockedIndex = lanes.findIndex(
      (lane, index) => index > laneIndex && !isFreeFor(lane, segment),
    );
    const laneSpan = (blockedIndex === -1 ? lanes.length : blockedIndex) - laneIndex;
    return { ...segment, left: laneIndex / lanes.length, width: laneSpan / lanes.length };
  });
}
