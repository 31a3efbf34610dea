import { getPhotoEndpoint } from '@shoe-repair/contract/photos';
import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { PREMIUM_DEMO_BUSINESS } from '../dev/demo-data/demo-accounts.ts';
import { seedDemoBusiness } from '../dev/demo-data/seed-demo-business.ts';
import { listReceiptNumbers } from './support/receipts.ts';
import { setUpTestServer } from './support/set-up-test-server.ts';
import { signIn } from './support/users.ts';

const server = await setUpTestServer();
server.clock.setTime('2027-01-09T10:00:00Z');
const seedOptions = {
  database: server.database,
  photoStorage: server.dependencies.photoStorage,
  currentTime: server.clock.getCurrentTime(),
};
await seedDemoBusiness(seedOptions, PREMIUM_DEMO_BUSINESS);
const owner = await signIn(server, 'premium@example.com');

test.each(['dueToday', 'overdueOpen', 'overdueReady', 'handedOver', 'cancelled'])(
  'the Premium demo has %s receipts',
  async (filter) => {
    expect(await listReceiptNumbers(owner, { filter })).not.toEqual([]);
  },
);

test.each([
  ['a rack location', 'ready', { rackLocation: 'B4' }],
  [
    'a partly ready receipt',
    'open',
    { items: expect.arrayContaining([expect.objectContaining({ status: 'ready' })]) },
  ],
  ['a free rework', 'open', { notes: 'Redo under guarantee.', total: 0 }],
])('the Premium demo has %s', async (_title, filter, expected) => {
  const { data } = await owner.callEndpoint(listReceiptsEndpoint, { filter, limit: 100 });

  expect(data).toContainEqual(expect.objectContaining(expected));
});

test('the Premium demo has readable photos', async () => {
  const { data } = await owner.callEndpoint(listReceiptsEndpoint, {});

  const content = await owner.callEndpoint(getPhotoEndpoint, {
    receiptId: data[0].id,
    photoId: data[0].items[0].photos[0].id,
  });

  expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg' });
});

test('seeding a complete demo again adds no receipts', async () => {
  const expectedNumbers = await listReceiptNumbers(owner, {});

  await seedDemoBusiness(seedOptions, PREMIUM_DEMO_BUSINESS);

  expect(await listReceiptNumbers(owner, {})).toEqual(expectedNumbers);
});

test('seeding again completes an interrupted demo', async () => {
  const demo = {
    ...PREMIUM_DEMO_BUSINESS,
    historyDayCount: 1,
    owner: { email: 'second-owner@example.com', name: 'Lena' },
    employees: [{ email: 'second-employee@example.com', name: 'Sam', permissions: [] }],
  };
  vi.spyOn(seedOptions.photoStorage, 'writeFile').mockRejectedValueOnce(new Error('interrupted'));
  await expect(seedDemoBusiness(seedOptions, demo)).rejects.toThrow('interrupted');

  await seedDemoBusiness(seedOptions, demo);

  const employee = await signIn(server, 'second-employee@example.com');
  expect(await listReceiptNumbers(employee, {})).toContain(841);
});
