import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import {
  createEmployee,
  createInvite,
  createOwner,
  joinBusiness,
  loadMembership,
  removeEmployee,
  signIn,
} from '../support/users.ts';

const server = await setUpTestServer();

test("the user becomes an employee with the invite's permissions", async () => {
  const owner = await createOwner(server);
  const { inviteCode } = await createInvite(owner, ['manageServices']);
  const client = await signIn(server);

  await joinBusiness(client, inviteCode, 'Ece');

  expect(await loadMembership(client)).toMatchObject({
    business: { id: owner.business.id },
    member: { name: 'Ece', role: 'employee', permissions: ['manageServices'] },
  });
});

test.each([
  ['in lower case', (code) => code.toLowerCase()],
  ['with a dash', (code) => `${code.slice(0, 4)}-${code.slice(4)}`],
  ['with spaces and an en dash', (code) => ` ${code.slice(0, 4)} – ${code.slice(4)}\n`],
  ['between direction marks', (code) => `\u2066${code}\u2069`],
])('accepts the code %s', async (_description, formatCode) => {
  const { inviteCode } = await createInvite(await createOwner(server));

  const member = await joinBusiness(await signIn(server), formatCode(inviteCode));

  expect(member.role).toBe('employee');
});

test('one of three users who send a code at once joins', async () => {
  const { inviteCode } = await createInvite(await createOwner(server));
  const clients = await Promise.all([signIn(server), signIn(server), signIn(server)]);

  const results = await Promise.allSettled(
    clients.map((client) => joinBusiness(client, inviteCode)),
  );

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
});

test('concurrent copies of a request return the same member', async () => {
  const { inviteCode } = await createInvite(await createOwner(server));
  const client = await signIn(server);

  const [firstMember, secondMember] = await Promise.all([
    joinBusiness(client, inviteCode),
    joinBusiness(client, inviteCode),
  ]);

  expect(secondMember).toEqual(firstMember);
});

test('a member of another business is rejected without using up the invite', async () => {
  const { inviteCode } = await createInvite(await createOwner(server));

  const request = joinBusiness(await createOwner(server), inviteCode);

  await expect(request).rejects.toMatchObject({ code: 'alreadyMember' });
  expect(await joinBusiness(await signIn(server), inviteCode)).toHaveProperty('role', 'employee');
});

test('rejects even the right code after 10 wrong ones', async () => {
  const { inviteCode } = await createInvite(await createOwner(server));
  const client = await signIn(server);
  await Promise.allSettled(Array.from({ length: 10 }, () => joinBusiness(client, '00000000')));

  await expect(joinBusiness(client, inviteCode)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('a removed member cannot use their old code again', async () => {
  const owner = await createOwner(server);
  const { inviteCode } = await createInvite(owner);
  const client = await signIn(server);
  await removeEmployee(owner, { member: await joinBusiness(client, inviteCode) });

  await expect(joinBusiness(client, inviteCode)).rejects.toMatchObject({
    code: 'invalidInviteCode',
  });
});

test("a removed member rejoins with their member id and the new invite's permissions", async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner, { permissions: ['editReceipts'] });
  await removeEmployee(owner, employee);
  const { inviteCode } = await createInvite(owner, ['viewReports']);

  await joinBusiness(employee, inviteCode);

  const { member } = await loadMembership(employee);
  expect(member).toMatchObject({ id: employee.member.id, permissions: ['viewReports'] });
});

test('a removed member can join another business', async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);
  await removeEmployee(owner, employee);
  const { inviteCode } = await createInvite(await createOwner(server, { name: 'Sole Mates' }));

  await joinBusiness(employee, inviteCode);

  expect(await loadMembership(employee)).toHaveProperty('business.name', 'Sole Mates');
});
