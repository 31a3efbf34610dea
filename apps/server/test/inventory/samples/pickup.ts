import { randomUUID } from 'node:crypto';
import {
  listOtherReadyReceiptsEndpoint,
  setRackLocationEndpoint,
} from '@shoe-repair/contract/receipts';
import { createReadyReceipt } from '../../support/pickup.ts';

export default [
  {
    endpoint: setRackLocationEndpoint,
    role: 'member',
    createInput: async (owner) => ({
      receiptId: (await createReadyReceipt(owner)).id,
      eventId: randomUUID(),
      rackLocation: 'B4',
    }),
  },
  {
    endpoint: listOtherReadyReceiptsEndpoint,
    role: 'member',
    createInput: async (owner) => ({ receiptId: (await createReadyReceipt(owner)).id }),
  },
];
