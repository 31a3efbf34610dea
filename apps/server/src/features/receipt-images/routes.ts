import {
  getReceiptImageEndpoint,
  previewReceiptImageEndpoint,
} from '@shoe-repair/contract/receipt-images';
import { createMemberIoRoute } from '../../http/route.ts';
import { getReceiptImage } from './get-receipt-image.ts';
import { previewReceiptImage } from './preview-receipt-image.ts';

export const receiptImageRoutes = [
  createMemberIoRoute(getReceiptImageEndpoint, getReceiptImage),
  createMemberIoRoute(previewReceiptImageEndpoint, previewReceiptImage),
];
