import { expect, test } from 'vitest';
import { formatPhoneNumber, parsePhoneNumber } from '../src/phone-number.ts';

test.each([
  ['0532 555 01 47', 'TR', '+905325550147'],
  ['+90 (532) 555-0147', 'TR', '+905325550147'],
  ['0090 532 555 01 47', 'TR', '+905325550147'],
  ['\u202a+90 532 555\u20110147\u202c', 'TR', '+905325550147'],
  ['٥٥٥٠١٤٧٨', 'KW', '+96555501478'],
  ['+44 7400 555014', 'KW', '+447400555014'],
  ['0044 7400 555014', 'US', '+447400555014'],
  ['+49 (0)151 55500147', 'DE', '+4915155500147'],
  ['０９０ー５５５０ー０１４７', 'JP', '+819055500147'],
  ['8 (912) 555-01-47', 'RU', '+79125550147'],
])('parses %j in %s as %s', (text, countryCode, expected) => {
  expect(parsePhoneNumber(text, countryCode)).toEqual({ isValid: true, phone: expected });
});

test.each([
  ['0532 555 01', 'tooShort'],
  ['0532 555 01 478', 'tooLong'],
  ['call after 5', 'invalid'],
  ['', 'invalid'],
])('rejects %j in TR as %s', (text, reason) => {
  expect(parsePhoneNumber(text, 'TR')).toEqual({ isValid: false, reason });
});

test.each([
  ['TR', '0532 555 01 47'],
  ['DE', '+90 532 555 01 47'],
])('formats a Turkish phone for a business in %s as %s', (countryCode, expected) => {
  expect(formatPhoneNumber('+905325550147', countryCode)).toBe(expected);
});
