import { File } from 'expo-file-system';
import { nativeFilePicker } from '../../src/adapters/file-picker';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

test.each([
  ['Kunden 2027.xlsx', 'Kunden 2027.xlsx'],
  ['primary:customers.csv', 'customers.csv'],
  ['msf:1042', ''],
])('reports the URI segment "%s" as the name "%s"', async (segment, name) => {
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: { name: segment, size: 12 } });

  expect(await nativeFilePicker.pickFile()).toMatchObject({ name, byteCount: 12 });
});

test('resolves to null when the user cancels', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await nativeFilePicker.pickFile()).toBeNull();
});
