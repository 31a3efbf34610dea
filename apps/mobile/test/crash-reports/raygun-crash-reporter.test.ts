import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { createRaygunCrashReporter } from '../../src/adapters/crash-reporter';

// The Jest preset replaces the global `fetch` with a stub.
const nodeFetch = runInThisContext('fetch');

const MEMBER_ID = '0b0e7c52-5d0c-4c53-9d6b-0f6a5b1f2a11';

let server;
let requests;

beforeEach(async () => {
  requests = [];
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, apiKey: headers['x-apikey'], body: await json(request) });
    response.writeHead(202).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  jest.useRealTimers();
  server.close();
});

function createReporter(overrides = {}) {
  return createRaygunCrashReporter({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    apiKey: 'test-key',
    appVersion: '1.2.3',
    platform: 'ios',
    fetch: nodeFetch,
    getCurrentTime: () => new Date('2027-01-09T15:00:00Z'),
    ...overrides,
  });
}

test('posts the member id, the error class and the code locations, and nothing else', async () => {
  const reporter = createReporter();
  reporter.setMemberIdGetter(() => MEMBER_ID);
  const error = new TypeError('cannot format Maria Lopez, +12125550147', { cause: 'left heel' });
  error.stack = `TypeError: cannot format Maria Lopez, +12125550147
    at formatPhone (address at /var/containers/Bundle/Application/5C1F09AB-77E2/Shoe Repair.app/main.jsbundle:1:48213)
    at map (native)
    at ReceiptRow (address at /var/containers/Bundle/Application/5C1F09AB-77E2/Shoe Repair.app/main.jsbundle:1:90377)`;

  await reporter.reportError(error, 'renderError');

  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/entries',
      apiKey: 'test-key',
      body: {
        occurredOn: '2027-01-09T15:00:00.000Z',
        details: {
          version: '1.2.3',
          error: {
            className: 'TypeError',
            message: 'TypeError',
            stackTrace: [
              {
                methodName: 'formatPhone',
                fileName: 'main.jsbundle',
                lineNumber: 1,
                columnNumber: 48213,
              },
              {
                methodName: 'ReceiptRow',
                fileName: 'main.jsbundle',
                lineNumber: 1,
                columnNumber: 90377,
              },
            ],
          },
          tags: ['renderError', 'ios'],
          user: { identifier: MEMBER_ID },
        },
      },
    },
  ]);
});

test('identifies no user while signed out', async () => {
  await createReporter().reportError(new Error('failure'), 'uncaughtError');

  expect(Object.keys(requests[0].body.details)).toEqual(['version', 'error', 'tags']);
});

test.each([undefined, ''])('sends nothing when the API key is %p', async (apiKey) => {
  await createReporter({ apiKey }).reportError(new Error('failure'), 'uncaughtError');

  expect(requests).toEqual([]);
});

test('drops the report when the endpoint refuses the connection', async () => {
  const reporter = createReporter();
  await once(server.close(), 'close');

  const report = reporter.reportError(new Error('failure'), 'uncaughtError');

  await expect(report).resolves.toBeUndefined();
});

test('drops the report when the endpoint does not respond within the timeout', async () => {
  jest.useFakeTimers();
  server.removeAllListeners('request');

  const report = createReporter().reportError(new Error('failure'), 'uncaughtError');
  await once(server, 'request');
  jest.advanceTimersByTime(3_000);

  await expect(report).resolves.toBeUndefined();
});
