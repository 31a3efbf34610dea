import { expect, test } from 'vitest';
import { parseStatusToken } from '../src/status-link.ts';

test.each([
  ['https://shop.example.com/r/AbCdEfGhIjKlMnOpQr-_UA', 'AbCdEfGhIjKlMnOpQr-_UA'],
  ['http://192.168.1.20:3000/r/AbCdEfGhIjKlMnOpQr-_UA\n', 'AbCdEfGhIjKlMnOpQr-_UA'],
  ['https://shop.example.com/r/AbCdEf', null],
  ['https://shop.example.com/menu/AbCdEfGhIjKlMnOpQr-_UA', null],
  ['WIFI:S:Cobbler;T:WPA;P:secret;;', null],
  ['', null],
])('parseStatusToken(%j) is %j', (url, expectedToken) => {
  expect(parseStatusToken(url)).toBe(expectedToken);
});
