import type { Membership } from '@shoe-repair/contract/account';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { Business } from '@shoe-repair/contract/businesses';
import type { MemberAccess } from '@shoe-repair/contract/endpoint';
import type { Member } from '@shoe-repair/contract/team';
import { hasPermission, type Permission } from '@shoe-repair/domain/permissions';

/** Checks the plan before the role and the permission, so that a Free business sees the Paywall. */
export function assertAccess(
  membership: Membership | null,
  access: MemberAccess,
): asserts membership is Membership {
  if (!membership) {
    throw new ApiError('membershipRequired', 'user is not an active member of a business');
  }
  if (access.plan) {
    assertPremium(membership.business);
  }
  if (access.role === 'owner' && membership.member.role !== 'owner') {
    throw new ApiError('ownerRequired', `role is ${membership.member.role}, expected owner`);
  }
  if (access.permission) {
    assertPermission(membership.member, access.permission);
  }
}

export function assertPremium(business: Business): void {
  if (business.plan !== 'premium') {
    throw new ApiError('premiumRequired', `plan is ${business.plan}, expected premium`);
  }
}

export function assertPermission(member: Member, permission: Permission): void {
  if (!hasPermission(member, permission)) {
    throw createPermissionError(permission);
  }
}

export function createPermissionError(permission: Permission): ApiError {
  return new ApiError('permissionRequired', `member lacks permission ${permission}`, {
    details: { permission },
  });
}
