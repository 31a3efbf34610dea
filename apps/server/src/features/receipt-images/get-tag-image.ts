import { ApiError } from '@shoe-repair/contract/api-error';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { getTagImageEndpoint } from '@shoe-repair/contract/receipt-images';
import sharp from 'sharp';
import type { MemberIoContext } from '../../http/context.ts';
import { runImageTask } from '../../run-image-task.ts';
import { getReceiptWithStatusUrl } from '../status-links/get-receipt-with-status-url.ts';
import { buildTagDocument } from './build-tag-document.ts';
import { renderPng } from './render-png.ts';

export async function getTagImage(
  context: MemberIoContext,
  { receiptId, itemId }: ParsedInput<typeof getTagImageEndpoint>,
): Promise<Uint8Array> {
  const receipt = await getReceiptWithStatusUrl(context, receiptId);
  const item = receipt.items.find(({ id }) => id === itemId);
  if (!item) {
    throw new ApiError('notFound', `receipt ${receiptId} has no item ${itemId}`);
  }
  return runImageTask(async () => {
    const png = await renderPng(await buildTagDocument(context.business, receipt, item));
    // A thermal printer would dither the gray pixels of antialiased edges.
    return sharp(png).removeAlpha().threshold().toColorspace('b-w').png().toBuffer();
  });
}
