import type { Role } from '../data/api/generated/types';

const ROLES_BY_PRIORITY: Role[] = ['staff', 'creator'];

export function getDefaultRole(roles: Role[]): Role {
  return ROLES_BY_PRIORITY.find(role => roles.includes(role)) ?? 'fan';
}

/** Every account can shop, so the fan's screens need no role. */
export function canUseRole(roles: Role[], role: Role): boolean {
  return role === 'fan' || roles.includes(role);
}
