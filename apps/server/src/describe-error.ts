import pg from 'pg';

/** The messages of this SQLSTATE class quote the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

/** Joins the messages of `error` and its causes, for the log and the terminal. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  if (error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return `data exception ${error.code} in ${error.routine}`;
  }
  // Node reports a failed connection to a host with several addresses without a message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
