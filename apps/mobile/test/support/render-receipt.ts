import { getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { screen } from '@testing-library/react-native';
import { createFakeApi } from './fake-api';
import { renderApp } from './render-app';

/** Renders the detail screen of `receipt` and resolves once it has loaded. */
export async function renderReceipt(receipt, renderOptions = {}) {
  const api = createFakeApi();
  api.respond(getReceiptEndpoint, receipt);
  const app = await renderApp({ url: `/receipts/${receipt.id}`, api, ...renderOptions });
  await screen.findByText('History');
  return app;
}
