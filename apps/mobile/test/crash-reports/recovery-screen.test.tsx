import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { render, screen, userEvent } from '@testing-library/react-native';
import { AppProviders } from '../../src/app-providers';
import { Text } from '../../src/ui/text';
import { buildAccount, MEMBER_ID } from '../support/builders/build-account';
import { createFakeDependencies } from '../support/create-fake-dependencies';
import { createFakeApi } from '../support/fake-api';

const renderError = new TypeError('render failure');

async function renderFailingScreen(dependencyOverrides = {}) {
  const api = createFakeApi();
  api.respond(getAccountEndpoint, buildAccount());
  const dependencies = {
    ...createFakeDependencies({ token: 'session-token' }),
    fetch: api.fetch,
    ...dependencyOverrides,
  };
  const FailingScreen = jest.fn(() => {
    throw renderError;
  });
  await render(
    <AppProviders dependencies={dependencies}>
      <FailingScreen />
    </AppProviders>,
  );
  return { dependencies, FailingScreen };
}

beforeEach(() => {
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('shows the recovery screen when initialization fails', async () => {
  await renderFailingScreen({
    keyValueStorage: { getItem: () => Promise.reject(new Error('storage failure')) },
  });

  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeVisible();
});

test('reports a render error once, with the member id', async () => {
  const { dependencies } = await renderFailingScreen();

  await screen.findByRole('heading', { name: 'Something went wrong' });

  expect(dependencies.crashReporter.reports).toEqual([
    { error: renderError, origin: 'renderError', memberId: MEMBER_ID },
  ]);
});

test('renders the app again after Restart', async () => {
  const { FailingScreen } = await renderFailingScreen();
  const restartButton = await screen.findByRole('button', { name: 'Restart the app' });
  FailingScreen.mockImplementation(() => <Text>Recovered</Text>);

  await userEvent.press(restartButton);

  expect(await screen.findByText('Recovered')).toBeVisible();
});
