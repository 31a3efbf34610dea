import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { updateBusinessEndpoint } from '@shoe-repair/contract/businesses';
import { expect, test } from 'vitest';
import { createDraft } from '../support/drafts.ts';
import { createReceipt } from '../support/receipts.ts';
import { listServices, updateService } from '../support/services.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

function updateBusiness(owner, changes) {
  return owner.callEndpoint(updateBusinessEndpoint, changes);
}

test('omitted fields keep their values', async () => {
  const owner = await createOwner(server);
  const details = { phone: '+353855550147', address: '14 Capel Street', receiptFooter: 'Thanks' };
  await updateBusiness(owner, details);

  const business = await updateBusiness(owner, { turnaroundDays: 0 });

  expect(business).toEqual({ ...owner.business, ...details, turnaroundDays: 0 });
});

test.each(['phone', 'address', 'receiptFooter'])('blank text clears %s', async (field) => {
  const owner = await createOwner(server);
  await updateBusiness(owner, { [field]: '085 555 0147' });

  expect(await updateBusiness(owner, { [field]: '  ' })).toHaveProperty(field, null);
});

test('parses the phone for the country of the same request', async () => {
  const owner = await createOwner(server, { countryCode: 'IE' });

  const business = await updateBusiness(owner, { countryCode: 'TR', phone: '0532 555 01 47' });

  expect(business.phone).toBe('+905325550147');
});

test('rejects an incomplete phone with the reason', async () => {
  const request = updateBusiness(await createOwner(server), { phone: '085 555' });

  await expect(request).rejects.toMatchObject({
    code: 'invalidPhone',
    details: { reason: 'tooShort' },
  });
});

test.each([
  ['USD', 6_050],
  ['JPY', 61],
  ['KWD', 60_500],
])('a list price of EUR 60.50 becomes %s %i in minor units', async (currency, expectedPrice) => {
  const owner = await createOwner(server, { currency: 'EUR' });
  await updateService(owner, owner.services[0], { listPrice: 6_050 });

  await updateBusiness(owner, { currency });

  expect((await listServices(owner))[0].listPrice).toBe(expectedPrice);
});

test('concurrent copies of a currency change rescale list prices once', async () => {
  const owner = await createOwner(server, { currency: 'EUR' });
  await updateService(owner, owner.services[0], { listPrice: 6_000 });

  await Promise.all([
    updateBusiness(owner, { currency: 'KWD' }),
    updateBusiness(owner, { currency: 'KWD' }),
  ]);

  expect((await listServices(owner))[0].listPrice).toBe(60_000);
});

test('the first receipt locks the currency', async () => {
  const owner = await createOwner(server, { currency: 'EUR' });
  await createReceipt(owner);

  const request = updateBusiness(owner, { currency: 'USD' });

  await expect(request).rejects.toMatchObject({ code: 'currencyLocked' });
});

test('a draft sets isCurrencyLocked', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  await createDraft(owner);

  const { membership } = await owner.callEndpoint(getAccountEndpoint, {});

  expect(membership.business.isCurrencyLocked).toBe(true);
});

test("another business's draft does not set isCurrencyLocked", async () => {
  await createDraft(await createOwner(server, { plan: 'premium' }));
  const owner = await createOwner(server);

  const { membership } = await owner.callEndpoint(getAccountEndpoint, {});

  expect(membership.business.isCurrencyLocked).toBe(false);
});

test('accepts the unchanged currency after it has locked', async () => {
  const owner = await createOwner(server, { currency: 'EUR' });
  await createReceipt(owner);

  const business = await updateBusiness(owner, { name: 'Sole Mates', currency: 'EUR' });

  expect(business).toMatchObject({ name: 'Sole Mates', isCurrencyLocked: true });
});

test.each([
  ['name', ''],
  ['address', 'x'.repeat(201)],
  ['receiptFooter', 'x'.repeat(2_001)],
  ['timeZone', 'Mars/Olympus'],
  ['turnaroundDays', 91],
])('rejects an invalid %s and names the field', async (field, value) => {
  const request = updateBusiness(await createOwner(server), { [field]: value });

  await expect(request).rejects.toMatchObject({
    code: 'invalidInput',
    details: { issues: [{ field }] },
  });
});
