import {
  getReceiptImageEndpoint,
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
    endpoint: previewReceiptImageEndpoint,
    role: 'owner',
    createInput: () => ({ name: 'Corner Cobbler', language: 'en' }),
  },
];
