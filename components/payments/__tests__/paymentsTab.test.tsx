import { screen } from '@testing-library/react-native';

import { buildPayment, buildPractitioner } from '@/test/factories';
import { pressButton } from '@/test/interactions';
import { appointment, renderPaymentApp } from '@/test/payments';

const CHEQUES = { method: 'other', method_detail: 'cheque', total_cents: 9000, payment_count: 2 };

function buildSummary(overrides = {}) {
  return {
    currency: 'EUR',
    today_cents: 13000,
    week_cents: 38500,
    month_cents: 214000,
    months: [
      { month: '2026-12-01', total_cents: 9000, methods: [CHEQUES] },
      { month: '2027-01-01', total_cents: 214000, methods: [] },
    ],
    unpaid_count: 0,
    unpaid_cents: 0,
    ...overrides,
  };
}

function renderTab({ currencies = [buildSummary()], ...options } = {}) {
  return renderPaymentApp({
    url: '/payments',
    configureServer: (server) => server.on('GET', '/payments/summary', () => [200, { currencies }]),
    ...options,
  });
}

test('the totals are shown for today, this week and this month', async () => {
  await renderTab();

  for (const total of ['€130', '€385', '€2,140']) expect(screen.getByText(total)).toBeOnTheScreen();
});

test('a month of the chart opens its totals by method', async () => {
  await renderTab();
  await pressButton('December 2026, €90.00');

  expect(screen.getByText('Cheque')).toBeOnTheScreen();
  expect(screen.getByText('2 payments')).toBeOnTheScreen();
});

test('a month of the chart is exported with its own dates', async () => {
  const months = [{ month: '2026-10-01', total_cents: 9000, methods: [CHEQUES] }];
  await renderTab({ currencies: [buildSummary({ months })] });
  await pressButton('October 2026, €90.00');
  await pressButton('Export this month');

  expect(screen.getByRole('button', { name: /First day/ })).toHaveTextContent(/, 1 Oct 2026/);
  expect(screen.getByRole('button', { name: /Last day/ })).toHaveTextContent(/, 31 Oct 2026/);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test.each([
  [9000, 6000, 'Last month'],
  [0, 6000, 'This month'],
  [0, 0, 'Last month'],
])(
  'with totals of %i last month and %i this month, the export opens on %s',
  async (lastCents, thisCents, expected) => {
    const months = [
      { month: '2026-12-01', total_cents: lastCents, methods: [] },
      { month: '2027-01-01', total_cents: thisCents, methods: [] },
    ];
    await renderTab({ currencies: [buildSummary({ months })] });
    await pressButton('Export payments');

    expect(screen.getByRole('radio', { name: expected })).toBeChecked();
  },
);

test('amounts in different currencies are not added together', async () => {
  const unpaid = { unpaid_count: 1, unpaid_cents: 6000 };
  await renderTab({
    currencies: [buildSummary(unpaid), buildSummary({ ...unpaid, currency: 'GBP' })],
  });

  expect(screen.getByText('€60.00 + £60.00 to collect')).toBeOnTheScreen();
});

test('a payment at 00:30 is listed on the local day', async () => {
  await renderTab({ data: { payments: [buildPayment({ paid_at: '2027-01-11T23:30:00Z' })] } });

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByText('00:30 · Cash')).toBeOnTheScreen();
});

test('an unpaid session opens its appointment', async () => {
  const app = await renderTab({ currencies: [buildSummary({ unpaid_count: 1 })] });
  const item = {
    ...appointment,
    appointment_id: appointment.id,
    service_name: 'Consultation',
    due_cents: 4000,
  };
  app.server.on('GET', '/payments/unpaid', () => [200, { items: [item], next_cursor: null }]);
  await pressButton(/1 session unpaid/);
  await pressButton(/€40\.00/);

  expect(app.getPathname()).toBe(`/appointment/${appointment.id}`);
});

test('the payment account is connected from the tab', async () => {
  const app = await renderTab({ data: { practitioner: buildPractitioner() } });
  await pressButton(/Connect payment account/);

  expect(app.server.data.practitioner.payment_account_id).toBe('account-1');
});

test('a build without a provider says that contactless payment is not available', async () => {
  await renderTab({
    data: { practitioner: buildPractitioner() },
    adapters: { cardPayments: undefined },
  });

  expect(screen.getByText('Contactless payment isn’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Connect payment account/ })).toBeNull();
});

test('a practice without payments is told where to take the first', async () => {
  await renderTab();

  expect(screen.getByText('Open an appointment to take or record its payment.')).toBeOnTheScreen();
});

test('a client’s payments are loaded page by page', async () => {
  const payments = Array.from({ length: 12 }, () => buildPayment({ appointment }));
  await renderPaymentApp({ url: `/client/${appointment.client_id}`, data: { payments } });
  expect(screen.getAllByText('Cash')).toHaveLength(10);
  await pressButton('Show more');

  expect(screen.getAllByText('Cash')).toHaveLength(12);
});
