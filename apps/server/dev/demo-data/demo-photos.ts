import path from 'node:path';
import sharp from 'sharp';
import type { PhotoStorage } from '../../src/adapters/photo-storage.ts';
import { getPhotoPath, type PhotoKey } from '../../src/features/photos/photo-path.ts';
import type { MemberContext } from '../../src/http/context.ts';
import type { DemoArticle } from './demo-content.ts';

const ILLUSTRATION_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../mobile/assets/illustrations',
);
const EDGE_PIXELS = 720;
const ROTATION_DEGREES = [0, 18, -14];

const photoCache = new Map<string, Buffer>();

/** Stores the view `photoIndex` of `article` as a declared photo, without re-encoding it each time. */
export async function storeDemoPhoto(
  { transaction, business }: MemberContext,
  photoStorage: PhotoStorage,
  photo: PhotoKey & { article: DemoArticle; photoIndex: number },
): Promise<void> {
  const cacheKey = `${photo.article.illustration} ${photo.photoIndex}`;
  const content = photoCache.get(cacheKey) ?? (await renderPhoto(photo.article, photo.photoIndex));
  photoCache.set(cacheKey, content);
  await Promise.all([
    photoStorage.writeFile(getPhotoPath(business.id, photo, 'full'), content),
    photoStorage.writeFile(getPhotoPath(business.id, photo, 'thumbnail'), content),
    transaction
      .updateTable('photos')
      .set({ width: EDGE_PIXELS, height: EDGE_PIXELS })
      .where('id', '=', photo.photoId)
      .execute(),
  ]);
}

export async function renderPhoto(
  { illustration, background }: DemoArticle,
  photoIndex: number,
): Promise<Buffer> {
  const input = await sharp(path.join(ILLUSTRATION_DIRECTORY, `${illustration}.png`))
    .flop(photoIndex === 1)
    .rotate(ROTATION_DEGREES[photoIndex], { background: 'transparent' })
    .toBuffer();
  return sharp({ create: { width: EDGE_PIXELS, height: EDGE_PIXELS, channels: 3, background } })
    .composite([{ input }])
    .jpeg()
    .toBuffer();
}
