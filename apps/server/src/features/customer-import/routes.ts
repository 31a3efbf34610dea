import {
  getImportProgressEndpoint,
  importCustomersEndpoint,
} from '@shoe-repair/contract/customer-import';
import { createMemberIoRoute, createMemberRoute } from '../../http/route.ts';
import { getImportProgress } from './get-import-progress.ts';
import { importCustomers } from './import-customers.ts';

export const customerImportRoutes = [
  createMemberIoRoute(importCustomersEndpoint, importCustomers),
  createMemberRoute(getImportProgressEndpoint, getImportProgress),
];
