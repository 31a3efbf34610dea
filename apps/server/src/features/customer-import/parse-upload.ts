import {
  parseCustomerFile,
  type ParsedFile,
  type ParserRequest,
} from './parser/parse-customer-file.ts';
import { isZipArchive } from './parser/read-xlsx-sheet.ts';
import { runParserProcess } from './run-parser-process.ts';

/** Parsing this much text takes far less time than starting a process. */
const MAX_IN_PROCESS_BYTES = 16 * 1024;

export function parseUpload(request: ParserRequest): Promise<ParsedFile> {
  const { content } = request;
  const isSmallText = content.length <= MAX_IN_PROCESS_BYTES && !isZipArchive(content);
  return isSmallText ? parseCustomerFile(request) : runParserProcess(request);
}
