import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { showToast } from '@/stores/toast';
import { buildAppointment, buildPayment, buildPractitioner } from '@/test/factories';
import { pressButton } from '@/test/interactions';
import {
  appointment,
  APPROVED,
  client,
  createLocation,
  DECLINED,
  renderPaymentApp,
  startCardPayment,
  typeAmount,
} from '@/test/payments';
import { advanceTime } from '@/test/testDevice';

const url = `/take-payment/${appointment.id}`;
const RECORD_INSTEAD = 'Record cash or other payment';

test('an approved card payment marks the appointment as paid and offers the receipt', async () => {
  const app = await renderPaymentApp();
  await startCardPayment();
  expect(screen.getByText('Ready to tap')).toBeOnTheScreen();
  await app.settleCharge(APPROVED);

  expect(screen.getByText('This appointment is now fully paid.')).toBeOnTheScreen();
  expect(screen.getByText('Receipt 2027-0001')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Email the receipt' })).toBeEnabled();
  expect(app.server.data.payments).toMatchObject([
    { status: 'approved', amount_cents: 6000, provider_ref: 'charge-1', last4: '4242' },
  ]);
  await pressButton('Done');
  expect(screen.getByText('Paid')).toBeOnTheScreen();
});

test('a declined card shows an error and leaves the appointment unpaid', async () => {
  const app = await renderPaymentApp();
  await startCardPayment();
  await app.settleCharge(DECLINED);

  expect(screen.getByText('Payment declined')).toBeOnTheScreen();
  expect(app.listStatuses()).toEqual(['declined']);
  await pressButton('Close');
  expect(screen.getByText('Unpaid')).toBeOnTheScreen();
});

test('a declined card can be followed by another', async () => {
  const app = await renderPaymentApp();
  await startCardPayment();
  await app.settleCharge(DECLINED);
  await pressButton('Try again');
  await app.settleCharge(APPROVED);

  expect(app.listStatuses()).toEqual(['declined', 'approved']);
});

test('offline, payments are disabled with the reason and the badge stays readable', async () => {
  const app = await renderPaymentApp();
  await app.setOffline(true);

  expect(screen.getByRole('button', { name: 'Take payment · €60.00' })).toBeDisabled();
  expect(screen.getByRole('button', { name: RECORD_INSTEAD })).toBeDisabled();
  expect(screen.getByText('Payments need a connection.')).toBeOnTheScreen();
  expect(screen.getByText('Unpaid')).toBeOnTheScreen();
});

test('losing the connection on the amount keeps what was typed', async () => {
  const app = await renderPaymentApp({ url });
  typeAmount('25');
  await app.setOffline(true);

  expect(screen.getByRole('button', { name: 'Start card payment' })).toBeDisabled();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25');
});

test('the amount starts from what remains due', async () => {
  const payments = [buildPayment({ appointment, amount_cents: 2000 })];
  const app = await renderPaymentApp({ data: { payments } });
  await startCardPayment();

  expect(app.provider.start).toHaveBeenCalledWith(4000, 'EUR', expect.anything());
});

test('an amount above what is due starts only after a confirmation', async () => {
  const app = await renderPaymentApp({ url });
  typeAmount('600');
  await pressButton('Start card payment');
  expect(app.server.data.payments).toEqual([]);

  await pressButton('Continue with €600.00');
  expect(app.provider.start).toHaveBeenCalledWith(60000, 'EUR', expect.anything());
});

test('the screen cannot be left while the card is processed', async () => {
  const app = await renderPaymentApp();
  await startCardPayment();
  act(() => app.provider.charges[0].onProgress('processing'));
  act(() => router.back());

  expect(screen.getByText('Processing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  expect(app.provider.charges[0].signal.aborted).toBe(false);
});

test('a toast waits until the payment screen is closed', async () => {
  await renderPaymentApp();
  await pressButton(/^Take payment/);
  act(() => showToast({ message: 'New booking: Idris' }));
  expect(screen.queryByText('New booking: Idris')).toBeNull();

  await pressButton('Close');
  expect(screen.getByText('New booking: Idris')).toBeOnTheScreen();
});

describe('marking the appointment as completed', () => {
  const name = 'Mark the session as completed';

  test('is offered once it has started', async () => {
    const app = await renderPaymentApp();
    await startCardPayment();
    await app.settleCharge(APPROVED);
    fireEvent.press(screen.getByRole('switch', { name }));
    await advanceTime();

    expect(app.server.data.appointments[0].status).toBe('completed');
  });

  test('is not offered before its start', async () => {
    const appointments = [buildAppointment({ client, id: appointment.id })];
    const app = await renderPaymentApp({ data: { appointments } });
    await startCardPayment();
    await app.settleCharge(APPROVED);

    expect(screen.getByText('Payment approved')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name })).toBeNull();
  });
});

describe('a part payment keeps its amount when it is recorded as cash', () => {
  test('from the amount screen', async () => {
    await renderPaymentApp({ url });
    typeAmount('20,50');
    await pressButton(RECORD_INSTEAD);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20,50');
  });

  test('after a declined card', async () => {
    const app = await renderPaymentApp({ url });
    typeAmount('20');
    await pressButton('Start card payment');
    await app.settleCharge(DECLINED);
    await pressButton(RECORD_INSTEAD);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
  });
});

describe('when a card cannot be taken', () => {
  test('a missing account can be connected on the spot', async () => {
    const app = await renderPaymentApp({ url, data: { practitioner: buildPractitioner() } });
    expect(screen.getByRole('button', { name: RECORD_INSTEAD })).toBeEnabled();
    await pressButton('Connect payment account');

    expect(app.server.data.practitioner.payment_account_id).toBe('account-1');
    expect(screen.getByRole('button', { name: 'Start card payment' })).toBeEnabled();
  });

  test('an unsupported phone leads to cash or other', async () => {
    const provider = { isDeviceSupported: jest.fn(async () => false) };
    const app = await renderPaymentApp({ url, provider });
    expect(screen.getByText('This phone can’t read cards')).toBeOnTheScreen();
    await pressButton(RECORD_INSTEAD);

    expect(app.getPathname()).toBe(`/record-payment/${appointment.id}`);
  });

  test('the location is requested after its reason is shown', async () => {
    const location = createLocation('requestable');
    await renderPaymentApp({ url, adapters: { location } });
    expect(location.requestPermission).not.toHaveBeenCalled();
    location.getPermission.mockResolvedValue('granted');
    await pressButton('Allow location');

    expect(location.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Start card payment' })).toBeEnabled();
  });

  test('a denied location leads to the phone’s settings', async () => {
    const app = await renderPaymentApp({ url, adapters: { location: createLocation('blocked') } });
    expect(screen.getByRole('button', { name: RECORD_INSTEAD })).toBeEnabled();
    await pressButton('Open settings');

    expect(app.adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a build without a provider', () => {
  const adapters = { cardPayments: undefined };

  test('leads with Record payment', async () => {
    const app = await renderPaymentApp({ adapters });
    expect(screen.queryByRole('button', { name: /^Take payment/ })).toBeNull();
    await pressButton('Record payment · €60.00');

    expect(app.getPathname()).toBe(`/record-payment/${appointment.id}`);
  });

  test('starts no card payment from a direct link', async () => {
    await renderPaymentApp({ url, adapters });

    expect(screen.getByText('Contactless payment isn’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start card payment' })).toBeNull();
  });
});
