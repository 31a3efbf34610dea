import { randomUUID } from 'node:crypto';
import {
  getImportProgressEndpoint,
  importCustomersEndpoint,
} from '@shoe-repair/contract/customer-import';
import { buildCsvInput, importCsv } from '../../support/customer-files.ts';

const IMPORT_ACCESS = { role: 'member', plan: 'premium', permission: 'manageCustomers' };

export default [
  {
    endpoint: importCustomersEndpoint,
    ...IMPORT_ACCESS,
    createInput: () => buildCsvInput(`Name\nGuest ${randomUUID()}`, { dryRun: false }),
  },
  {
    endpoint: getImportProgressEndpoint,
    ...IMPORT_ACCESS,
    async createInput(owner) {
      const importId = randomUUID();
      await importCsv(owner, `Name\nGuest ${importId}`, { importId });
      return { importId };
    },
  },
];
