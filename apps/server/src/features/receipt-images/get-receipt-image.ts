import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { getReceiptImageEndpoint } from '@shoe-repair/contract/receipt-images';
import type { ImageSource } from '@takumi-rs/core';
import type { MemberIoContext } from '../../http/context.ts';
import { runImageTask } from '../../run-image-task.ts';
import { getPhotoPath } from '../photos/photo-path.ts';
import { getReceiptWithStatusUrl } from '../status-links/get-receipt-with-status-url.ts';
import { buildReceiptDocument } from './build-receipt-document.ts';
import { renderPng } from './render-png.ts';
import { selectPrintedPhotos } from './select-printed-photos.ts';

export async function getReceiptImage(
  context: MemberIoContext,
  { receiptId }: ParsedInput<typeof getReceiptImageEndpoint>,
): Promise<Uint8Array> {
  const receipt = await getReceiptWithStatusUrl(context, receiptId);
  // Thumbnails are read inside the task, so that queued requests hold none in memory.
  return runImageTask(async () => {
    const images = await readThumbnails(context, receipt);
    const document = await buildReceiptDocument(context.business, receipt);
    return renderPng({ ...document, images });
  });
}

function readThumbnails(
  { business, photoStorage }: MemberIoContext,
  { id: receiptId, items }: Receipt,
): Promise<ImageSource[]> {
  const photos = items.flatMap((item) => selectPrintedPhotos(item.photos, items.length).photos);
  return Promise.all(
    photos.map(async ({ id: photoId }) => {
      const storagePath = getPhotoPath(business.id, { receiptId, photoId }, 'thumbnail');
      return { src: photoId, data: await photoStorage.readFile(storagePath) };
    }),
  );
}
