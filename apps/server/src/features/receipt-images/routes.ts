import {
  getReceiptImageEndpoint,
  getTagImageEndpoint,
  previewReceiptImageEndpoint,
} from '@shoe-repair/contract/receipt-images';
import { createMemberIoRoute } from '../../http/route.ts';
import { getReceiptImage } from './get-receipt-image.ts';
import { getTagImage } from './get-tag-image.ts';
import { previewReceiptImage } from './preview-receipt-image.ts';

export const receiptImageRoutes = [
  createMemberIoRoute(getReceiptImageEndpoint, getReceiptImage),
  createMemberIoRoute(getTagImageEndpoint, getTagImage),
  createMemberIoRoute(previewReceiptImageEndpoint, previewReceiptImage),
];
