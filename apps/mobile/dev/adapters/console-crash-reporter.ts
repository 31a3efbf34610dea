import type { CrashReporter } from '../../src/adapters/crash-reporter';

/** Logs errors and sends nothing. */
export const consoleCrashReporter: CrashReporter = {
  reportError: (error, origin) => Promise.resolve(console.warn(origin, error)),
  setMemberIdGetter: () => undefined,
};
