import type { Server } from 'node:http';

/** Longer than the SMTP and billing timeouts, and shorter than a supervisor's usual 30 seconds. */
const DRAIN_TIMEOUT_MILLISECONDS = 25_000;

/** Bounds the time for which open connections delay `httpServer.close()`. */
export function drainConnections(httpServer: Server): void {
  // `close()` ends only the connections that are idle at that moment. This ends each of the others
  // after its response; 0 would disable the timeout.
  httpServer.keepAliveTimeout = 1;
  setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MILLISECONDS).unref();
}
