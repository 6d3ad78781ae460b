import { parseBlockValue, type RouteQuery } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { handle } from '../../../accounts/handler';
import type { Dependencies } from '../../../core/dependencies';
import { pageOfList } from '../../../core/http/paging';
import { ApiError } from '../../../core/http/problem';
import { allowlistEntries } from '../../../protection/blocks/model';
import { markIfBroken } from '../access';
import { entriesOverlapping } from '../exclusions/notation';
import { explained } from '../explained';
import { asGoogleFailure } from '../failure';
import { findLinkOfDomain, type Link } from '../links';
import { checkAddressHandler } from './check';
import { lookAtList, requireReadAccess, type Entry } from './read';
import { removeEntry, removeForeignEntries } from './remove';

const NO_LIST = { items: [], nextCursor: null, foreign: 0, checkedAt: null, outdated: false };

async function changeList<Result>(
  deps: Dependencies,
  domainId: string,
  change: (link: Link) => Promise<Result>,
): Promise<Result> {
  const link = await findLinkOfDomain(deps.db, domainId);
  if (!link) throw new ApiError('not_found');
  requireReadAccess(link);
  const marked = change(link).catch(async (error: unknown) => {
    await markIfBroken(deps, link.connection, asGoogleFailure(error));
    throw error;
  });
  return explained(deps, link.connection, marked);
}

function overlapping(entries: Entry[], typed: string): Entry[] {
  const parsed = parseBlockValue('ip', typed);
  return 'value' in parsed ? entriesOverlapping(entries, [parsed]) : [];
}

function search(all: Entry[], { q = '', value }: RouteQuery<'listExclusions'>): Entry[] {
  const entries = value === undefined ? all : overlapping(all, value);
  const start = q.trim().toLowerCase().replace(/\*.*/, '');
  const holdingIt = overlapping(entries, q);
  return entries.filter((entry) => entry.value.startsWith(start) || holdingIt.includes(entry));
}

async function applyFilter(
  { db }: Dependencies,
  entries: Entry[],
  { domainId, filter }: RouteQuery<'listExclusions'>,
): Promise<Entry[]> {
  if (!filter) return entries;
  const foreign = entries.filter(({ ours }) => !ours);
  if (filter === 'foreign') return foreign;
  return entriesOverlapping(foreign, await allowlistEntries(db).findAll({ where: { domainId }, raw: true }));
}

export const wholeListHandlers = [
  handle('listExclusions', async (deps, { domain, query }) => {
    const link = await findLinkOfDomain(deps.db, domain.id);
    if (!link) return NO_LIST;
    const { entries, ...reading } = await lookAtList(deps, link, { asksGoogle: !query.stored && !query.cursor });
    const { items, nextCursor } = pageOfList(search(await applyFilter(deps, entries, query), query), query);
    return {
      items: items.map((entry) => pick(entry, 'id', 'value', 'ours', 'neededBy')),
      nextCursor,
      foreign: entries.filter(({ ours }) => !ours).length,
      ...reading,
    };
  }),

  checkAddressHandler,

  handle('deleteExclusion', (deps, { actor, domain, params }) =>
    changeList(deps, domain.id, (link) => removeEntry(deps, actor, link, params.id)),
  ),

  handle('removeForeignExclusions', (deps, { actor, domain }) =>
    changeList(deps, domain.id, (link) => removeForeignEntries(deps, actor, link)),
  ),
];
