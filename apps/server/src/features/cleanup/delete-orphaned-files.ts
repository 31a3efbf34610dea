import { addDaysToTime } from '@shoe-repair/domain/calendar-date';
import type { PhotoStorage } from '../../adapters/photo-storage.ts';
import { BUSINESSES_DIRECTORY } from '../photos/photo-path.ts';
import type { CleanupContext } from './cleanup-step.ts';
import { findOrphanedPaths } from './find-orphaned-paths.ts';

const BATCH_SIZE = 1_000;

/**
 * Scans the storage once a day. A file is deleted when a scan at least 24 hours earlier also found
 * it orphaned, so a database backup from the past day never references a deleted file.
 */
export async function deleteOrphanedFiles(context: CleanupContext): Promise<void> {
  const { database, photoStorage, currentTime, signal } = context;
  const oneDayAgo = addDaysToTime(currentTime, -1).toISOString();
  if (!(await claimScan(context, oneDayAgo))) {
    return;
  }
  for await (const storagePaths of listFileBatches(photoStorage)) {
    if (signal.aborted) {
      return;
    }
    for (const storagePath of await findOrphanedPaths(database, storagePaths)) {
      const { firstSeenAt } = await recordOrphanedFile(context, storagePath);
      if (firstSeenAt <= oneDayAgo) {
        await database.deleteFrom('orphanedFiles').where('storagePath', '=', storagePath).execute();
        await photoStorage.deletePath(storagePath);
      }
    }
  }
  await database
    .deleteFrom('orphanedFiles')
    .where('lastSeenAt', '<', currentTime.toISOString())
    .execute();
}

/** Returns `true` on one replica only, and only if no scan has started after `threshold`. */
async function claimScan(
  { database, currentTime }: CleanupContext,
  threshold: string,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('jobRuns')
    .values({ name: 'orphanedFileScan', startedAt: currentTime })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ startedAt: currentTime })
        .where('jobRuns.startedAt', '<=', threshold),
    )
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

function recordOrphanedFile({ database, currentTime }: CleanupContext, storagePath: string) {
  return database
    .insertInto('orphanedFiles')
    .values({ storagePath, firstSeenAt: currentTime, lastSeenAt: currentTime })
    .onConflict((conflict) =>
      conflict.column('storagePath').doUpdateSet({ lastSeenAt: currentTime }),
    )
    .returning('firstSeenAt')
    .executeTakeFirstOrThrow();
}

async function* listFileBatches(photoStorage: PhotoStorage): AsyncIterable<string[]> {
  let batch: string[] = [];
  for await (const storagePath of photoStorage.listFiles(BUSINESSES_DIRECTORY)) {
    batch.push(storagePath);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}
