import { getCalendarDate } from './calendar-date.ts';

export const PERMISSIONS = [
  'editReceipts',
  'manageServices',
  'manageCustomers',
  'viewReports',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const MEMBER_ROLES = ['owner', 'employee'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

interface MemberPrivileges {
  id: string;
  role: MemberRole;
  permissions: readonly Permission[];
}

export function hasPermission(member: MemberPrivileges, permission: Permission): boolean {
  return member.role === 'owner' || member.permissions.includes(permission);
}

/** Without `editReceipts`, a member may void only their own payment, on the day they took it. */
export function canVoidPayment(
  member: MemberPrivileges,
  payment: { memberId: string; paidAt: string },
  { currentTime, timeZone }: { currentTime: Date; timeZone: string },
): boolean {
  const isSameDay =
    getCalendarDate(new Date(payment.paidAt), timeZone) === getCalendarDate(currentTime, timeZone);
  return hasPermission(member, 'editReceipts') || (payment.memberId === member.id && isSameDay);
}

export function canCorrectCustomer(
  member: MemberPrivileges,
  receipt: { createdBy: string },
): boolean {
  return hasPermission(member, 'manageCustomers') || receipt.createdBy === member.id;
}
