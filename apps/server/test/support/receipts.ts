import { randomUUID } from 'node:crypto';
import { addPaymentEndpoint, voidPaymentsEndpoint } from '@shoe-repair/contract/payments';
import {
  cancelReceiptEndpoint,
  changeReceiptStatusEndpoint,
  correctReceiptCustomerEndpoint,
  createReceiptEndpoint,
  editReceiptEndpoint,
  getReceiptEndpoint,
  handOverReceiptEndpoint,
  listReceiptsEndpoint,
} from '@shoe-repair/contract/receipts';
import { addDays, getCalendarDate } from '@shoe-repair/domain/calendar-date';

export function buildPaymentInput(amount, method = 'cash') {
  return { id: randomUUID(), amount, method };
}

/** One item with the first built-in service, Steam cleaning, at `servicePrice`. */
export function buildItemInput(member, { servicePrice = 10_000, ...overrides } = {}) {
  const services = [{ serviceId: member.services[0].id, price: servicePrice }];
  return { id: randomUUID(), services, ...overrides };
}

/** One item of `total`, ordered today and due in three days, with a cash deposit of `paidAmount`. */
export function buildReceiptInput(
  member,
  { total = 10_000, paidAmount = 0, photoIds = [], ...overrides } = {},
) {
  const today = getCalendarDate(member.server.clock.getCurrentTime(), member.business.timeZone);
  return {
    id: randomUUID(),
    customer: { name: 'Elif Demir', phone: '+353855550147' },
    orderDate: today,
    pickupDate: addDays(today, 3),
    items: [buildItemInput(member, { servicePrice: total, photoIds })],
    payment: paidAmount > 0 ? buildPaymentInput(paidAmount) : undefined,
    ...overrides,
  };
}

/** An edit that changes nothing but `overrides`. `total` overrides the price of each item. */
export function buildEditInput(receipt, { total, ...overrides } = {}) {
  return {
    receiptId: receipt.id,
    eventId: randomUUID(),
    version: receipt.version,
    orderDate: receipt.orderDate,
    pickupDate: receipt.pickupDate,
    notes: receipt.notes,
    items: receipt.items.map((item) => ({
      id: item.id,
      services: item.services,
      description: item.description,
      price: total ?? (item.isPriceOverridden ? item.price : null),
      photoIds: item.photos.map((photo) => photo.id),
    })),
    ...overrides,
  };
}

export function createReceipt(member, overrides) {
  return member.callEndpoint(createReceiptEndpoint, buildReceiptInput(member, overrides));
}

export function getReceipt(member, receiptId) {
  return member.callEndpoint(getReceiptEndpoint, { receiptId });
}

export async function listReceiptNumbers(member, input = {}) {
  const { data } = await member.callEndpoint(listReceiptsEndpoint, input);
  return data.map((receipt) => receipt.number);
}

export function editReceipt(member, receipt, overrides) {
  return member.callEndpoint(editReceiptEndpoint, buildEditInput(receipt, overrides));
}

export function correctCustomer(member, receiptId, customer) {
  const input = { receiptId, eventId: randomUUID(), customer };
  return member.callEndpoint(correctReceiptCustomerEndpoint, input);
}

export function addPayment(member, receiptId, { amount, ...overrides }) {
  return member.callEndpoint(addPaymentEndpoint, {
    receiptId,
    ...buildPaymentInput(amount),
    ...overrides,
  });
}

export function voidPayments(member, receiptId, paymentIds, overrides = {}) {
  const input = {
    receiptId,
    eventId: randomUUID(),
    paymentIds,
    reason: 'Wrong amount',
    ...overrides,
  };
  return member.callEndpoint(voidPaymentsEndpoint, input);
}

export function changeStatus(member, receiptId, status, overrides = {}) {
  return member.callEndpoint(changeReceiptStatusEndpoint, {
    receiptId,
    eventId: randomUUID(),
    status,
    ...overrides,
  });
}

export function handOverReceipt(member, receiptId, overrides = {}) {
  return member.callEndpoint(handOverReceiptEndpoint, {
    receiptId,
    eventId: randomUUID(),
    ...overrides,
  });
}

export function cancelReceipt(member, receipt, overrides = {}) {
  const input = {
    receiptId: receipt.id,
    eventId: randomUUID(),
    version: receipt.version,
    ...overrides,
  };
  return member.callEndpoint(cancelReceiptEndpoint, input);
}

/** Oldest first. */
export function getEventTypes(receipt) {
  return receipt.events.map((event) => event.change.type).reverse();
}
