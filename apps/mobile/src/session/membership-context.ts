import type { Membership, User } from '@shoe-repair/contract/account';
import { hasPermission, type Permission } from '@shoe-repair/domain/permissions';
import { createContext, use } from 'react';

type UserMembership = Membership & { user: User };

export const MembershipContext = createContext<UserMembership | null>(null);

export function useMembership(): UserMembership {
  const membership = use(MembershipContext);
  if (!membership) {
    throw new Error('useMembership requires a route in the (member) group');
  }
  return membership;
}

export function useHasPermission(permission: Permission): boolean {
  return hasPermission(useMembership().member, permission);
}

export function useIsOwner(): boolean {
  return useMembership().member.role === 'owner';
}

export function useIsPremium(): boolean {
  return useMembership().business.plan === 'premium';
}
