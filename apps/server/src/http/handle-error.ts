import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@shoe-repair/contract/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = prepareErrorReply(error, request, reply);
  reply.send({ code, message, details });
}

/** Sets the status and headers of `reply` for `error`, and logs a server error. */
export function prepareErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): ApiError {
  const apiError = convertToApiError(error, request);
  const { code, details } = apiError;
  const httpStatus = HTTP_STATUS_BY_ERROR_CODE[code];
  if (httpStatus >= 500) {
    request.log.error(error, 'request failed');
  }
  if (code === 'rateLimited') {
    reply.header('Retry-After', details.retryAfterSeconds);
  }
  // Closing a socket with unread data resets it, and the client loses this response. On an open
  // connection, Node discards the rest of the body until the request timeout.
  if (code === 'payloadTooLarge') {
    reply.header('Connection', 'keep-alive');
  }
  reply.status(httpStatus);
  return apiError;
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('notFound', `no ${request.method} endpoint at this path`);
}

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION_SQLSTATE) {
    return new ApiError('idConflict', `another record already has this key of ${error.table}`);
  }
  if (error.statusCode === 413) {
    const maxByteCount = request.routeOptions.bodyLimit;
    return new ApiError('payloadTooLarge', `body exceeds ${maxByteCount} bytes`, {
      details: { maxByteCount },
    });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalidInput', error.message);
  }
  return new ApiError('internalError', `unexpected error in request ${request.id}`);
}
