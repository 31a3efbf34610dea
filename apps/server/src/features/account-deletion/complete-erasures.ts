import { addDaysToTime } from '@shoe-repair/domain/calendar-date';
import type { Selectable } from 'kysely';
import type { Email } from '../../adapters/mailer.ts';
import type { Tables } from '../../database/database.ts';
import { renderEmail } from '../../html/render-email.ts';
import { createI18n } from '../../i18n.ts';
import { requireBillingProvider } from '../billing/require-billing-provider.ts';
import { runCleanupStep, type CleanupContext } from '../cleanup/cleanup-step.ts';
import { getBusinessDirectory } from '../photos/photo-path.ts';

/** Keeps other replicas from an erasure in progress, and is the retry delay of a failed one. */
const LEASE_MILLISECONDS = 30 * 60_000;
/** A closed mailbox rejects every attempt, and its address must not stay stored indefinitely. */
const CONFIRMATION_RETRY_DAY_COUNT = 7;

type PendingErasure = Selectable<Tables['pendingErasures']>;

export async function completeErasures(context: CleanupContext): Promise<void> {
  const rows = await context.database.selectFrom('pendingErasures').select('userId').execute();
  for (const { userId } of rows) {
    await runCleanupStep(context, `complete erasure of user ${userId}`, async () => {
      const erasure = await acquireLease(context, userId);
      if (erasure) {
        await completeErasure(context, erasure);
      }
    });
  }
}

function acquireLease({ database, getCurrentTime }: CleanupContext, userId: string) {
  // Earlier steps can take minutes, so the lease starts now instead of at the start of the run.
  const startTime = getCurrentTime();
  return database
    .updateTable('pendingErasures')
    .set({ nextAttemptAt: new Date(startTime.getTime() + LEASE_MILLISECONDS) })
    .where('userId', '=', userId)
    .where('nextAttemptAt', '<=', startTime.toISOString())
    .returningAll()
    .executeTakeFirst();
}

/** The deletions are idempotent, and the email is sent only after both have succeeded. */
async function completeErasure(context: CleanupContext, erasure: PendingErasure): Promise<void> {
  const { database, photoStorage, billingProvider } = context;
  if (erasure.erasedBusinessId) {
    await photoStorage.deletePath(getBusinessDirectory(erasure.erasedBusinessId));
  }
  if (erasure.providerCustomerId) {
    await requireBillingProvider(billingProvider).deleteCustomer(erasure.providerCustomerId);
  }
  await sendConfirmation(context, erasure);
  await database.deleteFrom('pendingErasures').where('userId', '=', erasure.userId).execute();
}

async function sendConfirmation(
  { mailer, logger, currentTime }: CleanupContext,
  erasure: PendingErasure,
): Promise<void> {
  try {
    await mailer.sendEmail(renderConfirmation(erasure));
  } catch (error) {
    if (currentTime < addDaysToTime(new Date(erasure.erasedAt), CONFIRMATION_RETRY_DAY_COUNT)) {
      throw error;
    }
    logger.error({ err: error }, `last confirmation attempt failed for user ${erasure.userId}`);
  }
}

function renderConfirmation({ email, language, erasedBusinessId }: PendingErasure): Email {
  const i18n = createI18n(language);
  const subject = erasedBusinessId
    ? i18n._('Your business and account have been deleted')
    : i18n._('Your account has been deleted');
  const summary = erasedBusinessId
    ? i18n._(
        'All receipts, customers, payments and photos have been erased, and any subscription has been cancelled.',
      )
    : i18n._('Your name and email address have been erased.');
  const paragraphs = [summary, i18n._('This is the last email you will get from us.')];
  return renderEmail(email, language, { subject, heading: subject, paragraphs });
}
