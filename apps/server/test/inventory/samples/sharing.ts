import { randomUUID } from 'node:crypto';
import {
  getCustomerMessageEndpoint,
  recordMessageOpenedEndpoint,
} from '@shoe-repair/contract/customer-messages';
import { createReceipt } from '../../support/receipts.ts';

export default [
  {
    endpoint: getCustomerMessageEndpoint,
    role: 'member',
    createInput: async (owner) => ({
      receiptIds: (await createReceipt(owner)).id,
      kind: 'receipt',
    }),
  },
  {
    endpoint: recordMessageOpenedEndpoint,
    role: 'member',
    createInput: async (owner) => ({
      receiptId: (await createReceipt(owner)).id,
      eventId: randomUUID(),
      kind: 'receipt',
      channel: 'sms',
    }),
  },
];
