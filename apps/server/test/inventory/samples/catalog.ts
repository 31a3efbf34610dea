import { randomUUID } from 'node:crypto';
import {
  createServiceEndpoint,
  listServicesEndpoint,
  updateServiceEndpoint,
} from '@shoe-repair/contract/catalog';

export default [
  { endpoint: listServicesEndpoint, role: 'member' },
  {
    endpoint: createServiceEndpoint,
    role: 'member',
    permission: 'manageServices',
    createInput: () => ({ id: randomUUID(), name: `Repair ${randomUUID()}`, listPrice: 1_800 }),
  },
  {
    endpoint: updateServiceEndpoint,
    role: 'member',
    permission: 'manageServices',
    createInput: (owner) => ({
      serviceId: owner.services[0].id,
      name: 'Deep cleaning',
      listPrice: 2_500,
      archived: true,
    }),
  },
];
