import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { ApiError, type ApiErrorCode } from '@shoe-repair/contract/api-error';
import { showErrorToast } from '../ui/toast';
import { isTransientError } from './is-transient-error';

const ERROR_MESSAGES: Record<ApiErrorCode, MessageDescriptor> = {
  invalidInput: msg`Something you entered is not valid. Check it and try again.`,
  invalidPhone: msg`That phone number is not valid.`,
  invalidSignInCode: msg`That code is wrong or has expired. Check it or ask for a new one.`,
  invalidInviteCode: msg`That invite code is wrong, used or expired. Ask the owner for a new one.`,
  invalidPhoto: msg`That photo could not be read. Take it again or choose another.`,
  invalidImportFile: msg`That file could not be read. Choose an .xlsx or CSV file.`,
  unauthenticated: msg`You were signed out. Sign in again to continue.`,
  premiumRequired: msg`This needs Premium.`,
  membershipRequired: msg`You are no longer a member of this business.`,
  ownerRequired: msg`Only the owner can do this.`,
  permissionRequired: msg`You do not have permission to do this. Ask the owner.`,
  notFound: msg`This could not be found. It may have been removed.`,
  alreadyMember: msg`You already belong to a business.`,
  inviteAlreadyUsed: msg`Someone has already joined with this code. You can remove them from the team.`,
  memberIsOwner: msg`The owner always keeps full access.`,
  serviceNameInUse: msg`You already have a service with this name.`,
  currencyLocked: msg`The currency cannot be changed once there is a receipt or a draft.`,
  idConflict: msg`This was already saved with different details. Check what was saved.`,
  versionConflict: msg`Someone else changed this in the meantime. Check it and try again.`,
  invalidStatus: msg`The receipt's status has changed, so this is no longer possible.`,
  overpayment: msg`That is more than what is still owed.`,
  unpaidBalance: msg`This receipt is not fully paid. Check what is still owed.`,
  refundMismatch: msg`The amount paid has changed. Check the refund and try again.`,
  invalidVoid: msg`Voiding this would leave the amount paid below zero or above the total.`,
  priceIncreaseAfterHandover: msg`After handover, the price can only be lowered.`,
  phoneInUse: msg`Another customer already has this phone number.`,
  customerErased: msg`This customer was erased and can no longer be used or changed.`,
  photoLimitExceeded: msg`This item has no room for more photos.`,
  subscriptionExists: msg`This business already has a subscription.`,
  payloadTooLarge: msg`That is too large to send.`,
  rateLimited: msg`Too many attempts. Wait a while and try again.`,
  internalError: msg`Something went wrong. Try again.`,
  databaseUnavailable: msg`Something went wrong. Try again.`,
  mailUnavailable: msg`The email could not be sent. Try again in a moment.`,
  billingUnavailable: msg`The payment service cannot be reached. Try again in a moment.`,
  networkUnavailable: msg`The server cannot be reached. Check your connection.`,
  invalidResponse: msg`The server's answer could not be read. Try again, or update the app.`,
};

export function getErrorMessage(error: unknown): string {
  return i18n.t(ERROR_MESSAGES[error instanceof ApiError ? error.code : 'internalError']);
}

/** Offers Retry when `onRetry` is given and the same request can still succeed. */
export function showApiErrorToast(error: unknown, onRetry?: () => void): void {
  const retryAction =
    onRetry && isTransientError(error) ? { label: t`Retry`, onPress: onRetry } : undefined;
  showErrorToast(getErrorMessage(error), retryAction);
}
