import { ApiError } from '@shoe-repair/contract/api-error';
import { describeError } from '../../src/features/crash-reports/describe-error';

const ANDROID_FRAME = '    at saveReceipt (address at index.android.bundle:1:512)';

function buildError({ name = 'Error', message = 'failure', frame = ANDROID_FRAME }) {
  return Object.assign(new Error(message), { name, stack: `${name}: ${message}\n${frame}` });
}

test.each([
  ['a message', { message: 'no match for İlkay Işık' }],
  [
    'a message line that resembles a frame',
    { message: 'note:\n    at Maria (main.jsbundle:555:147)' },
  ],
  ['an error name', { name: 'Maria Lopez' }],
  [
    'a URL in a frame',
    { frame: `${ANDROID_FRAME}\n    at search (https://a.test/?query=maria:1:2)` },
  ],
])('omits personal data in %s', (_location, errorFields) => {
  expect(describeError(buildError(errorFields))).toEqual({
    className: 'Error',
    message: 'Error',
    stackTrace: [
      {
        methodName: 'saveReceipt',
        fileName: 'index.android.bundle',
        lineNumber: 1,
        columnNumber: 512,
      },
    ],
  });
});

test.each([
  ['Maria Lopez', 'string'],
  [{ phone: '+12125550147' }, 'object'],
  [undefined, 'undefined'],
])('describes the thrown value %p by its type only', (value, expectedMessage) => {
  expect(describeError(value)).toEqual({
    className: 'NonError',
    message: expectedMessage,
    stackTrace: [{ lineNumber: 0 }],
  });
});

test('keeps the code of an API error and omits its details', () => {
  const error = new ApiError('phoneInUse', 'phone is in use', { details: { name: 'Maria Lopez' } });

  expect(describeError(error)).toEqual({
    className: 'ApiError',
    message: 'phoneInUse',
    stackTrace: [{ lineNumber: 0 }],
  });
});
