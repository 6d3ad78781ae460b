/** What a member or an API key can be given. */
export const MEMBER_ROLES = ['viewer', 'manager'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

/** Lowest first. Each role may do all that those before it may. */
export const ROLES = [...MEMBER_ROLES, 'owner'] as const;
export type Role = (typeof ROLES)[number];

/** What a route asks of its caller: at least this role on the domain, or to be a signed-in person and not a key. */
export type Need = Role | 'person';

/** Whether a signed-in person with this role may call a route with this need. A public route has none. */
export function allows(role: Role, need?: Need | null): boolean {
  return !need || need === 'person' || ROLES.indexOf(role) >= ROLES.indexOf(need);
}
