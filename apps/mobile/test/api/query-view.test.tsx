import { ApiError } from '@shoe-repair/contract/api-error';
import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { QueryView } from '../../src/api/query-view';
import { useRefetchOnFocus } from '../../src/api/use-refetch-on-focus';
import { AppProviders } from '../../src/app-providers';
import { createFakeDependencies } from '../support/create-fake-dependencies';

/** Renders a screen that has loaded "Maria Lopez", and returns its query function. */
async function renderLoadedScreen() {
  const fetchName = jest.fn().mockResolvedValue('Maria Lopez');
  function NameScreen() {
    useRefetchOnFocus(['name']);
    const query = useQuery({ queryKey: ['name'], queryFn: fetchName });
    return (
      <QueryView query={query} skeleton={null}>
        {(name) => <Text>{name}</Text>}
      </QueryView>
    );
  }
  const dependencies = createFakeDependencies();
  await renderRouter(
    { _layout: () => <Stack />, index: NameScreen, other: () => null },
    {
      wrapper: ({ children }) => (
        <AppProviders dependencies={dependencies}>{children}</AppProviders>
      ),
    },
  );
  await screen.findByText('Maria Lopez');
  return fetchName;
}

async function refocusScreen() {
  await act(() => router.push('/other'));
  await act(() => router.back());
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

test('shows new data when the screen regains focus', async () => {
  const fetchName = await renderLoadedScreen();
  fetchName.mockResolvedValue('Maria Garcia');

  await refocusScreen();

  expect(screen.getByText('Maria Garcia')).toBeOnTheScreen();
});

test('keeps loaded data after a failed refetch', async () => {
  const fetchName = await renderLoadedScreen();
  fetchName.mockRejectedValue(new ApiError('networkUnavailable', 'no response'));

  await refocusScreen();

  expect(screen.getByText('Maria Lopez')).toBeOnTheScreen();
});

test('replaces loaded data with the error when the record no longer exists', async () => {
  const fetchName = await renderLoadedScreen();
  fetchName.mockRejectedValue(new ApiError('notFound', 'customer does not exist'));

  await refocusScreen();

  expect(screen.getByText('This could not be found. It may have been removed.')).toBeOnTheScreen();
});
