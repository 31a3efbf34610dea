import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { Permission } from '@shoe-repair/domain/permissions';

interface PermissionMessages {
  title: MessageDescriptor;
  description: MessageDescriptor;
}

/** What every member may do, without any permission. */
export const BASE_ACCESS_MESSAGES: PermissionMessages = {
  title: msg`Work the counter`,
  description: msg`Take in pairs, take payments, mark ready, hand over and share receipts.`,
};

export const PERMISSION_MESSAGES: Record<Permission, PermissionMessages> = {
  editReceipts: {
    title: msg`Edit receipts`,
    description: msg`Change or cancel a saved receipt, give refunds, void any payment and remove photos.`,
  },
  manageServices: {
    title: msg`Manage services`,
    description: msg`Add and archive services, and change the price list.`,
  },
  manageCustomers: {
    title: msg`Manage customers`,
    description: msg`Change names, phones and notes, and import customers.`,
  },
  viewReports: {
    title: msg`See reports`,
    description: msg`See what the shop has collected and what is still owed.`,
  },
};

export function formatPermissions(permissions: Permission[]): string {
  if (permissions.length === 0) {
    return t`Counter work only`;
  }
  return permissions.map((permission) => i18n.t(PERMISSION_MESSAGES[permission].title)).join(' · ');
}
