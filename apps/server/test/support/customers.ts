import { randomUUID } from 'node:crypto';
import {
  createCustomerEndpoint,
  getCustomerEndpoint,
  updateCustomerEndpoint,
} from '@shoe-repair/contract/customer-directory';

export function buildCustomerInput(overrides = {}) {
  return { id: randomUUID(), name: 'Elif Demir', phone: null, ...overrides };
}

export function createCustomer(member, overrides) {
  return member.callEndpoint(createCustomerEndpoint, buildCustomerInput(overrides));
}

export function getCustomer(member, customerId) {
  return member.callEndpoint(getCustomerEndpoint, { customerId });
}

/** Saves `customer`, at its version, with `changes`. */
export function updateCustomer(member, { id, version, name, phone, notes }, changes) {
  const input = { customerId: id, version, name, phone, notes, ...changes };
  return member.callEndpoint(updateCustomerEndpoint, input);
}
