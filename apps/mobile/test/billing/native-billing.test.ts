import { createApiClient } from '@shoe-repair/contract/api-client';
import {
  BILLING_RETURN_URL,
  createCheckoutEndpoint,
  createPortalSessionEndpoint,
} from '@shoe-repair/contract/billing';
import { openAuthSessionAsync } from 'expo-web-browser';
import appConfig from '../../app.json';
import { nativeBilling } from '../../src/adapters/native-billing';
import { createFakeApi } from '../support/fake-api';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test.each([
  ['startPurchase', createCheckoutEndpoint, 'https://checkout.example.com/1'],
  ['manageSubscription', createPortalSessionEndpoint, 'https://billing.example.com/1'],
])("%s opens the server's URL in the in-app browser", async (methodName, endpoint, url) => {
  const { respond, fetch } = createFakeApi();
  respond(endpoint, { url });
  const api = createApiClient({ baseUrl: 'https://api.example.com', fetch, getToken: () => null });

  await nativeBilling[methodName](api);

  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(url, 'shoerepair://paywall', {
    preferEphemeralSession: true,
  });
});

test("the return URL uses the app's scheme", () => {
  expect(BILLING_RETURN_URL).toBe(`${appConfig.expo.scheme}://paywall`);
});
