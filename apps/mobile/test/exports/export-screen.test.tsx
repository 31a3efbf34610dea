import { ApiError } from '@shoe-repair/contract/api-error';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';

test('passes the downloaded workbook to the share sheet', async () => {
  const { user, dependencies } = await renderApp({ url: '/business/export' });

  await user.press(await screen.findByRole('button', { name: 'Export: Payments' }));

  await waitFor(() =>
    expect(dependencies.shareSheet.openShareSheet).toHaveBeenCalledWith({
      workbookUri: 'file:///cache/payments-2027-01-09.xlsx',
    }),
  );
});

test('reports a failed download', async () => {
  const { user, dependencies } = await renderApp({ url: '/business/export' });
  dependencies.downloads.downloadFile.mockRejectedValue(
    new ApiError('networkUnavailable', 'timeout'),
  );

  await user.press(await screen.findByRole('button', { name: 'Export: Customers' }));

  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
});

test('disables exports while offline', async () => {
  const { setOnline } = await renderApp({ url: '/business/export' });
  await screen.findByText('Your records are yours');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Export: Receipts' })).toBeDisabled();
});
