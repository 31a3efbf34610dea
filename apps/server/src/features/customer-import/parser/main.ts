// The entry point of the child process that `runParserProcess` starts and ends.
import { ApiError } from '@shoe-repair/contract/api-error';
import { parseCustomerFile, type ParsedFile, type ParserRequest } from './parse-customer-file.ts';

export type ParserResponse =
  { parsedFile: ParsedFile } | { error: Pick<ApiError, 'code' | 'message' | 'details'> };

process.on('message', (request: ParserRequest) => {
  void createResponse(request).then((response) => process.send?.(response));
});

async function createResponse(request: ParserRequest): Promise<ParserResponse> {
  try {
    return { parsedFile: await parseCustomerFile(request) };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { code, message, details } = error;
    return { error: { code, message, details } };
  }
}
