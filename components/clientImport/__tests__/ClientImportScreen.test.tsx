import { screen } from '@testing-library/react-native';

import { buildClient } from '@/test/factories';
import { pressButton, pressControl } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

const FILE = { status: 'picked', name: 'patients.csv', bytes: Uint8Array.of(0x4e, 0xe9) };
const EMPTY_ROW = {
  first_name: '',
  last_name: '',
  email: null,
  phone: null,
  birth_date: null,
  has_notes: false,
  problems: [],
};
const RESULT = {
  format: 'csv',
  created_count: 1,
  duplicate_count: 1,
  skipped_count: 1,
  date_order: 'day_first',
  columns: [
    { header: 'Nom', field: 'full_name', samples: ['Zoé'] },
    { header: 'Né le', field: 'birth_date', samples: ['03/04/1990'] },
    { header: 'Fax', field: 'ignored', samples: [] },
    { header: 'Divers', field: 'ignored', samples: ['Runner'] },
  ],
  rows: [
    {
      ...EMPTY_ROW,
      row_number: 2,
      status: 'new',
      first_name: 'Zoé',
      problems: [{ code: 'invalid_phone', value: '12' }],
    },
    { ...EMPTY_ROW, row_number: 3, status: 'duplicate', first_name: 'Rita' },
    {
      ...EMPTY_ROW,
      row_number: 4,
      status: 'skipped',
      problems: [{ code: 'missing_name', value: null }],
    },
  ],
};

async function renderImport({ file = FILE, result = RESULT } = {}) {
  const app = await renderPage('/clients', {
    adapters: { files: { pickFile: async () => file } },
  });
  app.server.on('POST', '/clients/import', ({ params }) => {
    if (!params.dry_run) app.server.data.clients.push(buildClient({ first_name: 'Zoé' }));
    return [200, result];
  });
  await pressButton('Import from a file');
  return app;
}

async function openPreview(options) {
  const app = await renderImport(options);
  await pressButton('Choose a file');
  return app;
}

function listImportParameters(app) {
  return app.server.getRequests('POST', '/clients/import').map(({ params }) => params);
}

async function mapLastColumnToNotes() {
  await pressButton(/Columns/);
  await pressButton(/Divers/);
  await pressControl('radio', 'Notes');
  await pressButton('Update the preview');
}

test('choosing a file sends its bytes as a dry run only', async () => {
  const app = await openPreview();
  const [{ body }] = app.server.getRequests('POST', '/clients/import');
  expect(new Uint8Array(body)).toEqual(FILE.bytes);
  expect(listImportParameters(app)).toEqual([{ dry_run: true }]);
});

test('the preview shows who is added, and the detail that is left out', async () => {
  await openPreview();
  expect(screen.getByText('Zoé')).toBeOnTheScreen();
  expect(screen.getByText('Unreadable phone number left out: “12”')).toBeOnTheScreen();
  expect(screen.queryByText('Rita')).toBeNull();
});

test('the preview shows who already exists', async () => {
  await openPreview();
  await pressControl('radio', 'Already there, 1');
  expect(screen.getByText('Rita')).toBeOnTheScreen();
});

test('the preview names a skipped row by its number', async () => {
  await openPreview();
  await pressControl('radio', 'To check, 2');
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText('No name')).toBeOnTheScreen();
});

test('the preview shows which column feeds which field', async () => {
  await openPreview();
  expect(
    screen.getByText('Nom → First and last name Né le → Date of birth 1 column is not imported'),
  ).toBeOnTheScreen();
});

test('confirming adds the clients to the list', async () => {
  await openPreview();
  await pressButton('Add 1 client');
  expect(screen.getByText('1 client added')).toBeOnTheScreen();
  await pressButton('Done');
  expect(screen.getByText('Zoé Roux')).toBeOnTheScreen();
});

test('the import repeats the columns and the date order of its preview', async () => {
  const app = await openPreview();
  await mapLastColumnToNotes();
  await pressButton(/How dates are written/);
  await pressControl('radio', /Month first/);
  await pressButton('Add 1 client');
  const overrides = {
    fields: ['full_name', 'birth_date', 'ignored', 'notes'],
    date_order: 'month_first',
  };
  expect(listImportParameters(app).slice(-2)).toEqual([
    { ...overrides, dry_run: true },
    { ...overrides, dry_run: false },
  ]);
});

test('a failed update of the preview keeps the chosen columns', async () => {
  const app = await openPreview();
  app.server.fail('POST', '/clients/import', 500, 'internal_error');
  await mapLastColumnToNotes();
  expect(screen.getByText(/^Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Divers/ })).toHaveTextContent(/Notes/);
});

test('columns that look empty are shown on demand', async () => {
  await openPreview();
  await pressButton(/Columns/);
  expect(screen.queryByText('Fax')).toBeNull();
  await pressButton('Show columns that look empty (1)');
  expect(screen.getByText('Fax')).toBeOnTheScreen();
});

test('a file without a name column asks for one', async () => {
  const columns = [{ header: '', field: 'ignored', samples: ['Zoé'] }];
  await openPreview({ result: { ...RESULT, columns, created_count: 0 } });
  expect(screen.getByRole('button', { name: 'Nothing to add' })).toBeDisabled();
  await pressButton('Choose the column');
  expect(screen.getByText('Column 1')).toBeOnTheScreen();
});

test('a file with both date orders asks which to use', async () => {
  await openPreview({ result: { ...RESULT, date_order: null } });
  expect(screen.getByText(/both day-first and month-first dates/)).toBeOnTheScreen();
});

test('shows progress while the clients are stored', async () => {
  const app = await openPreview();
  app.server.on('POST', '/clients/import', () => new Promise(() => {}));
  await pressButton('Add 1 client');
  expect(screen.getByRole('progressbar', { name: 'Sending the file…' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Adding 1 client…' })).toBeDisabled();
});

test('a failed import keeps its preview for another try', async () => {
  const app = await openPreview();
  const restoreRoute = app.server.fail('POST', '/clients/import', 500, 'internal_error');
  await pressButton('Add 1 client');
  restoreRoute();
  await pressButton('Add 1 client');
  expect(screen.getByText('1 client added')).toBeOnTheScreen();
});

test('a failure after the screen was closed shows as a toast', async () => {
  const app = await openPreview();
  let sendResponse;
  app.server.on(
    'POST',
    '/clients/import',
    () => new Promise((resolve) => (sendResponse = resolve)),
  );
  await pressButton('Add 1 client');
  await pressButton('Close');
  sendResponse([500, { code: 'internal_error' }]);
  await advanceTime();
  expect(screen.getByText(/^The import didn’t finish/)).toBeOnTheScreen();
});

test.each([
  ['import_spreadsheet_file', 422, /save it as CSV/],
  ['import_image_file', 422, /This file is a picture/],
  ['import_too_many_rows', 413, /more than 20,000 rows/],
])('the refusal %s says what to do', async (code, status, expectedMessage) => {
  const app = await renderImport();
  app.server.fail('POST', '/clients/import', status, code);
  await pressButton('Choose a file');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a file above the size limit is refused without a request', async () => {
  const app = await openPreview({ file: { status: 'tooLarge', name: 'contacts.vcf' } });
  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(listImportParameters(app)).toEqual([]);
});

test('needs a connection', async () => {
  const app = await renderImport();
  await app.setOffline(true);
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});
