import type { Appointment, Client, Practitioner } from '@/types/models';
import { hasStarted } from '@/utils/appointmentTimes';
import { addMinutes, type Instant } from '@/utils/dates';

export type ReminderState =
  | { kind: 'sent'; sentAt: Instant }
  | { kind: 'unavailable'; reason: 'noEmail' | 'clientOff' | 'practiceOff' }
  | { kind: 'off' }
  | { kind: 'scheduled'; dueAt: Instant; email: string }
  | { kind: 'overdue'; leadHours: number };

/** Null when no reminder was sent and none can follow, because the appointment is past or closed. */
export function getReminderState(
  appointment: Appointment,
  client: Client,
  practitioner: Practitioner,
  now: Date,
): ReminderState | null {
  if (appointment.reminder_sent_at) return { kind: 'sent', sentAt: appointment.reminder_sent_at };
  if (appointment.status !== 'booked' || hasStarted(appointment.starts_at, now)) return null;

  const leadHours = client.reminder_lead_h ?? practitioner.reminder_lead_h;
  if (client.email === null) return { kind: 'unavailable', reason: 'noEmail' };
  if (!client.emails_enabled || !client.reminders_enabled)
    return { kind: 'unavailable', reason: 'clientOff' };
  if (leadHours === null) return { kind: 'unavailable', reason: 'practiceOff' };
  if (!appointment.reminder_enabled) return { kind: 'off' };

  const dueAt = addMinutes(appointment.starts_at, -leadHours * 60);
  return new Date(dueAt) > now
    ? { kind: 'scheduled', dueAt, email: client.email }
    : { kind: 'overdue', leadHours };
}
