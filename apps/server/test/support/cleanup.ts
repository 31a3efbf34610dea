import { runCleanup } from '../../src/features/cleanup/run-cleanup.ts';
import { createServerContext } from '../../src/http/context.ts';

/** Sets the clock to `time`, runs the cleanup job once and returns the errors that it logged. */
export async function runCleanupAt(server, time, dependencyOverrides = {}) {
  server.clock.setTime(time);
  const errors = [];
  const logger = { error: ({ err }) => errors.push(err) };
  const context = createServerContext({ ...server.dependencies, ...dependencyOverrides }, logger);
  await runCleanup(context, new AbortController().signal);
  return errors;
}

export async function listBusinessFiles({ server, business }) {
  const storagePaths = server.dependencies.photoStorage.listFiles(`businesses/${business.id}`);
  return (await Array.fromAsync(storagePaths)).sort();
}
