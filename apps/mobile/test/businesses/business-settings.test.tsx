import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { listRegionsEndpoint, updateBusinessEndpoint } from '@shoe-repair/contract/businesses';
import { previewReceiptImageEndpoint } from '@shoe-repair/contract/receipt-images';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildBusiness } from '../support/builders/build-account';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { chooseOption, pressButton } from '../support/user-actions';

function renderSettings(url, accountOverrides = {}) {
  const api = createFakeApi();
  api.respond(listRegionsEndpoint, {
    countries: [
      { code: 'IE', name: 'Ireland', timeZones: ['Europe/Dublin'] },
      { code: 'US', name: 'United States', timeZones: ['America/Chicago', 'America/New_York'] },
    ],
    currencies: [{ code: 'USD', name: 'US Dollar' }],
  });
  return renderApp({ url, api, account: buildAccount(accountOverrides) });
}

test("an employee sees their permissions instead of the owner's controls", async () => {
  await renderSettings('/business', {
    member: { role: 'employee', permissions: ['editReceipts'] },
  });

  expect(await screen.findByText('Edit receipts')).toBeOnTheScreen();
  expect(screen.getByText('Manage services · Manage customers · See reports')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /details|turnaround|Team|footer/ })).toBeNull();
});

test.each([
  [/Usual turnaround/, /^5 days/, { turnaroundDays: 5 }],
  [/Usual turnaround/, /^Same day/, { turnaroundDays: 0 }],
  [/Business language/, /Türkçe/, { language: 'tr' }],
])('choosing %s %s saves %j', async (fieldName, optionName, expectedChanges) => {
  const { api, user } = await renderSettings('/business');

  await chooseOption(user, fieldName, optionName);

  expect(api.getRequests(updateBusinessEndpoint)).toEqual([expectedChanges]);
});

test('saving the details returns to My business with the new name', async () => {
  const { api, user } = await renderSettings('/business');
  await user.press(await screen.findByRole('button', { name: 'Edit business details' }));
  await user.paste(await screen.findByLabelText('Business name'), 'Sole Mates');
  api.respond(updateBusinessEndpoint, buildBusiness({ name: 'Sole Mates' }));
  api.respond(getAccountEndpoint, buildAccount({ business: { name: 'Sole Mates' } }));

  await pressButton(user, 'Save');

  expect(await screen.findByText('Sole Mates')).toBeOnTheScreen();
  expect(screen).toHavePathname('/business');
});

test('explains an incomplete phone', async () => {
  const { user } = await renderSettings('/business/details');
  await user.paste(await screen.findByLabelText('Phone'), '212 555');

  await pressButton(user, 'Save');

  expect(await screen.findByText('This phone number is too short.')).toBeOnTheScreen();
});

test('the currency field is disabled after the first receipt', async () => {
  await renderSettings('/business/details', { business: { isCurrencyLocked: true } });

  expect(await screen.findByRole('button', { name: 'Currency, US Dollar' })).toBeDisabled();
});

test('a change of country keeps the phone and a locked currency', async () => {
  const { api, user } = await renderSettings('/business/details', {
    business: { phone: '+12125550147', isCurrencyLocked: true },
  });
  await chooseOption(user, 'Country, United States', 'Ireland');

  await pressButton(user, 'Save');

  expect(api.getRequests(updateBusinessEndpoint)).toMatchObject([
    { countryCode: 'IE', timeZone: 'Europe/Dublin', phone: '+12125550147', currency: 'USD' },
  ]);
});

test('previews the footer without saving it', async () => {
  const { api, user } = await renderSettings('/business/receipt-footer');

  await user.type(await screen.findByLabelText('Text at the bottom of every receipt'), 'Thanks');

  await waitFor(() =>
    expect(api.getRequests(previewReceiptImageEndpoint)).toMatchObject([
      { receiptFooter: null },
      { receiptFooter: 'Thanks' },
    ]),
  );
  expect(api.getRequests(updateBusinessEndpoint)).toEqual([]);
});

test('a failed save keeps the typed footer', async () => {
  const { api, user } = await renderSettings('/business/receipt-footer');
  api.reject(updateBusinessEndpoint, 'internalError');
  await user.paste(await screen.findByLabelText('Text at the bottom of every receipt'), 'Thanks');

  await pressButton(user, 'Save');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Thanks')).toBeOnTheScreen();
});

test('leaving an edited footer asks first', async () => {
  const { user } = await renderSettings('/business/receipt-footer');
  await user.paste(await screen.findByLabelText('Text at the bottom of every receipt'), 'Thanks');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
