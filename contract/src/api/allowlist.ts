import { Type, type Static } from 'typebox';
import { closed, DomainQuery, Id, IdParams, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';
import { AddedAddresses, Addresses, BlockKind, TypedValue } from './block-values';

export const MAX_ALLOWLIST_ENTRIES = 500;

export const AllowlistEntry = Type.Object({
  id: Id,
  domainId: Id,
  kind: BlockKind,
  value: Type.String(),
  note: Nullable(Type.String()),
  createdAt: Timestamp,
});
export type AllowlistEntry = Static<typeof AllowlistEntry>;

export const allowlistRoutes = {
  listAllowlist: route({
    method: 'get',
    path: '/allowlist',
    summary: 'What is never scored as fake or blocked, newest first',
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({ ...DomainQuery.properties, ...paging }),
    response: Page(AllowlistEntry),
  }),
  createAllowlistEntry: route({
    method: 'post',
    path: '/allowlist',
    summary: 'Always allow an address, a range or a device. Blocks make way for it',
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: Type.Object(
      {
        domainId: Id,
        kind: BlockKind,
        value: TypedValue,
        note: Type.Optional(Type.String({ maxLength: 80 })),
        split: Type.Optional(Type.Boolean({ description: 'Split a blocked range around it, whatever that takes' })),
      },
      closed,
    ),
    status: 201,
    response: AllowlistEntry,
  }),
  allowAddresses: route({
    method: 'post',
    path: '/allowlist/add',
    summary: 'Allow several addresses at once, except those that would take a costly split of a blocked range',
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: Addresses,
    response: AddedAddresses,
  }),
  deleteAllowlistEntry: route({
    method: 'delete',
    path: '/allowlist/:id',
    summary: 'Take an entry off the allowlist',
    access: 'user',
    needs: 'manager',
    domainFrom: 'allowlistEntry',
    params: IdParams,
  }),
  getMyAddress: route({
    method: 'get',
    path: '/me/address',
    summary: "The caller's own address as an allowlist value: an IPv4 address, or an IPv6 /64",
    access: 'user',
    needs: 'viewer',
    response: Type.Object({ kind: BlockKind, value: Type.String() }),
  }),
};
