import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createReceipt, getReceipt } from '../support/receipts.ts';
import { createService, listServices, updateService } from '../support/services.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const server = await setUpTestServer();

async function getStoredName(service) {
  const row = await server.database
    .selectFrom('services')
    .select('name')
    .where('id', '=', service.id)
    .executeTakeFirstOrThrow();
  return row.name;
}

test('lists a new service after the built-in ones', async () => {
  const owner = await createOwner(server);

  await createService(owner, { name: '  Zipper   repair ', listPrice: 1_800 });

  expect((await listServices(owner)).slice(6)).toMatchObject([
    { name: 'Zipper repair', listPrice: 1_800, builtIn: false, archived: false },
  ]);
});

test('a repeated request creates one service', async () => {
  const owner = await createOwner(server);
  const id = randomUUID();

  await Promise.all([createService(owner, { id }), createService(owner, { id })]);

  expect(await listServices(owner)).toHaveLength(7);
});

test('the same id with another price is a conflict', async () => {
  const owner = await createOwner(server);
  const { id } = await createService(owner, { listPrice: 1_800 });

  const request = createService(owner, { id, listPrice: 2_000 });

  await expect(request).rejects.toMatchObject({ code: 'idConflict' });
});

test.each([
  ['Zipper repair', 'ZIPPER  REPAIR'],
  ['Kılıf dikimi', 'KILIF DİKİMİ'],
  ['Zipper repair', 'half-sole'],
])('with the built-in services and %j, rejects the name %j', async (existingName, name) => {
  const owner = await createOwner(server);
  await createService(owner, { name: existingName });

  await expect(createService(owner, { name })).rejects.toMatchObject({
    code: 'serviceNameInUse',
    details: { archived: false },
  });
});

test('reports that a duplicate name belongs to an archived service', async () => {
  const owner = await createOwner(server);
  await updateService(owner, owner.services[0], { archived: true });

  const request = createService(owner, { name: 'Steam cleaning' });

  await expect(request).rejects.toMatchObject({ details: { archived: true } });
});

test('two members who add the same name at once create one service', async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner, { permissions: ['manageServices'] });

  await Promise.allSettled([createService(owner), createService(employee)]);

  expect(await listServices(owner)).toHaveLength(7);
});

test("rejects a rename to another service's name", async () => {
  const owner = await createOwner(server);

  const request = updateService(owner, owner.services[0], { name: 'Dyeing' });

  await expect(request).rejects.toMatchObject({ code: 'serviceNameInUse' });
});

test('a renamed built-in service has that name in every language', async () => {
  const owner = await createOwner(server);

  await updateService(owner, owner.services[0], { name: 'Sneaker spa' });

  expect((await listServices(owner, 'de'))[0]).toMatchObject({
    name: 'Sneaker spa',
    builtIn: true,
  });
});

test('a price edit that repeats the built-in name stores no name', async () => {
  const owner = await createOwner(server);

  await updateService(owner, owner.services[0], { name: 'Steam cleaning', listPrice: 2_500 });

  expect(await getStoredName(owner.services[0])).toBeNull();
});

test("renaming back to the built-in name in the caller's language removes the stored name", async () => {
  const owner = await createOwner(server);
  const [germanService] = await listServices(owner, 'de');
  await updateService(owner, germanService, { name: 'Sneaker spa' });

  await updateService(owner, germanService, { name: germanService.name, language: 'de' });

  expect(await getStoredName(germanService)).toBeNull();
});

test('a restored service keeps its name and price', async () => {
  const owner = await createOwner(server);
  const service = await createService(owner);
  await updateService(owner, service, { archived: true });

  expect(await updateService(owner, service, { archived: false })).toEqual(service);
});

test.each([{ name: 'Sneaker spa' }, { listPrice: 9_900 }, { archived: true }])(
  'the change %j leaves an earlier receipt as it was',
  async (changes) => {
    const owner = await createOwner(server);
    const receipt = await createReceipt(owner);

    await updateService(owner, owner.services[0], changes);

    expect(await getReceipt(owner, receipt.id)).toEqual(receipt);
  },
);

test.each([
  ['name', ' '],
  ['name', 'x'.repeat(81)],
  ['listPrice', -1],
  ['listPrice', 12.5],
])('rejects %s %j and names the field', async (field, value) => {
  const request = createService(await createOwner(server), { [field]: value });

  await expect(request).rejects.toMatchObject({
    code: 'invalidInput',
    details: { issues: [{ field }] },
  });
});
