import type { ApiErrorCode, FieldErrors } from '@/services/api/http';
import type {
  Appointment,
  AvailabilityRule,
  Client,
  ExtraHours,
  Payment,
  Practitioner,
  Service,
  TimeOff,
} from '@/types/models';

export interface FakeData {
  /** Null before onboarding. */
  practitioner: Practitioner | null;
  services: Service[];
  clients: Client[];
  appointments: Appointment[];
  availability: AvailabilityRule[];
  timeOff: TimeOff[];
  extraHours: ExtraHours[];
  payments: Payment[];
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface FakeRequest {
  method: Method;
  url: string;
  /** The query parameters. In a handler, also the `:name` segments of its path. */
  params: Record<string, string>;
  body: Record<string, unknown>;
}

export type FakeResponse = [status: number, body?: unknown, headers?: Record<string, string>];

/** `next` runs the handler that this one overrides. */
export type Handler = (
  request: FakeRequest,
  next: () => Promise<FakeResponse>,
) => FakeResponse | Promise<FakeResponse>;

export type AddRoute = (method: Method, path: string, handler: Handler) => void;

export function buildErrorResponse(
  status: number,
  code: ApiErrorCode,
  fields?: FieldErrors,
): FakeResponse {
  return [status, { code, detail: code, fields }];
}
