import { CURRENT_TIME } from '../current-time';
import { buildCustomerContact } from './build-receipt';

export function buildCustomer(overrides = {}) {
  return {
    ...buildCustomerContact(),
    notes: null,
    version: 1,
    createdAt: CURRENT_TIME,
    balance: 0,
    receiptCount: 0,
    ...overrides,
  };
}
