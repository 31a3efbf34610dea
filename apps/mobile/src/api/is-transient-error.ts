import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@shoe-repair/contract/api-error';

/** Whether the network or the server failed, as opposed to the server rejecting the request. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && HTTP_STATUS_BY_ERROR_CODE[error.code] >= 500;
}
