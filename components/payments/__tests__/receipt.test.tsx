import { fireEvent, screen } from '@testing-library/react-native';

import { buildPayment, buildPractitioner } from '@/test/factories';
import { pressButton } from '@/test/interactions';
import { appointment, client, RECEIPT_HTML, renderPaymentApp } from '@/test/payments';

const payment = buildPayment({ appointment });
const emailUrl = `/payments/${payment.id}/receipt/email`;

function renderPayment(data = {}) {
  return renderPaymentApp({
    url: `/payment/${payment.id}`,
    data: { payments: [payment], ...data },
  });
}

test('print and PDF use the server’s document', async () => {
  const app = await renderPayment();
  await pressButton('Print');
  await pressButton('Share PDF');

  expect(app.adapters.print.printHtml).toHaveBeenCalledWith(RECEIPT_HTML);
  expect(app.adapters.share.sharePdf).toHaveBeenCalledWith({
    name: 'Receipt 2027-0001.pdf',
    html: RECEIPT_HTML,
  });
});

test('a receipt that fails to load says why on the screen', async () => {
  const app = await renderPayment();
  app.server.fail('GET', '/payments/:id/receipt', 404, 'not_found');
  await pressButton('Print');

  expect(screen.getByText(/no longer exists/)).toBeOnTheScreen();
});

describe('emailing', () => {
  test('shows the client’s address before it sends', async () => {
    const app = await renderPayment();
    await pressButton('Email the receipt');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('camille@example.com');
    await pressButton('Send the receipt');

    expect(app.server.getRequests('POST', emailUrl)).toHaveLength(1);
    expect(screen.getByText(/on its way to camille@example.com/)).toBeOnTheScreen();
  });

  test.each([
    { isSaved: false, expectedEmail: null },
    { isSaved: true, expectedEmail: 'typed@example.com' },
  ])('asks for a missing address (saved: $isSaved)', async ({ isSaved, expectedEmail }) => {
    const app = await renderPayment({ clients: [{ ...client, email: null }] });
    await pressButton('Email the receipt');
    fireEvent.changeText(screen.getByLabelText('Email address'), 'typed@example.com');
    if (isSaved) fireEvent.press(screen.getByRole('switch', { name: /Save it for this client/ }));
    await pressButton('Send the receipt');

    expect(app.server.getRequests('POST', emailUrl)[0].body.email).toBe('typed@example.com');
    expect(app.server.data.clients[0].email).toBe(expectedEmail);
  });
});

describe('the first receipt', () => {
  const data = { practitioner: buildPractitioner() };

  test('asks for the practice details and then continues', async () => {
    const app = await renderPayment(data);
    await pressButton('Print');
    fireEvent.changeText(screen.getByLabelText('Practice address'), '12 rue des Lilas');
    fireEvent.changeText(screen.getByLabelText('Registration number'), '10101010101');
    await pressButton('Save and continue');

    expect(app.server.data.practitioner.registration_number).toBe('10101010101');
    expect(app.adapters.print.printHtml).toHaveBeenCalledWith(RECEIPT_HTML);
    expect(app.getPathname()).toBe(`/payment/${payment.id}`);
  });

  test('can be issued without a registration number, after a confirmation', async () => {
    const app = await renderPayment(data);
    await pressButton('Email the receipt');
    await pressButton('Save and continue');
    expect(app.server.getRequests('POST', `/payments/${payment.id}/receipt`)).toEqual([]);
    await pressButton('Issue the receipt');

    expect(app.getPathname()).toBe(`/email-receipt/${payment.id}`);
  });
});

test('a voided entry keeps its receipt number', async () => {
  const app = await renderPayment();
  await pressButton(/Void this entry/);
  await pressButton('Void this entry');

  expect(app.listStatuses()).toEqual(['cancelled']);
  expect(screen.getByText('Void')).toBeOnTheScreen();
  expect(screen.getByText('Receipt 2027-0001')).toBeOnTheScreen();
});

test('a card payment cannot be voided', async () => {
  await renderPayment({ payments: [{ ...payment, method: 'card_present' }] });

  expect(screen.getByRole('button', { name: /Mark as refunded/ })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /Void/ })).toBeNull();
});
