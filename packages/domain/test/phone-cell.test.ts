import { expect, test } from 'vitest';
import { parsePhoneCell } from '../src/phone-cell.ts';

test.each([
  ['DE', '0176 / 555 001 47', '+4917655500147'],
  ['DE', '4917655500147', '+4917655500147'],
  ['DE', '4917655500147.0', '+4917655500147'],
  ['DE', "'+49 176 55500147", '+4917655500147'],
  ['DE', '="017655500147"', '+4917655500147'],
  ['DE', '+49 176 55500147 ::: +49 30 5550147', '+4917655500147'],
  ['TR', '5325550147', '+905325550147'],
  ['TR', '905325550147', '+905325550147'],
  ['IE', '855550147', '+353855550147'],
  ['IE', '447400555014', '+447400555014'],
  ['US', '6465550147', '+16465550147'],
  ['US', '12125550147', '+12125550147'],
  ['RU', '89165550147', '+79165550147'],
  ['FR', '06.55.50.14.00', '+33655501400'],
  ['KW', '٥٥٥٠١٤٧٨', '+96555501478'],
  ['DE', '', null],
  ['DE', '-', null],
  ['DE', 'N/A', null],
])('in %s, reads "%s" as %s', (countryCode, cell, phone) => {
  expect(parsePhoneCell(cell, { countryCode, prefersNationalPhones: false })).toEqual({ phone });
});

test.each([
  ['DE', '4,91766E+12', 'roundedPhone'],
  ['DE', '4.91766e+12', 'roundedPhone'],
  ['DE', '4917660000000', 'roundedPhone'],
  ['DE', '17655500147', 'ambiguousPhone'],
  ['DE', '-55500274', 'invalidPhone'],
  ['DE', '2027-01-09', 'invalidPhone'],
  ['DE', 'ask at the bakery', 'invalidPhone'],
  ['TR', '0532 555 01', 'invalidPhone'],
])('in %s, rejects "%s" as %s', (countryCode, cell, errorCode) => {
  expect(parsePhoneCell(cell, { countryCode, prefersNationalPhones: false })).toEqual({
    errorCode,
  });
});

test('reads ambiguous digits as a national number on request', () => {
  const result = parsePhoneCell('17655500147', { countryCode: 'DE', prefersNationalPhones: true });

  expect(result).toEqual({ phone: '+4917655500147' });
});
