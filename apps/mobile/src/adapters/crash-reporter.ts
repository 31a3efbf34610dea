import { describeError } from '../features/crash-reports/describe-error';

export type ErrorOrigin = 'uncaughtError' | 'unhandledRejection' | 'renderError';

type MemberIdGetter = () => string | undefined;

export interface CrashReporter {
  /** Never rejects: a report that cannot be delivered is dropped. */
  reportError: (error: unknown, origin: ErrorOrigin) => Promise<void>;
  /** `getMemberId` is called for each report. */
  setMemberIdGetter: (getMemberId: MemberIdGetter) => void;
}

interface RaygunOptions {
  baseUrl: string;
  /** Without a key, nothing is sent. */
  apiKey: string | undefined;
  appVersion: string | undefined;
  platform: string;
  fetch: typeof fetch;
  getCurrentTime: () => Date;
}

/** A fatal error closes the app only after its report is sent or has timed out. */
const TIMEOUT_MILLISECONDS = 3_000;

/** API reference: https://raygun.com/documentation/product-guides/crash-reporting/api/ */
export function createRaygunCrashReporter(options: RaygunOptions): CrashReporter {
  const { baseUrl, apiKey, appVersion, platform, fetch, getCurrentTime } = options;
  let getMemberId: MemberIdGetter = () => undefined;

  function buildEntry(error: unknown, origin: ErrorOrigin) {
    const memberId = getMemberId();
    return {
      occurredOn: getCurrentTime().toISOString(),
      details: {
        version: appVersion,
        error: describeError(error),
        tags: [origin, platform],
        user: memberId && { identifier: memberId },
      },
    };
  }

  return {
    setMemberIdGetter(memberIdGetter) {
      getMemberId = memberIdGetter;
    },

    async reportError(error, origin) {
      if (!apiKey) {
        return;
      }
      const abortController = new AbortController();
      const timer = setTimeout(() => abortController.abort(), TIMEOUT_MILLISECONDS);
      try {
        await fetch(`${baseUrl}/entries`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json', 'X-ApiKey': apiKey },
          body: JSON.stringify(buildEntry(error, origin)),
          signal: abortController.signal,
        });
      } catch {
        // A rejection would itself be reported, in a loop.
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
