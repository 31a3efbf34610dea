import { readConfig } from '../src/read-config';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test.each([
  ['https://api.example.com/', 'https://api.example.com'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
])('reads the server URL %s as %s', (apiUrl, expectedBaseUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(readConfig().apiBaseUrl).toBe(expectedBaseUrl);
});

test.each(['', 'localhost:3000'])(
  'rejects the server URL "%s" and names the variable',
  (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(readConfig).toThrow('EXPO_PUBLIC_API_URL must be');
  },
);
