import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { getPhotoPath, parsePhotoPath } from '../photos/photo-path.ts';

/** Returns the `storagePaths` that belong to no photo, such as those of interrupted writes. */
export async function findOrphanedPaths(
  database: Database,
  storagePaths: string[],
): Promise<string[]> {
  const keys = storagePaths.flatMap((storagePath) => parsePhotoPath(storagePath) ?? []);
  const businessIds = keys.map((key) => key.businessId);
  const photoIds = keys.map((key) => key.photoId);
  const photos = await database
    .selectFrom('photos')
    .select(['businessId', 'receiptId', 'id as photoId'])
    .where(
      sql<boolean>`(business_id, id) in (select * from unnest(${businessIds}::uuid[], ${photoIds}::uuid[]))`,
    )
    .execute();
  const referencedPaths = new Set(
    photos.flatMap((photo) => [
      getPhotoPath(photo.businessId, photo, 'full'),
      getPhotoPath(photo.businessId, photo, 'thumbnail'),
    ]),
  );
  return storagePaths.filter((storagePath) => !referencedPaths.has(storagePath));
}
