import type { ApiErrorCode } from '@/services/api/http';
import type { Appointment, AvailabilityRule, Client, Practitioner, Service } from '@/types/models';
import type { Records, Resource, WriteOptions } from '@/types/resources';

/** What a new write derives its provisional values from. */
export interface PracticeSnapshot {
  now: Date;
  deletedClientName: string;
  practitioner: Practitioner;
  services: Service[];
  clients: Client[];
  appointments: Appointment[];
}

/** How a pending write alters one record on screen. */
export interface Effect<T> {
  /** Used when the list being projected lacks the record: a create, or a move from another month. */
  record: T;
  /** Null removes the record. */
  patch: Partial<T> | null;
}

export type Effects = { [R in Resource]?: Effect<Records[R]>[] };

export interface ResourceWrite<R extends Resource> {
  action: 'create' | 'update' | 'delete';
  resource: R;
  /** The record as the user saved it. */
  record: Records[R];
  /** The fields to send: all of a create, the changed ones of an update. */
  fields: Record<string, unknown>;
  expected?: Record<string, unknown>;
  options: WriteOptions;
  effects: Effects;
}

export type RecordWrite = { [R in Resource]: ResourceWrite<R> }[Resource];

interface AvailabilityWrite {
  action: 'replace';
  resource: 'availability';
  rules: AvailabilityRule[];
  effects: Effects;
}

interface ActivityWrite {
  action: 'markSeen';
  resource: 'activity';
  appointmentIds: string[];
  /** The latest `updated_at` that was shown. A later change stays unseen. */
  seenUntil: string;
  effects: Effects;
}

export type Write = RecordWrite | AvailabilityWrite | ActivityWrite;

export type QueuedWrite = Write & {
  id: string;
  /** The replay order. */
  sequence: number;
  queuedAt: string;
};

/** A half-written note. */
export interface StoredDraft {
  text: string;
  /** The saved notes from which `text` was started. */
  baseNotes: string | null;
  /** Whom the note is about, when the draft's key has no id to say it. */
  subject?: string;
  /** The client whose deletion erases the draft. */
  clientId?: string;
}

export interface Rejection {
  code: ApiErrorCode;
  /** The id of the rejected write that this one depends on. It was then never sent itself. */
  blockedBy: string | null;
}

export type RejectedWrite = QueuedWrite & { rejection: Rejection };

/** `allowOverlap` answers an `overlap` rejection, and `overwrite` an `edit_conflict`. */
export type RetryMode = 'unchanged' | 'allowOverlap' | 'overwrite';
