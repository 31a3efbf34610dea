import type { Language } from '@shoe-repair/domain/language';
import type { Timestamp } from './column-types.ts';

export interface CleanupTables {
  /** An outbox: the work outside the database that remains after an account's rows are erased. */
  pendingErasures: {
    userId: string;
    email: string;
    language: Language;
    erasedBusinessId: string | null;
    providerCustomerId: string | null;
    erasedAt: Timestamp;
    nextAttemptAt: Timestamp;
  };
  /** Stored files that no row of `photos` referenced during the latest scan. */
  orphanedFiles: {
    storagePath: string;
    firstSeenAt: Timestamp;
    lastSeenAt: Timestamp;
  };
  jobRuns: {
    name: string;
    startedAt: Timestamp;
  };
}
