import type { I18n } from '@lingui/core';
import type { Membership } from '@shoe-repair/contract/account';
import { WITHDRAWAL_DAY_COUNT } from '@shoe-repair/contract/account-deletion';

/** Describes what a deletion request by this user erases, for the email and the web page. */
export function getDeletionText(i18n: I18n, membership: Membership | null) {
  const withdrawalPeriod = i18n._(
    '{dayCount, plural, one {You have # day to change your mind.} other {You have # days to change your mind.}}',
    { dayCount: WITHDRAWAL_DAY_COUNT },
  );
  if (membership?.member.role === 'owner') {
    return {
      title: i18n._('Delete business and account'),
      consequences: i18n._(
        'All receipts, customers, payments and photos are erased for good. Your team loses access, and any subscription is cancelled.',
      ),
      withdrawalPeriod,
    };
  }
  return {
    title: i18n._('Delete account'),
    consequences: i18n._(
      'Your name and email address are erased for good. Receipts you worked on stay with the shop and show “Former employee”.',
    ),
    withdrawalPeriod,
  };
}
