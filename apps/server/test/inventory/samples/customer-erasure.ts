import {
  eraseCustomerEndpoint,
  previewCustomerErasureEndpoint,
} from '@shoe-repair/contract/customer-erasure';
import { createReceipt } from '../../support/receipts.ts';

async function createInput(owner) {
  const receipt = await createReceipt(owner, { customer: { name: 'Nora Quinn', phone: null } });
  return { customerId: receipt.customer.id };
}

export default [
  { endpoint: previewCustomerErasureEndpoint, role: 'owner', createInput },
  { endpoint: eraseCustomerEndpoint, role: 'owner', createInput },
];
