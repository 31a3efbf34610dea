import { listServicesEndpoint } from '@shoe-repair/contract/catalog';
import { listDraftsEndpoint } from '@shoe-repair/contract/drafts';
import { listInvitesEndpoint, listMembersEndpoint } from '@shoe-repair/contract/team';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildAccount, buildMember } from '../support/builders/build-account';
import { buildDraft } from '../support/builders/build-draft';
import { buildPage } from '../support/builders/build-page';
import { buildService } from '../support/builders/build-service';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';

test.each([
  ['/services', 'Heel replacement'],
  ['/drafts', 'Amira Haddad'],
  ['/team', 'Sam Porter'],
])('offline, pull to refresh on %s ends at once', async (url, rowText) => {
  const api = createFakeApi();
  api.respond(listServicesEndpoint, buildPage([buildService()]));
  api.respond(listDraftsEndpoint, buildPage([buildDraft()]));
  api.respond(listMembersEndpoint, buildPage([buildMember()]));
  api.respond(listInvitesEndpoint, buildPage([]));
  const account = buildAccount({ business: { plan: 'premium' } });
  const { setOnline } = await renderApp({ url, api, account });
  await screen.findByText(rowText);
  await setOnline(false);

  await act(() => void RefreshControl.latestRef.props.onRefresh());
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(RefreshControl.latestRef.props.refreshing).toBe(false);
});
