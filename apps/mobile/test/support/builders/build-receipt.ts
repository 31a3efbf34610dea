import { randomUUID } from 'node:crypto';
import { CURRENT_TIME } from '../current-time';
import { MEMBER_ID } from './build-account';

export function buildCustomerContact(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Maria Lopez',
    phone: '+12125550147',
    isErased: false,
    ...overrides,
  };
}

export function buildPhoto(overrides = {}) {
  return {
    id: randomUUID(),
    takenAt: CURRENT_TIME,
    isUploaded: true,
    width: 1600,
    height: 1200,
    annotations: [],
    ...overrides,
  };
}

export function buildAnnotation(overrides = {}) {
  return { id: randomUUID(), kind: 'scuff', x: 0.25, y: 0.25, ...overrides };
}

export function buildItem({ price = 10_000, ...overrides } = {}) {
  return {
    id: randomUUID(),
    status: 'open',
    description: null,
    services: [{ serviceId: randomUUID(), name: 'Heel replacement', price }],
    price,
    isPriceOverridden: false,
    photos: [],
    ...overrides,
  };
}

export function buildPayment(overrides = {}) {
  return {
    id: randomUUID(),
    kind: 'payment',
    amount: 3_000,
    method: 'cash',
    paidAt: CURRENT_TIME,
    memberId: MEMBER_ID,
    memberName: 'Sam Porter',
    voidedAt: null,
    voidReason: null,
    ...overrides,
  };
}

/** Defaults to an open, unpaid receipt with one item that costs `total`. */
export function buildReceiptSummary({
  total = 10_000,
  paidAmount = 0,
  status = 'open',
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    number: 1042,
    status,
    version: 1,
    customer: buildCustomerContact(),
    orderDate: '2027-01-09',
    pickupDate: '2027-01-12',
    notes: null,
    items: [buildItem({ price: total, status: status === 'cancelled' ? 'open' : status })],
    total,
    paidAmount,
    balance: total - paidAmount,
    createdBy: MEMBER_ID,
    readyAt: null,
    handedOverAt: null,
    rackLocation: null,
    lastMessage: null,
    ...overrides,
  };
}

/** A `paidAmount` above 0 adds one cash payment of that amount. */
export function buildReceipt(overrides = {}) {
  const summary = buildReceiptSummary(overrides);
  const payments = summary.paidAmount > 0 ? [buildPayment({ amount: summary.paidAmount })] : [];
  return { payments, events: [], originalReceipt: null, reworkReceipts: [], ...summary };
}
