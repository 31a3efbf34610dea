import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidInput: 400,
  invalidPhone: 400,
  invalidSignInCode: 400,
  invalidInviteCode: 400,
  invalidPhoto: 400,
  invalidImportFile: 400,
  unauthenticated: 401,
  premiumRequired: 402,
  membershipRequired: 403,
  ownerRequired: 403,
  permissionRequired: 403,
  notFound: 404,
  alreadyMember: 409,
  inviteAlreadyUsed: 409,
  memberIsOwner: 409,
  serviceNameInUse: 409,
  currencyLocked: 409,
  idConflict: 409,
  versionConflict: 409,
  invalidStatus: 409,
  overpayment: 409,
  unpaidBalance: 409,
  refundMismatch: 409,
  invalidVoid: 409,
  priceIncreaseAfterHandover: 409,
  phoneInUse: 409,
  customerErased: 409,
  photoLimitExceeded: 409,
  subscriptionExists: 409,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
  mailUnavailable: 503,
  billingUnavailable: 503,
  // The client raises these two itself: no response arrived, or it did not match the contract.
  networkUnavailable: 503,
  invalidResponse: 502,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const apiErrorBodySchema = z.object({
  code: z.custom<ApiErrorCode>(
    (code) => typeof code === 'string' && code in HTTP_STATUS_BY_ERROR_CODE,
  ),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});

/** `message` is for programmers and never holds personal data; the app translates `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: Record<string, unknown>;

  constructor(
    code: ApiErrorCode,
    message: string,
    options: { details?: Record<string, unknown>; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.code = code;
    this.details = options.details ?? {};
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
