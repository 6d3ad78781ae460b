import { Type, type Static } from 'typebox';
import { closed, Id, Nullable } from '../common';
import { route } from '../route';
import { MAX_PLACEMENT_LENGTH } from '../rules/placements';
import { MAX_BLOCK_NOTE } from './blocks';
import { SyncReason } from './connections';
import { Domain } from './domains';

export const MAX_DEFAULT_ENTRIES = 500;

export const ENTRY_LISTS = ['allowlist', 'blocks', 'placements'] as const;
export type EntryList = (typeof ENTRY_LISTS)[number];

const namedEntry = {
  list: Type.Enum(ENTRY_LISTS),
  value: Type.String({
    minLength: 1,
    maxLength: MAX_PLACEMENT_LENGTH,
    description: "An address or range, or a placement. A device's fingerprint differs on each domain, and is refused",
  }),
};
const newEntry = { ...namedEntry, note: Type.Optional(Type.String({ maxLength: MAX_BLOCK_NOTE })) };

/** An allowlist entry, a block or an excluded placement, apart from any one domain. */
export const ListEntry = Type.Object(newEntry);
export type ListEntry = Static<typeof ListEntry>;

const DefaultSettings = Type.Pick(Domain, ['autoBlock', 'fraudThreshold', 'blockDays', 'rules']);
export type DefaultSettings = Static<typeof DefaultSettings>;

export const Defaults = Type.Object({ ...DefaultSettings.properties, entries: Type.Array(ListEntry) });
export type Defaults = Static<typeof Defaults>;

export const DomainResult = Type.Object({
  domainId: Id,
  hostname: Type.String(),
  result: Type.Enum(['added', 'waiting', 'already_there', 'changed', 'removed', 'removing', 'not_there', 'refused'], {
    description: '`waiting`: saved, but it cannot go to Google now. `removing`: Google has yet to confirm',
  }),
  waitsFor: Nullable(SyncReason),
  refusal: Nullable(Type.Enum(['allowlisted', 'list_full', 'in_range'])),
});
export type DomainResult = Static<typeof DomainResult>;

export const DomainResults = Type.Object({
  items: Type.Array(DomainResult),
  defaultsChanged: Type.Boolean({ description: "The owner's defaults follow, which they do only for the owner" }),
});
export type DomainResults = Static<typeof DomainResults>;

export const allDomainsProblems = { defaults_full: 409 } as const;

const onAllDomains = {
  access: 'user',
  needs: 'manager',
  domainFrom: 'body',
  heavy: true,
  response: DomainResults,
} as const;
const ofDefaults = { access: 'user', needs: 'person', response: Defaults } as const;

export const allDomainsRoutes = {
  addToAllDomains: route({
    ...onAllDomains,
    method: 'post',
    path: '/all-domains/entries',
    summary: "Allow, block or exclude a value on each domain of this domain's owner that the caller manages",
    body: Type.Object({ domainId: Id, ...newEntry }, closed),
  }),
  removeFromAllDomains: route({
    ...onAllDomains,
    method: 'post',
    path: '/all-domains/entries/remove',
    summary: "Take a value off that list on each domain of this domain's owner that the caller manages",
    body: Type.Object({ domainId: Id, ...namedEntry }, closed),
  }),
  setRulesOnAllDomains: route({
    ...onAllDomains,
    method: 'put',
    path: '/all-domains/rules',
    summary: "Replace the rules or the threshold of each domain of this domain's owner that the caller manages",
    body: Type.Object(
      { domainId: Id, ...Type.Partial(Type.Pick(Domain, ['rules', 'fraudThreshold'])).properties },
      closed,
    ),
  }),
  getDefaults: route({
    ...ofDefaults,
    method: 'get',
    path: '/defaults',
    summary: "The settings and entries that the user's new domains start with",
  }),
  updateDefaults: route({
    ...ofDefaults,
    method: 'patch',
    path: '/defaults',
    summary: 'Change the given default settings. No present domain changes',
    body: Type.Partial(DefaultSettings, closed),
  }),
  addDefaultEntry: route({
    ...ofDefaults,
    method: 'post',
    path: '/defaults/entries',
    summary: 'Have new domains start with an allowlist entry, a block or an excluded placement',
    body: Type.Object(newEntry, closed),
  }),
  removeDefaultEntry: route({
    ...ofDefaults,
    method: 'post',
    path: '/defaults/entries/remove',
    summary: 'Have new domains start without an entry',
    body: Type.Object(namedEntry, closed),
  }),
};
