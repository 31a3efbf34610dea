import {
  getDeletionScheduleEndpoint,
  requestDeletionEndpoint,
  withdrawDeletionEndpoint,
} from '@shoe-repair/contract/account-deletion';
import { createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { createBusinessEndpoint } from '@shoe-repair/contract/businesses';
import { expect, test } from 'vitest';
import { createDeletionCode, requestDeletion } from '../support/account-deletion.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { BUSINESS_INPUT, createEmployee, createOwner, signIn } from '../support/users.ts';

const ERASURE_TIME = '2027-01-16T10:00:00.000Z';
const EMPTY_SCHEDULE = { accountErasureAt: null, businessErasureAt: null };

const server = await setUpTestServer();

const getSchedule = (client) => client.callEndpoint(getDeletionScheduleEndpoint, {});
const submitCode = (client, code) => client.callEndpoint(requestDeletionEndpoint, { code });

test("an owner's request schedules the account and the business for 7 days later", async () => {
  expect(await requestDeletion(await createOwner(server))).toEqual({
    accountErasureAt: ERASURE_TIME,
    businessErasureAt: ERASURE_TIME,
  });
});

test.each([
  ['an employee', async () => createEmployee(await createOwner(server))],
  ['a user without a business', () => signIn(server)],
])('the request of %s schedules only the account', async (_description, createUser) => {
  expect(await requestDeletion(await createUser())).toEqual({
    accountErasureAt: ERASURE_TIME,
    businessErasureAt: null,
  });
});

test('an employee sees when the business will be erased', async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);

  await requestDeletion(owner);

  expect(await getSchedule(employee)).toEqual({
    accountErasureAt: null,
    businessErasureAt: ERASURE_TIME,
  });
});

test("an owner's code email says that the business is deleted too", async () => {
  const owner = await createOwner(server);

  await createDeletionCode(owner);

  expect(server.mailer.getEmails(owner.email).at(-1).text).toContain('Delete business and account');
});

test('rejects a sign-in code', async () => {
  const owner = await createOwner(server);
  await owner.callEndpoint(createSignInCodeEndpoint, { email: owner.email });

  const request = submitCode(owner, server.mailer.getLatestCode(owner.email));

  await expect(request).rejects.toMatchObject({ code: 'invalidSignInCode' });
  expect(await getSchedule(owner)).toEqual(EMPTY_SCHEDULE);
});

test('rejects a code after 10 minutes', async () => {
  const owner = await createOwner(server);
  const code = await createDeletionCode(owner);

  server.clock.setTime('2027-01-09T10:10Z');

  await expect(submitCode(owner, code)).rejects.toMatchObject({ code: 'invalidSignInCode' });
});

test('a repeated request keeps the first erasure time', async () => {
  const owner = await createOwner(server);
  const code = await createDeletionCode(owner);
  await submitCode(owner, code);

  server.clock.setTime('2027-01-09T10:01Z');

  expect(await submitCode(owner, code)).toMatchObject({ accountErasureAt: ERASURE_TIME });
});

test('a withdrawal clears the schedule', async () => {
  const owner = await createOwner(server);
  await requestDeletion(owner);

  expect(await owner.callEndpoint(withdrawDeletionEndpoint, {})).toEqual(EMPTY_SCHEDULE);
});

test('a request after a withdrawal needs a new code', async () => {
  const owner = await createOwner(server);
  const code = await createDeletionCode(owner);
  await submitCode(owner, code);
  await owner.callEndpoint(withdrawDeletionEndpoint, {});

  await expect(submitCode(owner, code)).rejects.toMatchObject({ code: 'invalidSignInCode' });
});

test('creating a business withdraws an earlier request', async () => {
  const user = await signIn(server);
  await requestDeletion(user);

  await user.callEndpoint(createBusinessEndpoint, BUSINESS_INPUT);

  expect(await getSchedule(user)).toEqual(EMPTY_SCHEDULE);
});
