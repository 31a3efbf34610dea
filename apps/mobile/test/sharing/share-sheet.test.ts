import Share from 'react-native-share';
import { nativeShareSheet } from '../../src/adapters/share-sheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each([
  ['no file', [], {}],
  ['one file', ['file:///a.png'], { url: 'file:///a.png', type: 'image/png' }],
  [
    'several files',
    ['file:///a.png', 'file:///b.png'],
    { urls: ['file:///a.png', 'file:///b.png'], type: 'image/png' },
  ],
])('passes a message with %s', async (_title, imageUris, expectedOptions) => {
  Share.open.mockResolvedValue({ success: true, message: 'net.whatsapp.WhatsApp.ShareExtension' });

  await nativeShareSheet.openShareSheet({ message: 'Hello', imageUris });

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Hello',
    failOnCancel: false,
    ...expectedOptions,
  });
});

test.each([
  [{ success: true, message: 'com.whatsapp' }, 'chosen'],
  [{ success: false, dismissedAction: true, message: 'CANCELED' }, 'dismissed'],
])('reports the result %j as %s', async (result, expectedOutcome) => {
  Share.open.mockResolvedValue(result);

  expect(await nativeShareSheet.openShareSheet({ message: 'Hello' })).toBe(expectedOutcome);
});
