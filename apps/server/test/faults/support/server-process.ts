import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished } from 'vitest';

const ENTRY_POINT_PATH = path.join(import.meta.dirname, '../../../src/main.ts');

/** Runs the production entry point as a child process until the current test ends. */
export function spawnServer(environment) {
  const childProcess = spawn(process.execPath, [ENTRY_POINT_PATH], { env: environment });
  const output = { stdout: '', stderr: '' };
  childProcess.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  childProcess.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exit = once(childProcess, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  function sendSignal(signal) {
    childProcess.kill(signal);
  }

  /** Resolves with the first match of `pattern`. Rejects if the process exits without one. */
  async function waitForLog(pattern) {
    while (!pattern.test(output.stdout)) {
      const result = await Promise.race([once(childProcess.stdout, 'data'), exit]);
      if ('exitCode' in result) {
        throw new Error(`server exited with code ${result.exitCode}: ${result.stderr}`);
      }
    }
    return pattern.exec(output.stdout);
  }

  onTestFinished(async () => {
    sendSignal('SIGKILL');
    await exit;
  });
  return { sendSignal, waitForLog, waitForExit: () => exit };
}
