import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createOwner } from '../support/users.ts';
import { createDeployment } from './support/deployment.ts';
import { getOutcome } from './support/get-outcome.ts';
import { EXPECTED_RECEIPTS, prepareWorkload, summarizeReceipts } from './support/workload.ts';

test('an unwritable photo directory fails uploads only, until it is repaired', async () => {
  const { environment, startServer } = await createDeployment();
  const owner = await createOwner(await startServer());
  const sendWorkload = await prepareWorkload(owner);
  // File permissions do not stop root, but a file at the directory's path stops every user.
  const blockingFilePath = path.join(environment.PHOTO_DIRECTORY, 'businesses');

  await fs.writeFile(blockingFilePath, '');
  const outcomes = await Promise.all(sendWorkload(owner).map(getOutcome));
  await fs.rm(blockingFilePath);
  await Promise.all(sendWorkload(owner));

  expect(outcomes).toEqual([...Array(3).fill('internalError'), ...Array(3).fill('success')]);
  expect(await summarizeReceipts(owner)).toEqual(EXPECTED_RECEIPTS);
});
