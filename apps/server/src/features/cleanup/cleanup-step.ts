import type { ServerContext } from '../../http/context.ts';

export interface CleanupContext extends ServerContext {
  /** When this run started. */
  currentTime: Date;
  /** Aborted when the server shuts down. */
  signal: AbortSignal;
}

/** Logs a failure instead of throwing, so the other steps still run. A later run retries it. */
export async function runCleanupStep(
  context: CleanupContext,
  stepName: string,
  step: (context: CleanupContext) => Promise<void>,
): Promise<void> {
  if (context.signal.aborted) {
    return;
  }
  try {
    await step(context);
  } catch (error) {
    context.logger.error({ err: error }, `cleanup step failed: ${stepName}`);
  }
}
