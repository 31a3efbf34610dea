import {
  getImportProgressEndpoint,
  importCustomersEndpoint,
} from '@shoe-repair/contract/customer-import';
import { screen } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const PREVIEW = {
  createdCount: 2,
  existingCount: 0,
  createdRows: [
    { rowNumber: 2, name: 'Maria Lopez', phone: '+12125550147' },
    { rowNumber: 3, name: 'Nora Quinn', phone: null },
  ],
  existingRows: [],
  rejectedRows: [{ rowNumber: 7, name: 'Ali Kaya', phone: '17655500147', code: 'ambiguousPhone' }],
  layout: {
    sheetName: null,
    hasHeader: true,
    columns: [
      { index: 0, header: 'Client', example: 'Maria Lopez' },
      { index: 1, header: 'Mobile', example: '212 555 0147' },
      { index: 2, header: 'Extra', example: 'Leather soles' },
    ],
    mapping: { name: [0], phone: [1], notes: [] },
  },
};

async function pickFile(api, { byteCount = 3 } = {}) {
  const account = buildAccount({ business: { plan: 'premium' } });
  const app = await renderApp({ url: '/customers/import', api, account });
  app.dependencies.filePicker.pickFile.mockResolvedValue({
    name: 'customers.csv',
    byteCount,
    readContent: async () => new Uint8Array(byteCount),
  });
  await app.user.press(await screen.findByRole('button', { name: 'Choose a file' }));
  return app;
}

async function openPreview() {
  const api = createFakeApi();
  api.respond(importCustomersEndpoint, PREVIEW);
  const app = await pickFile(api);
  await screen.findByText('Nora Quinn');
  return app;
}

test('previews a picked file with a dry run', async () => {
  const { api } = await openPreview();

  expect(api.getRequests(importCustomersEndpoint)).toMatchObject([
    { fileName: 'customers.csv', dryRun: true },
  ]);
});

test('lists a rejected row with its number and reason', async () => {
  const { user } = await openPreview();

  await user.press(screen.getByRole('radio', { name: /Rejected/ }));

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText(/could be local or foreign/)).toBeOnTheScreen();
});

test('imports with the corrected columns', async () => {
  const { api, user } = await openPreview();

  await user.press(screen.getByRole('button', { name: /^Notes/ }));
  await user.press(await screen.findByRole('checkbox', { name: /Extra/ }));
  await user.press(screen.getByRole('button', { name: 'Done' }));
  await user.press(await screen.findByRole('button', { name: 'Import 2 customers', busy: false }));

  await screen.findByText('2 customers added');
  expect(api.getRequests(importCustomersEndpoint).at(-1)).toMatchObject({
    dryRun: false,
    nameColumns: [0],
    notesColumns: [2],
  });
});

test('offers to read ambiguous phones as national numbers', async () => {
  const { api, user } = await openPreview();

  await user.press(screen.getByText('Treat unclear numbers as local'));

  expect(api.getRequests(importCustomersEndpoint).at(-1).prefersNationalPhones).toBe(true);
});

test('shows the progress of a running import', async () => {
  const { api, user } = await openPreview();
  api.defer(importCustomersEndpoint);
  api.respond(getImportProgressEndpoint, { createdCount: 1 });

  await user.press(screen.getByRole('button', { name: 'Import 2 customers' }));

  expect(await screen.findByText('1 of 2 added')).toBeOnTheScreen();
});

test('returns to the preview after a failed import', async () => {
  const { api, user } = await openPreview();
  api.reject(importCustomersEndpoint, 'networkUnavailable');

  await user.press(screen.getByRole('button', { name: 'Import 2 customers' }));

  await screen.findByText(/The server cannot be reached/);
  expect(await screen.findByText('Nora Quinn')).toBeOnTheScreen();
});

test('disables the import while offline', async () => {
  const { setOnline } = await openPreview();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Import 2 customers' })).toBeDisabled();
});

test('explains how to save a file that is not UTF-8', async () => {
  const api = createFakeApi();
  api.reject(importCustomersEndpoint, 'invalidImportFile', { reason: 'notUtf8' });

  await pickFile(api);

  expect(await screen.findByText(/choose “CSV UTF-8”/)).toBeOnTheScreen();
});

test('rejects a file above 10 MB without uploading it', async () => {
  const api = createFakeApi();

  await pickFile(api, { byteCount: 10 * 1024 * 1024 + 1 });

  expect(await screen.findByText(/up to 10 MB/)).toBeOnTheScreen();
  expect(api.getRequests(importCustomersEndpoint)).toEqual([]);
});
