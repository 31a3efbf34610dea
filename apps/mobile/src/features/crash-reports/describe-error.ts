import { ApiError } from '@shoe-repair/contract/api-error';

interface StackFrame {
  lineNumber: number;
  columnNumber?: number;
  fileName?: string;
  methodName?: string;
}

interface ErrorDescription {
  className: string;
  message: string;
  stackTrace: StackFrame[];
}

const CLASS_NAME_PATTERN = /^[A-Za-z]*Error$/;

// Matches a Hermes frame in a release bundle. The directory is not captured, because on iOS it
// contains an id that is unique to the installation.
const FRAME_PATTERN =
  /^ +at ([\w$?.]+) \((?:address at )?(?:.*\/)?(main\.jsbundle|index\.android\.bundle):(\d+):(\d+)\)$/gm;

/** Raygun requires at least one frame with a line number. */
const EMPTY_STACK_TRACE = [{ lineNumber: 0 }];

/**
 * Copies only allowlisted parts of `error`. Its message is never copied, because a library or the
 * engine may have interpolated a name, a phone number, a note or a search term into it.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { className: 'NonError', message: typeof error, stackTrace: EMPTY_STACK_TRACE };
  }
  const className = CLASS_NAME_PATTERN.test(error.name) ? error.name : Error.name;
  const frames = parseStackFrames(error);
  return {
    className,
    message: error instanceof ApiError ? error.code : className,
    stackTrace: frames.length > 0 ? frames : EMPTY_STACK_TRACE,
  };
}

function parseStackFrames({ stack = '', message }: Error): StackFrame[] {
  // `stack` starts with the message, whose lines could resemble frames.
  const matches = stack.replace(message, '').matchAll(FRAME_PATTERN);
  return Array.from(matches, ([, methodName, fileName, lineNumber, columnNumber]) => ({
    methodName,
    fileName,
    lineNumber: Number(lineNumber),
    columnNumber: Number(columnNumber),
  }));
}
