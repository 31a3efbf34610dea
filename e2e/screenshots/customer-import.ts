import { importCustomersEndpoint } from '@shoe-repair/contract/customer-import';
import { createCustomer } from '../../apps/server/test/support/customers.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { pickImportFile } from '../support/pick-import-file.ts';
import type { Scenario } from '../support/scenario.ts';

const CSV_TEXT = `Customers of 2026

First name;Surname;Mobile;Town;Comments
Aoife;Byrne;085 555 0101;Dublin;Prefers leather soles
Elif;Demir;085 555 0147;Bray;
Liam;O'Connor;086 555 0102;Howth;
Jörg;Müller;4,91766E+12;Berlin;
Amira;Haddad;+44 7400 555014;London;
Nora;Quinn;;Dublin;Collects on Saturdays
;;087 555 0103;Swords;
Sean;Walsh;087 55;Dublin;
Mei;Chen;083 555 0104;Dublin;`;

async function openImport({ server, openApp }) {
  const owner = await createOwner(server, { plan: 'premium' });
  await createCustomer(owner, { name: 'Elif Demir', phone: '085 555 0147' });
  await openApp(owner, '/customers/import');
}

async function openPreview(context, text = CSV_TEXT) {
  const { page, translate } = context;
  await openImport(context);
  await pickImportFile(page, text, { translate });
  await page.getByText(translate('Columns in your file')).waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'import-introduction',
    async run(context) {
      await openImport(context);
      await context.page.getByText('Bring your customer list').waitFor();
    },
  },
  {
    name: 'import-loading',
    async run(context) {
      await context.network.suspend(importCustomersEndpoint);
      await openImport(context);
      await pickImportFile(context.page, CSV_TEXT);
      await context.page.getByText('Reading your file…').waitFor();
    },
  },
  { name: 'import-preview', isMainScreen: true, run: (context) => openPreview(context) },
  {
    name: 'import-rejected-rows',
    async run(context) {
      await openPreview(context);
      await context.page.getByRole('radio', { name: /Rejected/ }).click();
      await context.page.getByText('The name is missing.').waitFor();
    },
  },
  {
    name: 'import-unknown-columns',
    run: (context) => openPreview(context, 'Who;Where\nAoife Byrne;Dublin'),
  },
  {
    name: 'import-column-sheet',
    async run(context) {
      await openPreview(context);
      await context.page.getByRole('button', { name: /^Name/ }).click();
      await context.page.getByRole('checkbox', { name: /Town/ }).waitFor();
    },
  },
  {
    name: 'import-file-error',
    async run(context) {
      await openImport(context);
      await pickImportFile(context.page, Buffer.from(CSV_TEXT, 'latin1'));
      await context.page.getByText('This file cannot be imported').waitFor();
    },
  },
  {
    name: 'import-progress',
    async run(context) {
      await openPreview(context);
      await context.network.suspend(importCustomersEndpoint);
      await context.page.getByRole('button', { name: 'Import 5 customers' }).click();
      await context.page.getByText('0 of 5 added').waitFor();
    },
  },
  {
    name: 'import-result',
    async run(context) {
      await openPreview(context);
      await context.page.getByRole('button', { name: 'Import 5 customers' }).click();
      await context.page.getByText('5 customers added').waitFor();
    },
  },
];
