import type { CrashReporter } from './crash-reporter';

declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }) => void;
};

/** Reports the errors that no `catch` and no error boundary handles. */
export function reportGlobalErrors(crashReporter: CrashReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error: unknown, isFatal) => {
    // The default handler terminates the app on a fatal error, so the report is sent first.
    await crashReporter.reportError(error, 'uncaughtError');
    defaultHandler(error, isFatal);
  });

  // React Native enables this tracker in development builds only.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => crashReporter.reportError(error, 'unhandledRejection'),
  });
}
