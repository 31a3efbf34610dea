import { BILLING_RETURN_URL } from '@shoe-repair/contract/billing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHostedBilling } from './billing';

// Unlike `openBrowserAsync`, an auth session resolves on both platforms only when the browser
// closes. An ephemeral one avoids the iOS alert that asks to share sign-in data.
export const nativeBilling = createHostedBilling((url) =>
  openAuthSessionAsync(url, BILLING_RETURN_URL, { preferEphemeralSession: true }),
);
