import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { getPhotoPath, parsePhotoPath } from '../photos/photo-path.ts';

/** Returns the `storagePaths` that belong to no photo, such as those of interrupted writes. */
export async function findOrphanedPaths(
  database: Database,
  storagePaths: string[],
): Promise<string[]> {
  const candidatePaths = await filterByKnownBusiness(database, storagePaths);
  const referencedPaths = await findReferencedPaths(database, candidatePaths);
  return candidatePaths.filter((storagePath) => !referencedPaths.has(storagePath));
}

/** A server that is started with an empty or wrong database must not delete the photos. */
async function filterByKnownBusiness(
  database: Database,
  storagePaths: string[],
): Promise<string[]> {
  const pathsByBusinessId = Map.groupBy(
    storagePaths,
    (storagePath) => parsePhotoPath(storagePath)?.businessId,
  );
  const businesses = await database
    .selectFrom('businesses')
    .select('id')
    .where(sql<boolean>`id = any(${[...pathsByBusinessId.keys()]}::uuid[])`)
    .execute();
  return businesses.flatMap(({ id }) => pathsByBusinessId.get(id) ?? []);
}

async function findReferencedPaths(
  database: Database,
  storagePaths: string[],
): Promise<Set<string>> {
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
  return new Set(
    photos.flatMap((photo) => [
      getPhotoPath(photo.businessId, photo, 'full'),
      getPhotoPath(photo.businessId, photo, 'thumbnail'),
    ]),
  );
}
