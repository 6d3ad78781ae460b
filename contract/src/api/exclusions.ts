import { Type, type Static } from 'typebox';
import { closed, Count, DomainQuery, Id, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';
import { AllowlistEntry } from './allowlist';
import { BlockKind } from './block-values';
import { Block } from './blocks';

const ExclusionId = Type.String({ minLength: 1, maxLength: 40, description: "Google's id of the entry" });

/** An entry on the IP exclusion list of a Google Ads account. */
export const Exclusion = Type.Object({
  id: ExclusionId,
  value: Type.String(),
  ours: Type.Boolean({ description: 'Clickweir made it' }),
  neededBy: Nullable(
    Type.Enum(['thisDomain', 'otherDomain'], { description: 'Whose block rests on it. If both do, `otherDomain`' }),
  ),
});
export type Exclusion = Static<typeof Exclusion>;

const Stored = Type.Optional(Type.Boolean({ description: 'Answer from the last reading, and spend no quota' }));

/** An entry that keeps a checked address from the ads, with since when and why. */
export const CoveringExclusion = Type.Object({
  ...Exclusion.properties,
  since: Nullable(
    Type.String({ format: 'date-time', description: 'For an entry made elsewhere, when Clickweir first saw it' }),
  ),
  cause: Nullable(Type.Pick(Block, ['source', 'reason'], { description: 'Of the oldest block that rests on it' })),
});
export type CoveringExclusion = Static<typeof CoveringExclusion>;

export const AddressCheck = Type.Object({
  kind: BlockKind,
  value: Type.String({ description: 'The address or range as it was understood' }),
  verdict: Type.Enum(['excluded', 'partlyExcluded', 'waiting', 'clear', 'unknown'], {
    description: '`waiting`: a block has not reached the list. `unknown`: the list could not be read',
  }),
  exclusions: Type.Array(CoveringExclusion),
  blocks: Type.Array(Block, { description: "This domain's blocks that overlap it, in any state" }),
  allowlistEntry: Nullable(AllowlistEntry),
  checkedAt: Nullable(Timestamp),
  listProblem: Nullable(
    Type.Enum(['not_connected', 'no_access', 'unreachable'], {
      description: 'Why the list was not read. With `unreachable`, `exclusions` are as of `checkedAt`',
    }),
  ),
});
export type AddressCheck = Static<typeof AddressCheck>;

export const PasteListName = Type.Enum(['addresses', 'placements']);
export type PasteListName = Static<typeof PasteListName>;

export const PasteList = Type.Object({
  lines: Type.Array(Type.String(), { description: 'The most important first' }),
  leftOut: Type.Integer({ description: "How many more did not fit Google's limit" }),
});
export type PasteList = Static<typeof PasteList>;

export const exclusionRoutes = {
  getPasteList: route({
    method: 'get',
    path: '/exclusions/paste-list',
    summary: "The blocked addresses or the excluded placements, as Google Ads' own form takes them. Changes nothing",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({ domainId: Id, list: PasteListName }),
    response: PasteList,
  }),
  listExclusions: route({
    method: 'get',
    path: '/exclusions',
    summary: "Google's whole IP exclusion list, entries made outside Clickweir first",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({
      domainId: Id,
      q: Type.Optional(
        Type.String({ maxLength: 100, description: 'The start of a value, or an address or range that overlaps it' }),
      ),
      value: Type.Optional(
        Type.String({ maxLength: 100, description: 'Only entries that overlap this address or range' }),
      ),
      filter: Type.Optional(
        Type.Enum(['foreign', 'allowlisted'], {
          description: "Entries made outside Clickweir, or those of them that overlap the domain's allowlist",
        }),
      ),
      stored: Stored,
      ...paging,
    }),
    response: Type.Object({
      ...Page(Exclusion).properties,
      foreign: Type.Integer({ description: 'How many of the whole list were made outside Clickweir' }),
      checkedAt: Nullable(Timestamp),
      outdated: Type.Boolean({ description: 'Google could not be asked, so this is the list as of `checkedAt`' }),
    }),
  }),
  checkAddress: route({
    method: 'get',
    path: '/exclusions/check',
    summary: "Whether anything on Google's list covers an address or range, since when and why",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({
      domainId: Id,
      address: Type.String({ minLength: 1, maxLength: 1000, description: 'A text with one address or range in it' }),
      stored: Stored,
    }),
    response: AddressCheck,
  }),
  deleteExclusion: route({
    method: 'delete',
    path: '/exclusions/:id',
    summary: "Take an entry off Google's list, and lift this domain's block that rests on it",
    access: 'user',
    needs: 'manager',
    domainFrom: 'query',
    params: Type.Object({ id: ExclusionId }),
    query: DomainQuery,
  }),
  removeForeignExclusions: route({
    method: 'post',
    path: '/exclusions/remove-foreign',
    summary: 'Remove every entry made outside Clickweir. One that a block needs becomes ours, and goes with that block',
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: Type.Object({ domainId: Id }, closed),
    response: Type.Object({ removed: Count, kept: Count, failed: Count }),
  }),
};
