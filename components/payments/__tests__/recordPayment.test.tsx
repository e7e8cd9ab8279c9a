import { fireEvent, screen } from '@testing-library/react-native';

import { confirmPickerValue } from '@/test/adapters/TestDateTimePicker';
import { buildPayment } from '@/test/factories';
import { createNetworkError } from '@/test/fakeApi/FakeApi';
import { pressButton } from '@/test/interactions';
import { appointment, renderPaymentApp, typeAmount } from '@/test/payments';
import { advanceTime } from '@/test/testDevice';

const url = `/record-payment/${appointment.id}`;

test.each([
  { currency: 'EUR', price: 7000, text: '60,50', expectedCents: 6050, expectedText: /60\.50/ },
  { currency: 'JPY', price: 7000, text: '6000', expectedCents: 6000, expectedText: /¥6,000$/ },
  { currency: 'KWD', price: 20000, text: '12.345', expectedCents: 12345, expectedText: /12\.345/ },
])('$text in $currency is stored as $expectedCents', async (example) => {
  const appointments = [{ ...appointment, currency: example.currency, price_cents: example.price }];
  const app = await renderPaymentApp({ url, data: { appointments } });
  typeAmount(example.text);
  await pressButton('Save payment');

  expect(app.server.data.payments).toMatchObject([
    { method: 'cash', amount_cents: example.expectedCents },
  ]);
  expect(screen.getByText(example.expectedText)).toBeOnTheScreen();
});

test.each([
  ['0', 'Enter an amount above zero.'],
  ['-5', 'Enter an amount such as 60 or 60.50.'],
  ['sixty', 'Enter an amount such as 60 or 60.50.'],
  ['1,200', /can be read in two ways/],
])('the amount %s is refused with a message', async (text, expectedMessage) => {
  const app = await renderPaymentApp({ url });
  typeAmount(text);
  await pressButton('Save payment');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.server.data.payments).toEqual([]);
});

test('€20 and €40 with the €40 refunded is partly paid', async () => {
  await renderPaymentApp();
  await pressButton('Record cash or other payment');
  typeAmount('20');
  await pressButton('Save payment');
  expect(screen.getByText('€40.00 remains to pay.')).toBeOnTheScreen();
  await pressButton('Done');
  await pressButton('Record cash or other payment');
  await pressButton('Save payment');
  await pressButton('Done');
  expect(screen.getByText('Paid')).toBeOnTheScreen();

  await pressButton(/€40\.00/);
  await pressButton(/Mark as refunded/);
  await pressButton('Mark as refunded');
  await pressButton('Back');
  expect(screen.getByText('Partly paid')).toBeOnTheScreen();
});

test('the last method is remembered across a restart', async () => {
  const app = await renderPaymentApp({ url });
  fireEvent.press(screen.getByRole('radio', { name: /Cheque/ }));
  await advanceTime();
  await app.restart();
  await pressButton('Save payment');

  expect(app.server.data.payments).toMatchObject([{ method: 'other', method_detail: 'cheque' }]);
});

test('a payment can be dated to an earlier day', async () => {
  const app = await renderPaymentApp({ url });
  await pressButton(/Date received/);
  await confirmPickerValue('2027-01-08');
  await pressButton('Save payment');

  expect(app.server.data.payments[0].paid_at).toBe('2027-01-08T11:00:00.000Z');
});

test('cash is refused when a card payment has become unconfirmed since the form opened', async () => {
  const app = await renderPaymentApp({ url });
  app.server.data.payments.push(
    buildPayment({ appointment, method: 'card_present', status: 'pending', receipt_number: null }),
  );
  await pressButton('Save payment');

  expect(app.listStatuses()).toEqual(['pending']);
  expect(screen.queryByRole('button', { name: 'Save payment' })).toBeNull();
});

function dropPaymentResponse(server) {
  return server.on('POST', '/payments', async (_request, next) => {
    await next();
    throw createNetworkError();
  });
}

test('a payment whose response is lost shows as recorded once the server lists it', async () => {
  const app = await renderPaymentApp({ url });
  dropPaymentResponse(app.server);
  await pressButton('Save payment');

  expect(screen.getByText('This appointment is now fully paid.')).toBeOnTheScreen();
});

test('a retry after a lost response stores one payment', async () => {
  const app = await renderPaymentApp({ url });
  const restoreRoute = dropPaymentResponse(app.server);
  // The refresh that would reveal the stored payment is slower than the retry.
  let releaseRefresh;
  const pendingRefresh = new Promise((resolve) => (releaseRefresh = resolve));
  app.server.on('GET', '/appointments/:id', (_request, next) => pendingRefresh.then(() => next()));
  await pressButton('Save payment');
  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  restoreRoute();
  await pressButton('Save payment');
  releaseRefresh();
  await advanceTime();

  expect(screen.getByText('Payment recorded')).toBeOnTheScreen();
  expect(app.server.getRequests('POST', '/payments')).toHaveLength(2);
  expect(app.server.data.payments).toHaveLength(1);
});

test('a payment for a no-show is named as a fee', async () => {
  await renderPaymentApp({ url, data: { appointments: [{ ...appointment, status: 'no_show' }] } });
  await pressButton('Save payment');

  expect(screen.getByText('Missed appointment fee')).toBeOnTheScreen();
});

test.each([true, false])('a cancellation is unpaid only with a late fee (%s)', async (hasFee) => {
  const appointments = [{ ...appointment, status: 'cancelled', has_late_fee: hasFee }];
  await renderPaymentApp({ data: { appointments } });

  expect(screen.queryAllByText('Unpaid')).toHaveLength(hasFee ? 1 : 0);
  const name = hasFee ? 'Take payment · €60.00' : 'Charge a cancellation fee';
  expect(screen.getByRole('button', { name })).toBeEnabled();
});
