import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { createServerContext } from '../../http/context.ts';
import { runCleanup } from './run-cleanup.ts';

const INTERVAL_MILLISECONDS = 5 * 60_000;

/** Runs the cleanup when `server` starts and then periodically. Closing waits for the current step. */
export function scheduleCleanup(server: FastifyInstance, dependencies: ServerDependencies): void {
  const context = createServerContext(dependencies, server.log);
  const shutdown = new AbortController();
  let currentRun: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;

  function startRun() {
    currentRun ??= runCleanup(context, shutdown.signal).finally(() => {
      currentRun = undefined;
    });
  }

  server.addHook('onReady', async () => {
    startRun();
    timer = setInterval(startRun, INTERVAL_MILLISECONDS);
  });
  server.addHook('preClose', async () => {
    clearInterval(timer);
    shutdown.abort();
    await currentRun;
  });
}
