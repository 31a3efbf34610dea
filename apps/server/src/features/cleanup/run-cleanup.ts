import type { ServerContext } from '../../http/context.ts';
import { completeErasures } from '../account-deletion/complete-erasures.ts';
import { eraseDueAccounts } from '../account-deletion/erase-due-accounts.ts';
import { runCleanupStep } from './cleanup-step.ts';
import { deleteExpiredRows } from './delete-expired-rows.ts';
import { deleteOrphanedFiles } from './delete-orphaned-files.ts';

const STEPS = [eraseDueAccounts, completeErasures, deleteExpiredRows, deleteOrphanedFiles];

/** Never rejects. Every step is safe to run on several replicas at once. */
export async function runCleanup(serverContext: ServerContext, signal: AbortSignal): Promise<void> {
  const context = { ...serverContext, currentTime: serverContext.getCurrentTime(), signal };
  for (const step of STEPS) {
    await runCleanupStep(context, step.name, step);
  }
}
