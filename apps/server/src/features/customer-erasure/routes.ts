import {
  eraseCustomerEndpoint,
  previewCustomerErasureEndpoint,
} from '@shoe-repair/contract/customer-erasure';
import { createMemberIoRoute, createMemberRoute } from '../../http/route.ts';
import { eraseCustomer } from './erase-customer.ts';
import { previewErasure } from './preview-erasure.ts';

export const customerErasureRoutes = [
  createMemberRoute(previewCustomerErasureEndpoint, previewErasure),
  createMemberIoRoute(eraseCustomerEndpoint, eraseCustomer),
];
