import { getOutcome } from './get-outcome.ts';
import { lockTables } from './table-lock.ts';
import { prepareWorkload } from './workload.ts';

/**
 * Sends the workload and stops all six requests before their commits: the uploads have written
 * their files, one save has taken its number, and the other saves wait for that one.
 * `outcomes` resolves with `success` or the error code of each request.
 */
export async function startBlockedWorkload(owner) {
  const sendWorkload = await prepareWorkload(owner);
  const lock = await lockTables(owner.server.database, ['photos', 'payments']);
  const outcomes = Promise.all(sendWorkload(owner).map(getOutcome));
  await lock.waitForBlockedQueries(6);

  return { sendWorkload, outcomes, unblockRequests: lock.release };
}
