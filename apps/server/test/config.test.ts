import { expect, test } from 'vitest';
import { parseConfig } from '../src/config.ts';
import { REQUIRED_VARIABLES } from './support/required-variables.ts';

test('listens on loopback and trusts no proxy when the optional variables are empty', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, HOST: '', PORT: '', TRUSTED_PROXIES: '' });

  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXIES: [] });
});

test.each([
  ['PUBLIC_URL', 'https://Shop.example.com/', 'https://shop.example.com'],
  ['PORT', '8080', 8080],
  ['TRUSTED_PROXIES', '127.0.0.0/8, ::1', ['127.0.0.0/8', '::1']],
])('parses %s=%s', (name, value, expectedValue) => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, [name]: value })[name]).toEqual(expectedValue);
});

test.each(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name}: is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://user:password@localhost', 'DATABASE_URL: must be a postgres:// URL'],
  ['SMTP_URL', 'user:password@localhost', 'SMTP_URL: must be an smtp:// or smtps:// URL'],
  ['MAIL_FROM', 'Corner Cobbler', 'MAIL_FROM: must contain an email address'],
  ['PUBLIC_URL', 'example.com', 'PUBLIC_URL: must be an http:// or https:// URL'],
  ['PUBLIC_URL', 'https://example.com/shop', 'PUBLIC_URL: must have no path'],
  ['AUTH_SECRET', 'password', 'AUTH_SECRET: must have at least 32 characters'],
  ['PORT', 'http', 'PORT: must be an integer from 0 to 65535'],
  ['PORT', '65536', 'PORT: must be an integer from 0 to 65535'],
  ['TRUSTED_PROXIES', 'true', 'TRUSTED_PROXIES: must be an IP address or CIDR range'],
])('rejects %s=%s without quoting the value', (name, value, expectedLine) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    new Error(`invalid environment variables:\n  ${expectedLine}`),
  );
});
