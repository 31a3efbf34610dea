import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { screen } from '@testing-library/react-native';
import { buildPage } from './builders/build-page';
import { createFakeApi } from './fake-api';
import { renderApp } from './render-app';

/** Renders Home, or the list at `url`, and resolves once it shows the first of `receipts`. */
export async function renderReceiptList(
  receipts,
  { api = createFakeApi(), nextCursor = null, ...renderOptions } = {},
) {
  api.respond(listReceiptsEndpoint, buildPage(receipts, nextCursor));
  const app = await renderApp({ api, ...renderOptions });
  await screen.findAllByText(receipts[0].customer.name);
  return app;
}
