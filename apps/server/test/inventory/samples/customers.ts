import {
  createCustomerEndpoint,
  getCustomerEndpoint,
  listCustomerReceiptsEndpoint,
  listCustomersEndpoint,
  updateCustomerEndpoint,
} from '@shoe-repair/contract/customer-directory';
import { buildCustomerInput, createCustomer } from '../../support/customers.ts';
import { createReceipt } from '../../support/receipts.ts';

const READ_ACCESS = { role: 'member', plan: 'premium' };
const WRITE_ACCESS = { role: 'member', plan: 'premium', permission: 'manageCustomers' };

export default [
  {
    endpoint: listCustomersEndpoint,
    ...READ_ACCESS,
    createInput: async (owner) => ({ query: (await createCustomer(owner)).name }),
  },
  {
    endpoint: getCustomerEndpoint,
    ...READ_ACCESS,
    createInput: async (owner) => ({ customerId: (await createCustomer(owner)).id }),
  },
  {
    endpoint: listCustomerReceiptsEndpoint,
    ...READ_ACCESS,
    createInput: async (owner) => ({
      customerId: (await createReceipt(owner)).customer.id,
      filter: 'active',
    }),
  },
  {
    endpoint: createCustomerEndpoint,
    ...WRITE_ACCESS,
    createInput: () => buildCustomerInput({ phone: '085 555 0147', notes: 'Leather soles' }),
  },
  {
    endpoint: updateCustomerEndpoint,
    ...WRITE_ACCESS,
    createInput: async (owner) => ({
      customerId: (await createCustomer(owner)).id,
      version: 1,
      name: 'Elif Kaya',
      phone: '085 555 0147',
      notes: 'Leather soles',
    }),
  },
];
