import * as fc from 'fast-check';

/** Shrinking is off because every run changes the database. */
export const FUZZ_OPTIONS = { seed: 20_270_109, endOnFailure: true };

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const edgeTextArbitrary = fc.constantFrom(
  '',
  ' ',
  'a\0b',
  '\ud800',
  'a\udfff',
  '\u200b',
  '\u0301',
  '\ufdfa'.repeat(80),
  '👞'.repeat(40),
  'x'.repeat(5_000),
  `%_\\'"`,
  '<b>{name}</b>',
  '../..',
  '__proto__',
  'constructor',
  '+',
  '000',
  '99999999999999999999',
  UNKNOWN_ID,
);

const dateArbitrary = fc.constantFrom(
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '1900-01-01',
  '2999-12-31',
  '9999-12-31',
  '0000-01-01T00:00:00.000Z',
  '2027-01-09T10:00:00+23:59',
);

const numberArbitrary = fc.constantFrom(-1, 0, 0.5, 2 ** 31, 10 ** 12, 2 ** 53 - 1, 2 ** 63, 1e308);

const wrongTypeArbitrary = fc.constantFrom(null, true, [], [null], {}, { id: null }, undefined);

/** Encoded like a `nextCursor`, so that it reaches the validation of the sort key. */
export const cursorArbitrary = fc
  .oneof(
    numberArbitrary,
    fc.tuple(dateArbitrary, numberArbitrary),
    fc.tuple(dateArbitrary, fc.constant(UNKNOWN_ID)),
    fc.tuple(edgeTextArbitrary, fc.constant(UNKNOWN_ID)),
  )
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

export const jsonValueArbitrary = fc.oneof(
  { arbitrary: edgeTextArbitrary, weight: 3 },
  dateArbitrary,
  numberArbitrary,
  wrongTypeArbitrary,
  fc.string({ unit: 'binary' }),
);

/** For URLs and forms, which hold only text and cannot encode a lone surrogate. */
export const urlTextArbitrary = jsonValueArbitrary.map((value) => String(value).toWellFormed());

/** The `body` and `contentType` of a request, which seldom agree with each other. */
export const bodyArbitrary = fc.record({
  contentType: fc.constantFrom(
    'application/json',
    'application/x-www-form-urlencoded',
    'application/octet-stream',
    'image/jpeg',
    'text/plain',
    'json',
  ),
  body: fc.oneof(
    jsonValueArbitrary.map((value) => JSON.stringify(value)),
    fc.constantFrom('{', '{"__proto__":{}}', 'email=a&email=b&code=%'),
    fc.uint8Array(),
  ),
});
