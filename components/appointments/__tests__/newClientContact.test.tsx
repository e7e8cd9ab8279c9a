import { screen } from '@testing-library/react-native';

import { FORM_URL, getCreateBody, SEARCH_LABEL, THURSDAY_AT_TEN } from '@/test/appointments';
import { buildClient } from '@/test/factories';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

describe("a new client's contact details", () => {
  const PHONE_LABEL = 'Client’s phone (optional)';
  const EMAIL_LABEL = 'Client’s email (optional)';

  async function addNewClient(data = {}) {
    const app = await renderPage(FORM_URL, { data });
    await typeText(SEARCH_LABEL, 'Idris');
    await pressButton(/Add “Idris”/);
    return app;
  }

  test('are saved offline, and the confirmation is requested on sync', async () => {
    const app = await addNewClient();
    await app.setOffline(true);
    await typeText(PHONE_LABEL, '0612345678');
    await typeText(EMAIL_LABEL, 'idris@example.com ');
    expect(screen.getByRole('switch', { name: /idris@example.com/ })).toBeChecked();

    await pressButton('Save');
    await app.setOffline(false);

    expect(app.server.data.clients).toMatchObject([
      { phone: '+33612345678', email: 'idris@example.com' },
    ]);
    expect(getCreateBody(app).notify_client).toBe(true);
  });

  test('an incomplete address shows an error and creates nothing', async () => {
    const app = await addNewClient();
    await typeText(EMAIL_LABEL, 'idris@');

    await pressButton('Save');

    expect(screen.getByText(/^Enter an email address like/)).toBeOnTheScreen();
    expect(app.server.data.clients).toEqual([]);
  });

  test("another client's address is not emailed by default", async () => {
    const app = await addNewClient({ clients: [buildClient({ email: 'roux@example.com' })] });
    await typeText(EMAIL_LABEL, 'Roux@example.com');

    await pressButton('Save');

    expect(getCreateBody(app).notify_client).toBe(false);
  });

  test('a switch turned off stays off when the address is corrected', async () => {
    const app = await addNewClient();
    await typeText(EMAIL_LABEL, 'idris@example.con');
    await pressControl('switch', /Email the client/);
    await typeText(EMAIL_LABEL, 'idris@example.com');

    await pressButton('Save');

    expect(getCreateBody(app).notify_client).toBe(false);
  });

  describe('after a failed save of a series', () => {
    const occurrence = {
      date: '2027-01-14',
      starts_at: THURSDAY_AT_TEN,
      ends_at: '2027-01-14T10:00:00.000Z',
      appointments: [],
      time_off: [],
    };

    async function failSeriesSave() {
      const app = await addNewClient();
      app.server.on('POST', '/series/preview', () => [200, [occurrence]]);
      app.server.fail('POST', '/series', 409, 'overlap');
      await typeText(EMAIL_LABEL, 'idris@example.com');
      await pressControl('switch', /Email the client/);
      await pressButton(/Does not repeat/);
      await pressControl('radio', 'Every week');
      await pressButton('Save 1 appointment');
      return app;
    }

    test('a retry creates no second client and keeps the switch off', async () => {
      const app = await failSeriesSave();

      await pressButton('Save 1 appointment');

      expect(app.server.data.clients).toMatchObject([{ email: 'idris@example.com' }]);
      expect(app.server.getRequests('POST', '/series')).toMatchObject([
        { body: { notify_client: false } },
        { body: { notify_client: false } },
      ]);
    });

    test('another new client starts without the address', async () => {
      await failSeriesSave();

      await pressButton(/Idris/);
      await typeText(SEARCH_LABEL, 'Zoé');
      await pressButton(/Add “Zoé”/);

      expect(screen.getByLabelText(EMAIL_LABEL)).toHaveDisplayValue('');
    });
  });

  test('are dropped when a stored client is chosen instead', async () => {
    const app = await addNewClient({ clients: [buildClient()] });
    await typeText(EMAIL_LABEL, 'idris@');
    await pressButton(/Idris/);
    await pressButton(/Camille Roux/);
    expect(screen.queryByLabelText(EMAIL_LABEL)).toBeNull();

    await pressButton('Save');

    expect(app.server.data.appointments).toHaveLength(1);
  });
});
