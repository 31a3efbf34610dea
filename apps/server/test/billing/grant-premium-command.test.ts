import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { getBillingState } from '../support/billing.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const COMMAND_PATH = path.join(import.meta.dirname, '../../src/grant-premium-command.ts');

const server = await setUpTestServer();

function runCommand(ownerEmail, premiumUntil) {
  return promisify(execFile)(
    process.execPath,
    [COMMAND_PATH, '--owner-email', ownerEmail, '--premium-until', premiumUntil],
    { env: { DATABASE_URL: server.databaseUrl } },
  );
}

test('grants Premium through the end of the date in the business time zone', async () => {
  const owner = await createOwner(server, { timeZone: 'Asia/Tokyo' });

  const { stdout } = await runCommand(owner.email.toUpperCase(), '2027-03-31');

  expect(stdout).toBe('Corner Cobbler has Premium until 2027-03-31T14:59:59.000Z\n');
  expect(await getBillingState(owner)).toMatchObject({ plan: 'premium' });
});

test('supports a time zone alias that PostgreSQL lacks', async () => {
  const owner = await createOwner(server, { timeZone: 'US/Pacific-New' });

  const { stdout } = await runCommand(owner.email, '2027-01-31');

  expect(stdout).toBe('Corner Cobbler has Premium until 2027-02-01T07:59:59.000Z\n');
});

test('a past date revokes the grant', async () => {
  const owner = await createOwner(server, { plan: 'premium' });

  await runCommand(owner.email, '2027-01-01');

  expect(await getBillingState(owner)).toMatchObject({ plan: 'free' });
});

test("rejects an employee's email", async () => {
  const employee = await createEmployee(await createOwner(server));

  await expect(runCommand(employee.email, '2027-03-31')).rejects.toMatchObject({
    code: 1,
    stderr: `--owner-email ${employee.email} is not the owner of a business\n`,
  });
});

test('names the option with an impossible date', async () => {
  await expect(runCommand('owner@example.com', '2027-02-30')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('at ["premium-until"]'),
  });
});
