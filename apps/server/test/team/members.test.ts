import { updateAccountEndpoint } from '@shoe-repair/contract/account';
import { getPhotoEndpoint } from '@shoe-repair/contract/photos';
import { listMembersEndpoint } from '@shoe-repair/contract/team';
import { expect, test } from 'vitest';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { createReceipt, getReceipt } from '../support/receipts.ts';
import { createService } from '../support/services.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner, removeEmployee, setPermissions } from '../support/users.ts';

const server = await setUpTestServer();

async function listMemberNames(owner) {
  const { data } = await owner.callEndpoint(listMembersEndpoint, {});
  return data.map((member) => member.name);
}

test('lists the owner first and omits removed members', async () => {
  const owner = await createOwner(server, { ownerName: 'Lena' });
  await createEmployee(owner, { name: 'Ada' });
  await removeEmployee(owner, await createEmployee(owner, { name: 'Ben' }));

  expect(await listMemberNames(owner)).toEqual(['Lena', 'Ada']);
});

test('a member changes their own name', async () => {
  const owner = await createOwner(server, { ownerName: 'Lena' });
  const employee = await createEmployee(owner, { name: 'Sam' });

  await employee.callEndpoint(updateAccountEndpoint, { name: 'Samira' });

  expect(await listMemberNames(owner)).toEqual(['Lena', 'Samira']);
});

test('a granted permission applies to the next request', async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner, { permissions: [] });

  await setPermissions(owner, employee, ['manageServices']);

  expect(await createService(employee, { name: 'Stretching' })).toHaveProperty(
    'name',
    'Stretching',
  );
});

test('a withdrawn permission applies to the next request', async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner, { permissions: ['manageServices'] });

  await setPermissions(owner, employee, []);

  await expect(createService(employee)).rejects.toMatchObject({ code: 'permissionRequired' });
});

test('a removed member cannot read a photo that they uploaded', async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);
  const photoKey = await declarePhoto(employee);
  await uploadPhoto(employee, photoKey);

  await removeEmployee(owner, employee);

  await expect(employee.callEndpoint(getPhotoEndpoint, photoKey)).rejects.toMatchObject({
    code: 'membershipRequired',
  });
});

test("a removed member's receipt, payment and events are unchanged", async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);
  const receipt = await createReceipt(employee, { paidAmount: 3_000 });

  await removeEmployee(owner, employee);

  expect(await getReceipt(owner, receipt.id)).toEqual(receipt);
});

test('a repeated removal succeeds', async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);
  await removeEmployee(owner, employee);

  await expect(removeEmployee(owner, employee)).resolves.toEqual({});
});

test("a removed member's permissions cannot be changed", async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);
  await removeEmployee(owner, employee);

  await expect(setPermissions(owner, employee, [])).rejects.toMatchObject({ code: 'notFound' });
});

test('the owner cannot be removed', async () => {
  const owner = await createOwner(server);

  await expect(removeEmployee(owner, owner)).rejects.toMatchObject({ code: 'memberIsOwner' });
});

test("the owner's permissions cannot be changed", async () => {
  const owner = await createOwner(server);

  await expect(setPermissions(owner, owner, [])).rejects.toMatchObject({ code: 'memberIsOwner' });
});
