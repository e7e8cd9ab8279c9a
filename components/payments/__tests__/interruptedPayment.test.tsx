import { act, fireEvent, screen } from '@testing-library/react-native';

import { CARD_PAYMENT_TIMEOUT_MS } from '@/services/payments/collectCardPayment';
import { createNetworkError } from '@/test/fakeApi/FakeApi';
import { pressButton } from '@/test/interactions';
import {
  appointment,
  APPROVED,
  DECLINED,
  renderPaymentApp,
  startCardPayment,
} from '@/test/payments';
import { advanceTime } from '@/test/testDevice';

const CANCELLED = { state: 'cancelled' } as const;
const UNCONFIRMED_TITLE = 'Was the card charged?';

/** Synchronous, since `advanceTime` would await each frame of the pulsing rings. */
async function skipTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
  await advanceTime();
}

async function renderStartedPayment() {
  const app = await renderPaymentApp();
  await startCardPayment();
  return app;
}

async function renderTimedOutPayment() {
  const app = await renderStartedPayment();
  await skipTime(CARD_PAYMENT_TIMEOUT_MS);
  return app;
}

test('a double tap starts one charge', async () => {
  const app = await renderPaymentApp();
  await pressButton(/^Take payment/);
  const button = screen.getByRole('button', { name: 'Start card payment' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(app.server.getRequests('POST', '/payments')).toHaveLength(1);
  expect(app.provider.start).toHaveBeenCalledTimes(1);
});

test('the provider gets the id of a payment that is stored as pending', async () => {
  const app = await renderStartedPayment();

  expect(app.server.data.payments).toMatchObject([
    { id: app.provider.charges[0].paymentId, status: 'pending' },
  ]);
});

test('the provider does not start when the pending payment is not acknowledged', async () => {
  const app = await renderPaymentApp();
  app.server.on('POST', '/payments', async (_request, next) => {
    await next();
    throw createNetworkError();
  });
  await startCardPayment();

  expect(app.provider.start).not.toHaveBeenCalled();
  expect(screen.getByText(UNCONFIRMED_TITLE)).toBeOnTheScreen();
});

describe('closing the screen while it waits for a card', () => {
  test('cancels the charge', async () => {
    const app = await renderStartedPayment();
    await pressButton('Close');
    expect(app.provider.charges[0].signal.aborted).toBe(true);
    await app.settleCharge(CANCELLED);

    expect(screen.getByText('Payment cancelled')).toBeOnTheScreen();
    expect(app.listStatuses()).toEqual(['cancelled']);
  });

  test('keeps a charge that could no longer be stopped', async () => {
    const app = await renderStartedPayment();
    await pressButton('Close');
    await app.settleCharge(APPROVED);

    expect(screen.getByText('Payment approved')).toBeOnTheScreen();
    expect(app.listStatuses()).toEqual(['approved']);
  });
});

describe('after a timeout', () => {
  test('the payment is cancelled', async () => {
    const app = await renderTimedOutPayment();

    expect(screen.getByText('Payment cancelled')).toBeOnTheScreen();
    expect(app.provider.charges[0].signal.aborted).toBe(true);
    expect(app.listStatuses()).toEqual(['cancelled']);
  });

  test('a late approval is stored and announced although the screen was closed', async () => {
    const app = await renderTimedOutPayment();
    await pressButton('Close');
    await app.settleCharge(APPROVED);

    expect(app.server.data.payments).toMatchObject([
      { status: 'approved', provider_ref: 'charge-1' },
    ]);
    expect(screen.getByText(/€60.00 was approved late/)).toBeOnTheScreen();
  });

  test('a late approval stops the retry', async () => {
    const app = await renderTimedOutPayment();
    await pressButton('Try again');
    await app.settleCharge(APPROVED, 0);
    expect(app.provider.charges[1].signal.aborted).toBe(true);
    await app.settleCharge(CANCELLED, 1);

    expect(screen.getByText('Payment approved')).toBeOnTheScreen();
    expect(app.listStatuses()).toEqual(['approved', 'cancelled']);
  });

  test('a late approval replaces the cash form', async () => {
    const app = await renderTimedOutPayment();
    await pressButton('Record cash or other payment');
    await app.settleCharge(APPROVED);

    expect(screen.getByText('Payment approved')).toBeOnTheScreen();
  });

  test('a late refusal changes nothing', async () => {
    const app = await renderTimedOutPayment();
    await app.settleCharge(DECLINED);

    expect(app.listStatuses()).toEqual(['cancelled']);
  });
});

test('a card read at the last moment gets a full timeout for its answer', async () => {
  const app = await renderStartedPayment();
  await skipTime(CARD_PAYMENT_TIMEOUT_MS - 1000);
  act(() => app.provider.charges[0].onProgress('processing'));
  await advanceTime(2000);

  expect(screen.getByText('Processing')).toBeOnTheScreen();
});

test('an approval survives a restart before its upload', async () => {
  const app = await renderStartedPayment();
  await app.setOffline(true);
  await app.settleCharge(APPROVED);
  expect(screen.getByText('Payment approved')).toBeOnTheScreen();

  await app.restart();
  expect(screen.getByText(/approved card payment is saved on this phone/)).toBeOnTheScreen();
  expect(app.listStatuses()).toEqual(['pending']);

  await app.setOffline(false);
  expect(app.listStatuses()).toEqual(['approved']);
  expect(screen.getByText('Paid')).toBeOnTheScreen();
});

test('a provider failure leaves the payment unconfirmed', async () => {
  const app = await renderStartedPayment();
  await app.settleCharge(new Error('Reader disconnected'));

  expect(screen.getByText(UNCONFIRMED_TITLE)).toBeOnTheScreen();
  expect(app.listStatuses()).toEqual(['pending']);
});

describe('after a kill before the outcome', () => {
  test('the payment can be confirmed as charged', async () => {
    const app = await renderStartedPayment();
    await app.restart();
    expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
    await pressButton('Resolve the unconfirmed payment');
    await pressButton('The card was charged');
    await pressButton('Count as paid');

    expect(app.listStatuses()).toEqual(['approved']);
    expect(screen.getByText('Payment approved')).toBeOnTheScreen();
  });

  test('cash is recorded only once the payment is resolved', async () => {
    const app = await renderStartedPayment();
    await app.restart({ url: `/record-payment/${appointment.id}` });
    expect(screen.queryByRole('button', { name: 'Save payment' })).toBeNull();
    await pressButton('The card was not charged');
    await pressButton('Drop the payment');
    await pressButton('Save payment');

    expect(app.listStatuses()).toEqual(['cancelled', 'approved']);
  });
});
