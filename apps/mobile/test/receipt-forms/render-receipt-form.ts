import { listServicesEndpoint } from '@shoe-repair/contract/catalog';
import { screen } from '@testing-library/react-native';
import { buildPage } from '../support/builders/build-page';
import { buildCustomerContact } from '../support/builders/build-receipt';
import { buildService } from '../support/builders/build-service';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

export const HALF_SOLE = buildService({ name: 'Half-sole', listPrice: 6_000 });
export const DYEING = buildService({ name: 'Dyeing', listPrice: 0 });
export const ARCHIVED_SERVICE = buildService({ name: 'Waxing', archived: true });
const HEEL_REPLACEMENT = buildService({ name: 'Heel replacement', listPrice: 4_000 });

export const SAVED_CUSTOMER = buildCustomerContact({ name: 'Maria Lopez', phone: '+12125550147' });
export const SAVED_CUSTOMER_QUERY = `customerId=${SAVED_CUSTOMER.id}&customerName=Maria%20Lopez`;

/** Renders the app with the services above, and adds the actions that form tests repeat. */
export async function renderReceiptForm({ api = createFakeApi(), ...options }) {
  api.respond(
    listServicesEndpoint,
    buildPage([HALF_SOLE, HEEL_REPLACEMENT, DYEING, ARCHIVED_SERVICE]),
  );
  const app = await renderApp({ api, ...options });
  return {
    ...app,
    pressButton: (name) => pressButton(app.user, name),
    toggleCheckbox: async (name) => app.user.press(await screen.findByRole('checkbox', { name })),
    fillField: async (label, text) => app.user.paste(await screen.findByLabelText(label), text),
  };
}
