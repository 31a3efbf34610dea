import { randomUUID } from 'node:crypto';
import { CURRENT_TIME } from '../current-time';
import { buildItem } from './build-receipt';

/** Defaults to a typed customer and one item, stopped at Services. */
export function buildDraft({ step = 'services', itemIndex = 0, ...overrides } = {}) {
  return {
    id: randomUUID(),
    version: 1,
    customer: { name: 'Amira Haddad', phone: '+12125550188' },
    orderDate: '2027-01-09',
    pickupDate: '2027-01-12',
    notes: null,
    items: [buildItem()],
    total: 10_000,
    position: { step, itemIndex },
    updatedAt: CURRENT_TIME,
    ...overrides,
  };
}
