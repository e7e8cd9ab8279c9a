import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { create } from 'axios';

import type { components } from '@/types/api';

import { API_URL, SITE_URL } from './addresses';
import { PRACTICE_TIMEZONE } from './dates';

type Schemas = components['schemas'];

export const PASSWORD = 'correct-horse-battery';

export function createUniqueEmail(prefix = 'client') {
  return `${prefix}-${randomUUID()}@example.com`;
}

/** An HTTP client whose errors include the response body. */
function createApiClient(accessToken?: string) {
  const api = create({
    baseURL: API_URL,
    proxy: false,
    // A reused connection can race with the server's keep-alive timeout.
    httpAgent: new Agent({ keepAlive: false }),
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  api.interceptors.response.use(undefined, (error) => {
    error.message += ` (${error.config.url}): ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return api;
}

export const publicApi = createApiClient();

/** An account that has not been through onboarding. */
export async function createAccount() {
  const credentials = { email: createUniqueEmail('practitioner'), password: PASSWORD };
  const { data: tokens } = await publicApi.post('/auth/signup', credentials);
  return { ...credentials, tokens, api: createApiClient(tokens.access_token) };
}

export async function signIn(credentials: { email: string; password: string }) {
  const { data: tokens } = await publicApi.post('/auth/login', credentials);
  return { tokens, api: createApiClient(tokens.access_token) };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

/** By default: a 60-minute, €60 "Consultation", every day from 09:00 to 18:00 in Paris. */
export async function createPractice(onboardingFields = {}) {
  const account = await createAccount();
  const { api } = account;
  const { data: practitioner } = await api.post<Schemas['PractitionerResponse']>('/onboarding', {
    display_name: 'Claire Fontaine',
    profession: 'osteopathy',
    timezone: PRACTICE_TIMEZONE,
    currency: 'EUR',
    language: 'en',
    country: 'FR',
    services: [{ name: 'Consultation', duration_min: 60, price_cents: 6000, colour: '#2F7D6B' }],
    availability: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      start_time: '09:00',
      end_time: '18:00',
    })),
    ...onboardingFields,
  });
  const [service] = (await api.get('/services')).data;

  async function createClient(fields = {}) {
    return (await api.post('/clients', { first_name: 'Marie', last_name: 'Dubois', ...fields }))
      .data;
  }

  /** Creates a client too, unless `fields` has a `client_id`. */
  async function createAppointment(fields: { starts_at: string } & Record<string, unknown>) {
    const client_id = fields.client_id ?? (await createClient()).id;
    return (await api.post('/appointments', { service_id: service.id, ...fields, client_id })).data;
  }

  /** Books as a client does on the public page. */
  async function bookOnline(fields: { starts_at: string } & Record<string, unknown>) {
    const response = await publicApi.post(`/public/${practitioner.slug}/book`, {
      service_id: service.id,
      first_name: 'Lucas',
      last_name: 'Martin',
      email: createUniqueEmail(),
      consent: true,
      ...fields,
    });
    return response.data;
  }

  const bookingUrl = `${SITE_URL}/book/${practitioner.slug}`;
  return {
    ...account,
    practitioner,
    service,
    bookingUrl,
    createClient,
    createAppointment,
    bookOnline,
  };
}

export type Practice = Awaited<ReturnType<typeof createPractice>>;
