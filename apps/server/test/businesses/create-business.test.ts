import { createBusinessEndpoint, listRegionsEndpoint } from '@shoe-repair/contract/businesses';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { BUSINESS_INPUT, createEmployee, createOwner, signIn } from '../support/users.ts';

const server = await setUpTestServer();

test('the creator owns a business on the Free plan', async () => {
  const owner = await createOwner(server, { name: 'Sole Mates', ownerName: 'Ece' });

  expect(owner).toMatchObject({
    member: { name: 'Ece', role: 'owner' },
    business: { name: 'Sole Mates', plan: 'free', turnaroundDays: 3 },
  });
});

test('seeds six unpriced built-in services', async () => {
  const { services } = await createOwner(server);

  expect(services.map(({ name, listPrice }) => [name, listPrice])).toEqual([
    ['Steam cleaning', 0],
    ['Dyeing', 0],
    ['Stitching', 0],
    ['Half-sole', 0],
    ['Sole replacement', 0],
    ['Heel replacement', 0],
  ]);
});

test('concurrent setup requests lead to the same business', async () => {
  const client = await signIn(server);

  const [firstBusiness, secondBusiness] = await Promise.all([
    client.callEndpoint(createBusinessEndpoint, BUSINESS_INPUT),
    client.callEndpoint(createBusinessEndpoint, BUSINESS_INPUT),
  ]);

  expect(secondBusiness.id).toBe(firstBusiness.id);
});

test('an employee cannot create a second business', async () => {
  const employee = await createEmployee(await createOwner(server));

  const request = employee.callEndpoint(createBusinessEndpoint, BUSINESS_INPUT);

  await expect(request).rejects.toMatchObject({ code: 'alreadyMember' });
});

test.each([
  ['name', '  '],
  ['currency', 'EURO'],
  ['countryCode', 'XX'],
  ['timeZone', '+03:00'],
  ['language', 'it'],
])('rejects %s %j and names the field', async (field, value) => {
  const client = await signIn(server);

  const request = client.callEndpoint(createBusinessEndpoint, {
    ...BUSINESS_INPUT,
    [field]: value,
  });

  await expect(request).rejects.toMatchObject({
    code: 'invalidInput',
    details: { issues: [{ field }] },
  });
});

test('names the countries for setup in the requested language', async () => {
  const client = await signIn(server);

  const { countries } = await client.callEndpoint(listRegionsEndpoint, { language: 'de' });

  expect(countries).toContainEqual({ code: 'IE', name: 'Irland', timeZones: ['Europe/Dublin'] });
});
