import { getScannedReceiptEndpoint } from '@shoe-repair/contract/status-links';
import { createReceipt } from '../../support/receipts.ts';
import { getStatusToken } from '../../support/sharing.ts';

export default [
  {
    endpoint: getScannedReceiptEndpoint,
    role: 'member',
    async createInput(owner) {
      const receipt = await createReceipt(owner);
      return { token: await getStatusToken(owner, receipt.id) };
    },
  },
];
