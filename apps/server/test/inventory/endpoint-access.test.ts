import { expect, test } from 'vitest';
import { ROUTES } from '../../src/routes.ts';
import { getBusinessRows } from '../support/business-rows.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createClient, createEmployee, createOwner, setPremiumUntil } from '../support/users.ts';
import { ENDPOINT_SAMPLES, getEndpointTitle, listSampleCases } from './endpoint-samples.ts';

const ALL_PERMISSIONS = ['editReceipts', 'manageServices', 'manageCustomers', 'viewReports'];
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const server = await setUpTestServer();
const memberCases = listSampleCases(({ role }) => role === 'member' || role === 'owner');

async function arrangeRequest(sample) {
  const owner = await createOwner(server, { plan: 'premium' });
  const input = await sample.createInput(owner);
  return { owner, input, sendRequest: (client) => client.callEndpoint(sample.endpoint, input) };
}

function findIds(value) {
  return new Set(JSON.stringify(value).match(UUID_PATTERN));
}

test('every endpoint has exactly one sample with its access rule', () => {
  const routeTitles = ROUTES.map((route) => getEndpointTitle(route.endpoint));

  expect(
    ENDPOINT_SAMPLES.filter(({ role }) => role)
      .map(({ title }) => title)
      .sort(),
  ).toEqual(routeTitles.sort());
});

test.each(listSampleCases())('%s accepts its sample request', async (_title, sample) => {
  const { owner, sendRequest } = await arrangeRequest(sample);

  await expect(sendRequest(await sample.createCaller(owner))).resolves.toBeDefined();
});

test.each(listSampleCases(({ role }) => role !== 'public'))(
  '%s rejects a signed-out client',
  async (_title, sample) => {
    const { sendRequest } = await arrangeRequest(sample);

    await expect(sendRequest(createClient(server))).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  },
);

test.each(memberCases)('%s rejects a removed member', async (_title, sample) => {
  const { owner, sendRequest } = await arrangeRequest(sample);
  const employee = await createEmployee(owner, { permissions: ALL_PERMISSIONS });
  await server.database
    .updateTable('members')
    .set({ active: false })
    .where('id', '=', employee.member.id)
    .execute();

  await expect(sendRequest(employee)).rejects.toMatchObject({ code: 'membershipRequired' });
});

test.each(listSampleCases(({ permission }) => permission))(
  '%s rejects an employee without its permission',
  async (_title, sample) => {
    const { owner, sendRequest } = await arrangeRequest(sample);
    const permissions = ALL_PERMISSIONS.filter((permission) => permission !== sample.permission);
    const employee = await createEmployee(owner, { permissions });

    await expect(sendRequest(employee)).rejects.toMatchObject({ code: 'permissionRequired' });
  },
);

test.each(listSampleCases(({ role }) => role === 'owner'))(
  '%s rejects an employee with every permission',
  async (_title, sample) => {
    const { owner, sendRequest } = await arrangeRequest(sample);
    const employee = await createEmployee(owner, { permissions: ALL_PERMISSIONS });

    await expect(sendRequest(employee)).rejects.toMatchObject({ code: 'ownerRequired' });
  },
);

test.each(listSampleCases(({ plan }) => plan))(
  '%s rejects the Free plan before it checks permissions',
  async (_title, sample) => {
    const { owner, sendRequest } = await arrangeRequest(sample);
    const employee = await createEmployee(owner, { permissions: [] });
    await setPremiumUntil(owner, null);

    await expect(sendRequest(employee)).rejects.toMatchObject({ code: 'premiumRequired' });
  },
);

test.each(memberCases.filter(([title]) => title.includes('/:')))(
  "%s does not find another business's record",
  async (_title, sample) => {
    const { sendRequest } = await arrangeRequest(sample);
    const otherOwner = await createOwner(server, { plan: 'premium' });

    await expect(sendRequest(otherOwner)).rejects.toMatchObject({ code: 'notFound' });
  },
);

test.each(memberCases)(
  "%s neither returns nor changes another business's rows",
  async (_title, sample) => {
    const { owner, input, sendRequest } = await arrangeRequest(sample);
    const otherOwner = await createOwner(server, { plan: 'premium' });
    const rows = await getBusinessRows(server, owner.business.id);

    const [result] = await Promise.allSettled([sendRequest(otherOwner)]);

    expect(findIds(result).difference(findIds(input)).intersection(findIds(rows))).toEqual(
      new Set(),
    );
    expect(await getBusinessRows(server, owner.business.id)).toEqual(rows);
  },
);
