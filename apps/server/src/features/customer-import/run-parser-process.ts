import { fork } from 'node:child_process';
import { ApiError } from '@shoe-repair/contract/api-error';
import createConcurrencyLimit from 'p-limit';
import { createFileError } from './parser/create-file-error.ts';
import type { ParserResponse } from './parser/main.ts';
import type { ParsedFile, ParserRequest } from './parser/parse-customer-file.ts';

const PARSER_URL = new URL('parser/main.ts', import.meta.url);
const MAX_HEAP_MEBIBYTES = 256;
const TIMEOUT_MILLISECONDS = 60_000;
const MAX_CONCURRENT_PROCESS_COUNT = 2;

const limitConcurrency = createConcurrencyLimit(MAX_CONCURRENT_PROCESS_COUNT);

/**
 * Parses the file in a child process, so that it neither blocks the event loop nor exhausts the
 * server's heap: a workbook of a few kilobytes can address billions of cells.
 */
export async function runParserProcess(request: ParserRequest): Promise<ParsedFile> {
  const response = await limitConcurrency(() => requestParsing(request));
  if ('error' in response) {
    const { code, message, details } = response.error;
    throw new ApiError(code, message, { details });
  }
  return response.parsedFile;
}

function requestParsing(request: ParserRequest): Promise<ParserResponse> {
  return new Promise((resolve, reject) => {
    const parserProcess = fork(PARSER_URL, {
      execArgv: [`--max-old-space-size=${MAX_HEAP_MEBIBYTES}`],
      serialization: 'advanced',
      // The output of a crash could quote cells, which must stay out of the log.
      stdio: 'ignore',
      timeout: TIMEOUT_MILLISECONDS,
    });
    parserProcess.once('message', (response: ParserResponse) => {
      resolve(response);
      parserProcess.kill();
    });
    parserProcess.on('error', reject);
    // The heap limit and the timeout both end the process with a signal.
    parserProcess.once('exit', (exitCode, signal) =>
      reject(
        signal
          ? createFileError({ reason: 'tooLarge' })
          : new Error(`import parser exited with code ${exitCode}`),
      ),
    );
    parserProcess.send(request);
  });
}
