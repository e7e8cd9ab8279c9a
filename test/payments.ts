import { act, fireEvent, screen } from '@testing-library/react-native';

import type { CardPaymentOptions, CardPaymentResult } from '@/services/adapters/cardPayments';
import type { Adapters, PermissionState } from '@/services/adapters/types';
import { buildAppointment, buildClient, buildPractitioner } from '@/test/factories';
import type { FakeApi } from '@/test/fakeApi/FakeApi';
import { buildErrorResponse, type FakeData } from '@/test/fakeApi/types';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

export const RECEIPT_HTML = '<h1>Receipt</h1>';
export const APPROVED = {
  state: 'approved',
  provider_ref: 'charge-1',
  card_brand: 'visa',
  last4: '4242',
} as const;
export const DECLINED = { ...APPROVED, state: 'declined' } as const;

export const client = buildClient({ email: 'camille@example.com' });
/** €60, started 20 minutes before `TEST_NOW`. */
export const appointment = buildAppointment({ client, starts_at: '2027-01-12T10:00:00Z' });

interface TestCharge extends CardPaymentOptions {
  resolve: (result: CardPaymentResult) => void;
  reject: (error: Error) => void;
}

/** A provider whose charges stay open until the test settles them. */
function createCardProvider() {
  const charges: TestCharge[] = [];
  return {
    charges,
    isDeviceSupported: jest.fn(async () => true),
    connectAccount: jest.fn(async (): Promise<string | null> => 'account-1'),
    start: jest.fn(
      (_amountCents: number, _currency: string, options: CardPaymentOptions) =>
        new Promise<CardPaymentResult>((resolve, reject) => {
          charges.push({ ...options, resolve, reject });
        }),
    ),
  };
}

export function createLocation(state: PermissionState) {
  return {
    getPermission: jest.fn(async () => state),
    requestPermission: jest.fn(async () => state),
  };
}

/** The server's rules for pending payments and receipts. */
function addPaymentRoutes(server: FakeApi) {
  const { payments } = server.data;
  let receiptCount = payments.length;
  let isReceiptIssued = false;

  server.on('POST', '/payments', ({ body }, next) => {
    const hasPendingPayment = payments.some(
      ({ id, status }) => status === 'pending' && id !== body.id,
    );
    if (body.method === 'card_present' && hasPendingPayment) {
      return buildErrorResponse(409, 'payment_pending');
    }
    if (body.method === 'card_present') body.receipt_number = null;
    else body.receipt_number = `2027-000${++receiptCount}`;
    body.paid_at ??= new Date().toISOString();
    return next();
  });
  server.on('PATCH', '/payments/:id', ({ body }, next) => {
    if (body.status === 'approved') body.receipt_number = `2027-000${++receiptCount}`;
    return next();
  });

  const buildReceipt = (paymentId: unknown) => ({
    number: payments.find(({ id }) => id === paymentId)?.receipt_number,
    service_name: 'Consultation',
    html: RECEIPT_HTML,
  });
  server.on('GET', '/payments/:id/receipt', ({ params }) =>
    isReceiptIssued || server.data.practitioner?.registration_number
      ? [200, buildReceipt(params.id)]
      : buildErrorResponse(409, 'practice_details_required'),
  );
  server.on('POST', '/payments/:id/receipt', ({ params }) => {
    isReceiptIssued = true;
    return [200, buildReceipt(params.id)];
  });
  server.on('POST', '/payments/:id/receipt/email', () => [202]);
}

interface PaymentAppOptions {
  url?: string;
  data?: Partial<FakeData>;
  adapters?: Partial<Adapters>;
  provider?: Partial<ReturnType<typeof createCardProvider>>;
  configureServer?: (server: FakeApi) => void;
}

/** Opens `appointment` in a practice that is ready to take cards and to issue receipts. */
export async function renderPaymentApp(options: PaymentAppOptions = {}) {
  const provider = { ...createCardProvider(), ...options.provider };
  const app = await renderApp({
    url: options.url ?? `/appointment/${appointment.id}`,
    routes: { '(app)/(tabs)/agenda': () => null },
    adapters: { cardPayments: provider, location: createLocation('granted'), ...options.adapters },
    data: {
      practitioner: buildPractitioner({
        payment_account_id: 'account-1',
        address: '12 rue des Lilas',
        registration_number: '10101010101',
      }),
      clients: [client],
      appointments: [appointment],
      ...options.data,
    },
    configureServer: (server) => {
      addPaymentRoutes(server);
      options.configureServer?.(server);
    },
  });

  async function settleCharge(result: CardPaymentResult | Error, index = -1) {
    const charge = provider.charges.at(index)!;
    await act(async () =>
      result instanceof Error ? charge.reject(result) : charge.resolve(result),
    );
    await advanceTime();
  }

  const listStatuses = () => app.server.data.payments.map(({ status }) => status);
  return { ...app, provider, settleCharge, listStatuses };
}

export function typeAmount(text: string) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

export async function startCardPayment() {
  await pressButton(/^Take payment/);
  await pressButton('Start card payment');
}
