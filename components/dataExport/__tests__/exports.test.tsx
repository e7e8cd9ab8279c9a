import { screen } from '@testing-library/react-native';

import { confirmPickerValue } from '@/test/adapters/TestDateTimePicker';
import { buildClient } from '@/test/factories';
import { TEST_PASSWORD } from '@/test/fakeApi/FakeApi';
import { buildErrorResponse } from '@/test/fakeApi/types';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

/** Starts with a UTF-8 byte order mark, which a conversion to text would drop. */
const FILE_BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0x61);
const client = buildClient();

function buildAttachment(filename, contentType) {
  const disposition = `attachment; filename="${filename}"`;
  return [
    200,
    FILE_BYTES.buffer,
    { 'content-type': contentType, 'content-disposition': disposition },
  ];
}

function addExportRoutes(server) {
  server.on('GET', '/exports/payments', () => buildAttachment('a.csv', 'text/csv; charset=utf-8'));
  server.on('GET', `/exports/clients/${client.id}`, () => buildAttachment('a.html', 'text/html'));
  server.on('POST', '/exports/practice', ({ body }) =>
    body.password === TEST_PASSWORD
      ? buildAttachment('a.zip', 'application/zip')
      : buildErrorResponse(403, 'invalid_password'),
  );
}

function renderExport(url) {
  return renderPage(url, { data: { clients: [client] }, configureServer: addExportRoutes });
}

function listSharedFileNames(app) {
  return app.adapters.share.shareFile.mock.calls.map(([{ name }]) => name);
}

describe('payments', () => {
  async function exportPayments(app) {
    await pressButton('Export');
    return app.server.getRequests('GET', '/exports/payments')[0].params;
  }

  test('default to last month, without client names', async () => {
    const app = await renderExport('/export-payments');
    expect(await exportPayments(app)).toEqual({
      from: '2026-12-01',
      to: '2026-12-31',
      include_names: false,
    });
  });

  test.each([
    ['2026-02-01', '2026-02-01', '2026-02-28'],
    ['2027-01-01', '2027-01-01', '2027-01-12'],
    ['2027-06-01', '2026-12-01', '2026-12-31'],
    ['soon', '2026-12-01', '2026-12-31'],
  ])('opened with the month %s, cover %s to %s', async (month, from, to) => {
    const app = await renderExport(`/export-payments?month=${month}`);
    expect(await exportPayments(app)).toMatchObject({ from, to });
  });

  test('reach the share sheet byte for byte', async () => {
    const app = await renderExport('/export-payments');
    await pressButton('Export');
    expect(app.adapters.share.shareFile).toHaveBeenCalledWith({
      name: 'a.csv',
      mimeType: 'text/csv',
      bytes: FILE_BYTES,
    });
  });

  test('follow the chosen period and the names switch', async () => {
    const app = await renderExport('/export-payments');
    await pressControl('radio', 'Last year');
    await pressControl('switch', /Include client names/);
    expect(await exportPayments(app)).toEqual({
      from: '2026-01-01',
      to: '2026-12-31',
      include_names: true,
    });
  });

  test('move the last day when the first day passes it', async () => {
    const app = await renderExport('/export-payments');
    await pressButton(/First day/);
    await confirmPickerValue('2027-01-05');
    expect(await exportPayments(app)).toMatchObject({ from: '2027-01-05', to: '2027-01-05' });
  });

  test('show a refused period under the dates', async () => {
    const app = await renderExport('/export-payments');
    app.server.fail('GET', '/exports/payments', 422, 'validation_failed', { to: 'range_too_long' });
    await pressButton('Export');
    expect(screen.getByText('This period is too long.')).toBeOnTheScreen();
  });

  test('cannot be exported offline', async () => {
    const app = await renderExport('/export-payments');
    await app.setOffline(true);
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('the whole practice', () => {
  async function exportPractice(password) {
    const app = await renderExport('/export-practice');
    await typeText('Your password', password);
    await pressButton('Export');
    return app;
  }

  test('is shared after the right password', async () => {
    expect(listSharedFileNames(await exportPractice(TEST_PASSWORD))).toEqual(['a.zip']);
  });

  test('needs the password again for a second export', async () => {
    await exportPractice(TEST_PASSWORD);
    expect(screen.getByLabelText('Your password')).toHaveDisplayValue('');
  });

  test('is not shared after a wrong password', async () => {
    expect(listSharedFileNames(await exportPractice('wrong password'))).toEqual([]);
    expect(screen.getByText('This password is incorrect.')).toBeOnTheScreen();
  });
});

describe('one record', () => {
  test('is shared from the client screen', async () => {
    const app = await renderExport(`/client/${client.id}`);
    await pressButton(/Export this record/);
    expect(listSharedFileNames(app)).toEqual(['a.html']);
  });

  test('waits for an edit that is still queued', async () => {
    const app = await renderExport(`/client/${client.id}`);
    let releaseRequest;
    app.server.on('PATCH', '/clients/:id', async (_request, next) => {
      await new Promise((resolve) => (releaseRequest = resolve));
      return next();
    });
    await pressControl('switch', /Send emails/);
    await pressButton(/Export this record/);
    expect(listSharedFileNames(app)).toEqual([]);
    releaseRequest();
    await advanceTime();
    expect(listSharedFileNames(app)).toEqual(['a.html']);
  });
});
