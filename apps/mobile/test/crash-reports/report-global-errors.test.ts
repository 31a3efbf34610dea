import { reportGlobalErrors } from '../../src/adapters/report-global-errors';

const error = new Error('failure');

function installHandlers(reportError = jest.fn(async () => {})) {
  const defaultHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  ErrorUtils.setGlobalHandler(defaultHandler);
  reportGlobalErrors({ reportError });
  const [trackerOptions] = enablePromiseRejectionTracker.mock.lastCall;
  return { reportError, defaultHandler, trackerOptions };
}

afterEach(() => {
  delete globalThis.HermesInternal;
});

test('reports an uncaught error', () => {
  const { reportError } = installHandlers();

  ErrorUtils.reportFatalError(error);

  expect(reportError.mock.calls).toEqual([[error, 'uncaughtError']]);
});

test('does not terminate the app while the report is being sent', () => {
  const { defaultHandler } = installHandlers(() => new Promise(() => {}));

  ErrorUtils.reportFatalError(error);

  expect(defaultHandler).not.toHaveBeenCalled();
});

test('passes a fatal error to the default handler after the report', async () => {
  const { defaultHandler } = installHandlers();

  await ErrorUtils.getGlobalHandler()(error, true);

  expect(defaultHandler.mock.calls).toEqual([[error, true]]);
});

test('reports an unhandled rejection', () => {
  const { reportError, trackerOptions } = installHandlers();

  trackerOptions.onUnhandled(1, error);

  expect(reportError.mock.calls).toEqual([[error, 'unhandledRejection']]);
});
