import {
  getReceiptImageEndpoint,
  getTagImageEndpoint,
  previewReceiptImageEndpoint,
} from '@shoe-repair/contract/receipt-images';
import { createReceipt } from '../../support/receipts.ts';

export default [
  {
    endpoint: getReceiptImageEndpoint,
    role: 'member',
    createInput: async (owner) => ({ receiptId: (await createReceipt(owner)).id }),
  },
  {
    endpoint: getTagImageEndpoint,
    role: 'member',
    async createInput(owner) {
      const { id, items } = await createReceipt(owner);
      return { receiptId: id, itemId: items[0].id };
    },
  },
  {
    endpoint: previewReceiptImageEndpoint,
    role: 'owner',
    createInput: () => ({ name: 'Corner Cobbler', language: 'en' }),
  },
];
