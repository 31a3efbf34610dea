import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { createBusinessEndpoint, listRegionsEndpoint } from '@shoe-repair/contract/businesses';
import { joinBusinessEndpoint } from '@shoe-repair/contract/team';
import { screen } from '@testing-library/react-native';
import { buildAccount, buildBusiness, buildMember } from '../support/builders/build-account';
import { renderApp } from '../support/render-app';
import { chooseOption, pressButton } from '../support/user-actions';

const REGIONS = {
  countries: [
    { code: 'TR', name: 'Türkiye', timeZones: ['Europe/Istanbul'] },
    { code: 'US', name: 'United States', timeZones: ['America/Chicago', 'America/New_York'] },
  ],
  currencies: [
    { code: 'TRY', name: 'Turkish Lira' },
    { code: 'USD', name: 'US Dollar' },
  ],
};

async function renderWelcome(dependencies = {}) {
  const app = await renderApp({ account: buildAccount({ membership: null }), dependencies });
  await screen.findByText('Welcome to the counter');
  app.api.respond(listRegionsEndpoint, REGIONS);
  respondWithMembership(app.api, createBusinessEndpoint, buildBusiness());
  respondWithMembership(app.api, joinBusinessEndpoint, buildMember());
  return app;
}

/** After a request to `endpoint`, the account has a membership. */
function respondWithMembership(api, endpoint, output) {
  api.respond(endpoint, () => {
    api.respond(getAccountEndpoint, buildAccount());
    return output;
  });
}

describe('creating a business', () => {
  async function renderFilledForm(dependencies = {}) {
    const app = await renderWelcome(dependencies);
    await pressButton(app.user, /Create a business/);
    await app.user.paste(await screen.findByLabelText('Business name'), 'Corner Cobbler');
    await app.user.paste(screen.getByLabelText('Your name'), 'Sam Porter');
    return app;
  }

  test("uses the device's country, currency, time zone and language", async () => {
    const { api, user } = await renderFilledForm();

    await pressButton(user, 'Create business');

    await screen.findByRole('tab', { name: 'Home' });
    expect(api.getRequests(createBusinessEndpoint)).toEqual([
      {
        name: 'Corner Cobbler',
        ownerName: 'Sam Porter',
        countryCode: 'US',
        currency: 'USD',
        timeZone: 'America/New_York',
        language: 'en',
      },
    ]);
  });

  test('requires a choice when the device reports no currency', async () => {
    const { api, user } = await renderFilledForm({
      getDeviceLocale: () => ({
        languageCodes: ['en'],
        countryCode: 'US',
        currency: null,
        timeZone: 'America/Chicago',
      }),
    });

    await pressButton(user, 'Create business');

    expect(await screen.findByText('Choose one from the list.')).toBeOnTheScreen();
    expect(api.getRequests(createBusinessEndpoint)).toEqual([]);
  });

  test("clears the device's currency when another country is chosen", async () => {
    const { user } = await renderFilledForm();

    await chooseOption(user, /^Country/, 'Türkiye');

    expect(await screen.findByRole('button', { name: /^Currency/ })).toHaveTextContent('Choose');
  });

  test('fills in the only time zone of the chosen country', async () => {
    const { user } = await renderFilledForm();

    await chooseOption(user, /^Country/, 'Türkiye');

    expect(await screen.findByText('Europe/Istanbul')).toBeOnTheScreen();
  });

  test('names the limit of a name that is too long', async () => {
    const { user } = await renderFilledForm();
    await user.paste(screen.getByLabelText('Business name'), 'x'.repeat(81));

    await pressButton(user, 'Create business');

    expect(await screen.findByText('Use at most 80 characters.')).toBeOnTheScreen();
  });

  test('keeps the input when the request fails', async () => {
    const { api, user } = await renderFilledForm();
    api.reject(createBusinessEndpoint, 'internalError');

    await pressButton(user, 'Create business');

    await screen.findByText('Something went wrong. Try again.');
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Corner Cobbler');
  });

  test('disables the button and keeps the input while offline', async () => {
    const { setOnline } = await renderFilledForm();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Create business' })).toBeDisabled();
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Corner Cobbler');
  });

  test('stays on the filled form after Back and Keep editing', async () => {
    const { user } = await renderFilledForm();

    await pressButton(user, 'Back');
    await pressButton(user, 'Keep editing');

    expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Corner Cobbler');
  });

  test('leaves the filled form after Back and Discard', async () => {
    const { user } = await renderFilledForm();

    await pressButton(user, 'Back');
    await pressButton(user, 'Discard');

    expect(await screen.findByText('Welcome to the counter')).toBeOnTheScreen();
  });

  test('loads the form on Retry after the regions failed to load', async () => {
    const { api, user } = await renderWelcome();
    api.reject(listRegionsEndpoint, 'internalError');
    await pressButton(user, /Create a business/);
    await screen.findByText('This could not be loaded');
    api.respond(listRegionsEndpoint, REGIONS);

    await pressButton(user, 'Retry');

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
  });

  test('loads the form when the connection returns', async () => {
    const { user, setOnline } = await renderWelcome();
    await setOnline(false);
    await pressButton(user, /Create a business/);
    await screen.findByText('No connection');

    await setOnline(true);

    expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
  });
});

describe('joining a business', () => {
  async function submitInviteCode(user, inviteCode) {
    await pressButton(user, /Join a business/);
    await user.paste(await screen.findByLabelText('Invite code'), inviteCode);
    await user.paste(screen.getByLabelText('Your name'), 'Lena');
    await pressButton(user, 'Join business');
  }

  test('accepts a lowercase code with a dash', async () => {
    const { api, user } = await renderWelcome();

    await submitInviteCode(user, 'k7mp-4xq2');

    await screen.findByRole('tab', { name: 'Home' });
    expect(api.getRequests(joinBusinessEndpoint)).toEqual([
      { inviteCode: 'K7MP4XQ2', name: 'Lena' },
    ]);
  });

  test('names the length of an incomplete code', async () => {
    const { user } = await renderWelcome();

    await submitInviteCode(user, 'K7MP');

    expect(await screen.findByText('Enter exactly 8 characters.')).toBeOnTheScreen();
  });

  test('explains a code that the server rejects', async () => {
    const { api, user } = await renderWelcome();
    api.reject(joinBusinessEndpoint, 'invalidInviteCode');

    await submitInviteCode(user, 'K7MP4XQ2');

    expect(
      await screen.findByText(/^That invite code is wrong, used or expired/),
    ).toBeOnTheScreen();
  });
});
