import { Type, type Static } from 'typebox';
import { closed, Id, IdParams, Locale, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';
import { MEMBER_ROLES } from '../rules/roles';
import { Email, LinkToken, NewPassword, SignIn } from './accounts';
import { MAX_DOMAINS } from './domains';

/** For one owner, invitations included. */
export const MAX_MEMBERS = 500;
export const INVITATION_DAYS = 7;

const ALL_DOMAINS = "Null stands for all of the owner's domains, later ones included";
/** Some of the caller's own domains, as a request names them. */
export const ChosenDomainIds = Nullable(
  Type.Array(Id, { minItems: 1, maxItems: MAX_DOMAINS, description: ALL_DOMAINS }),
);

/** What a member or an API key may do, and where. */
export const Permission = Type.Object({
  role: Type.Enum(MEMBER_ROLES),
  domainIds: Nullable(Type.Array(Id, { description: ALL_DOMAINS })),
});
export type Permission = Static<typeof Permission>;
export const ChosenPermission = Type.Object({ ...Permission.properties, domainIds: ChosenDomainIds });

/** Someone whom the caller has invited. One address may have several entries, for different domains. */
export const Member = Type.Object({
  id: Id,
  email: Type.String(),
  ...Permission.properties,
  status: Type.Enum(['invited', 'expired', 'active']),
  expiresAt: Nullable(Timestamp),
  createdAt: Timestamp,
});
export type Member = Static<typeof Member>;

/** The same entry, as its member sees it. */
export const Membership = Type.Object({
  id: Id,
  ownerEmail: Type.String(),
  role: Permission.properties.role,
  allDomains: Type.Boolean(),
  hostnames: Type.Array(Type.String()),
});
export type Membership = Static<typeof Membership>;

export const Invitation = Type.Object({ ...Membership.properties, email: Type.String(), expiresAt: Timestamp });
export type Invitation = Static<typeof Invitation>;

export const memberProblems = {
  /** That person is already a member on one of those domains. */
  duplicate_member: 409,
  too_many_members: 409,
  /** The invited address has an account. Sign in, and then accept. */
  account_exists: 409,
  invitation_expired: 410,
  /** A domain goes only to someone who has accepted an invitation to it. */
  not_a_member: 409,
  new_owner_has_domain: 409,
  new_owner_is_full: 409,
  /** The domain is connected to Meta, which the new owner's plan does not include. */
  new_owner_lacks_plan: 409,
} as const;

const ofPerson = { access: 'user', needs: 'person' } as const;
const ownList = { ...ofPerson, method: 'get', query: Type.Object(paging) } as const;
const ofEntry = { ...ofPerson, params: IdParams } as const;

export const memberRoutes = {
  listMembers: route({
    ...ownList,
    path: '/members',
    summary: "The members and invitations of the user's own domains, oldest first",
    response: Page(Member),
  }),
  inviteMember: route({
    ...ofPerson,
    method: 'post',
    path: '/members',
    summary: "Invite someone by mail to the user's own domains. Inviting them again renews the invitation",
    body: Type.Object({ email: Email, ...ChosenPermission.properties, locale: Type.Optional(Locale) }, closed),
    status: 201,
    response: Member,
  }),
  updateMember: route({
    ...ofEntry,
    method: 'patch',
    path: '/members/:id',
    summary: 'Change the role or the domains of a member or an invitation',
    body: Type.Partial(ChosenPermission, closed),
    response: Member,
  }),
  removeMember: route({
    ...ofEntry,
    method: 'delete',
    path: '/members/:id',
    summary: 'Remove a member at once, or withdraw an invitation',
  }),
  listInvitations: route({
    ...ownList,
    path: '/invitations',
    summary: "The open invitations to the user's address",
    response: Page(Invitation),
  }),
  acceptInvitation: route({
    ...ofEntry,
    method: 'post',
    path: '/invitations/:id/accept',
    summary: 'Accept an invitation',
    response: Membership,
  }),
  declineInvitation: route({
    ...ofEntry,
    method: 'delete',
    path: '/invitations/:id',
    summary: 'Decline an invitation',
  }),
  previewInvitation: route({
    method: 'post',
    path: '/auth/invitation',
    summary: 'The invitation behind a mailed link. The link stays unused',
    access: 'public',
    body: Type.Object({ token: LinkToken }, closed),
    response: Type.Object({ ...Invitation.properties, hasAccount: Type.Boolean() }),
  }),
  joinByInvitation: route({
    method: 'post',
    path: '/auth/invitation/join',
    summary: 'Create the account of an invited address, also where sign-up is closed, accept and sign in',
    access: 'public',
    body: Type.Object({ token: LinkToken, password: NewPassword, locale: Type.Optional(Locale) }, closed),
    response: SignIn,
  }),
  listMemberships: route({
    ...ownList,
    path: '/memberships',
    summary: 'What other owners share with the user',
    response: Page(Membership),
  }),
  leaveMembership: route({ ...ofEntry, method: 'delete', path: '/memberships/:id', summary: 'Give up shared domains' }),
  handOverDomain: route({
    method: 'post',
    path: '/domains/:id/hand-over',
    summary: 'Make a member of the domain its owner. The caller stays on as a manager',
    access: 'user',
    needs: 'owner',
    domainFrom: 'domain',
    params: IdParams,
    body: Type.Object({ memberId: Id }, closed),
  }),
  previewAccountDeletion: route({
    ...ofPerson,
    method: 'get',
    path: '/me/deletion',
    summary: 'Who would lose access to which domains if the account were deleted',
    response: Type.Object({
      members: Type.Array(Type.Object({ email: Type.String(), hostnames: Type.Array(Type.String()) })),
    }),
  }),
};
