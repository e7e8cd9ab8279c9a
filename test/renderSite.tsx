import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createPublicQueryClient, type InitialData } from '@/hooks/booking/publicQueries';
import { useBookingSessionStore } from '@/stores/bookingSession';
import { FakeApi } from '@/test/fakeApi/FakeApi';
import { advanceTime } from '@/test/testDevice';
import type { ClientAppointment, PublicProfile } from '@/types/booking';

// Jest cannot run `import()`.
jest.mock('@/components/booking/loadDeferredModule', () => ({
  loadDeferredModule: async () => jest.requireActual('@/components/booking/deferredModule'),
}));

// The native presets have no `sessionStorage`. Playwright covers reloads.
jest.mock('zustand/middleware', () => ({
  ...jest.requireActual('zustand/middleware'),
  persist: (initializer: unknown) => initializer,
}));

const SERVICE_FIELDS = { colour: '#2F7D6B', location: null, is_video_call: false };

/** In the timezone of the test device, where winter time is UTC. */
export const PROFILE: PublicProfile = {
  slug: 'anna',
  display_name: 'Anna Moreau',
  profession: 'osteopathy',
  intro: 'Gentle care.',
  address: '12 Linden Road',
  phone: '+442079460958',
  country: 'GB',
  language: 'en',
  timezone: 'Europe/London',
  currency: 'EUR',
  booking_enabled: true,
  cancel_cutoff_h: 24,
  horizon_days: 60,
  today: '2027-01-11',
  last_bookable_date: '2027-03-12',
  services: [
    { ...SERVICE_FIELDS, id: 'first', name: 'First visit', duration_min: 60, price_cents: 7000 },
    { ...SERVICE_FIELDS, id: 'follow-up', name: 'Follow-up', duration_min: 45, price_cents: 6000 },
  ],
};

export const APPOINTMENT: ClientAppointment = {
  ...PROFILE,
  ...SERVICE_FIELDS,
  cancel_token: 'token',
  starts_at: '2027-01-14T09:00:00Z',
  ends_at: '2027-01-14T10:00:00Z',
  status: 'booked',
  service_name: 'First visit',
  duration_min: 60,
  price_cents: 7000,
  cancel_deadline: '2027-01-13T09:00:00Z',
  can_cancel: true,
  can_reschedule: true,
};

export function buildFreeDay(date: string, times = ['09:00', '10:00']) {
  return { date, slots: times.map((time) => `${date}T${time}:00Z`) };
}

interface RenderSiteOptions {
  url?: string;
  profile?: Partial<PublicProfile>;
  appointment?: Partial<ClientAppointment>;
  days?: ReturnType<typeof buildFreeDay>[];
  initialData?: InitialData;
  configureServer?: (server: FakeApi) => void;
}

/** Renders the public routes against a fake server, on Monday 11 January 2027. */
export async function renderSite({
  url = '/book/anna',
  profile,
  appointment,
  days = [buildFreeDay('2027-01-14'), buildFreeDay('2027-01-27')],
  initialData,
  configureServer,
}: RenderSiteOptions = {}) {
  jest.useFakeTimers({ now: new Date('2027-01-11T08:00:00Z') });
  useBookingSessionStore.setState(useBookingSessionStore.getInitialState());

  const server = new FakeApi();
  const storedAppointment = { ...APPOINTMENT, ...appointment };
  const updateAppointment = (fields: object) => Object.assign(storedAppointment, fields);
  server.on('GET', '/public/anna', () => [200, { ...PROFILE, ...profile }]);
  for (const path of ['/public/anna/days', '/reschedule/token']) {
    server.on('GET', path, ({ params }) => [
      200,
      { days: days.filter(({ date }) => date >= params.from && date <= params.to) },
    ]);
  }
  server.on('POST', '/public/anna/book', () => [201, storedAppointment]);
  server.on('GET', '/cancel/token', () => [200, storedAppointment]);
  server.on('POST', '/cancel/token', () => [200, updateAppointment({ status: 'cancelled' })]);
  server.on('POST', '/reschedule/token', ({ body }) => [200, updateAppointment(body)]);
  configureServer?.(server);

  const queryClient = createPublicQueryClient(initialData ?? null);
  const view = renderRouter('app/(public)', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await advanceTime();
  return { server, updateAppointment, getPathname: () => view.getPathname() };
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
