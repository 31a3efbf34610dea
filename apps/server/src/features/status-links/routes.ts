import { getScannedReceiptEndpoint } from '@shoe-repair/contract/status-links';
import { createMemberRoute } from '../../http/route.ts';
import { getScannedReceipt } from './get-scanned-receipt.ts';

export const statusLinkRoutes = [createMemberRoute(getScannedReceiptEndpoint, getScannedReceipt)];
