import {
  getCustomerMessageEndpoint,
  recordMessageOpenedEndpoint,
} from '@shoe-repair/contract/customer-messages';
import { createMemberIoRoute, createMemberRoute } from '../../http/route.ts';
import { getCustomerMessage } from './get-customer-message.ts';
import { recordMessageOpened } from './record-message-opened.ts';

export const sharingRoutes = [
  createMemberIoRoute(getCustomerMessageEndpoint, getCustomerMessage),
  createMemberRoute(recordMessageOpenedEndpoint, recordMessageOpened),
];
