import { Type, type Static } from 'typebox';
import { closed, Count, DomainQuery, Id, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';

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

export const exclusionRoutes = {
  listExclusions: route({
    method: 'get',
    path: '/exclusions',
    summary: "Google's whole IP exclusion list, entries made outside Clickweir first",
    access: 'user',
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
      stored: Type.Optional(Type.Boolean({ description: 'Answer from the last reading, and spend no quota' })),
      ...paging,
    }),
    response: Type.Object({
      ...Page(Exclusion).properties,
      foreign: Type.Integer({ description: 'How many of the whole list were made outside Clickweir' }),
      checkedAt: Nullable(Timestamp),
      outdated: Type.Boolean({ description: 'Google could not be asked, so this is the list as of `checkedAt`' }),
    }),
  }),
  deleteExclusion: route({
    method: 'delete',
    path: '/exclusions/:id',
    summary: "Take an entry off Google's list, and lift this domain's block that rests on it",
    access: 'user',
    domainFrom: 'query',
    params: Type.Object({ id: ExclusionId }),
    query: DomainQuery,
  }),
  removeForeignExclusions: route({
    method: 'post',
    path: '/exclusions/remove-foreign',
    summary: 'Remove every entry made outside Clickweir. One that a block needs becomes ours, and goes with that block',
    access: 'user',
    domainFrom: 'body',
    body: Type.Object({ domainId: Id }, closed),
    response: Type.Object({ removed: Count, kept: Count, failed: Count }),
  }),
};
