import type { Exclusion } from '@clickweir/contract';
import { groupBy, map, minBy, partition, xorBy } from 'lodash-es';
import type { Dependencies } from '../../../core/dependencies';
import { ApiError } from '../../../core/http/problem';
import { accessAccount, markIfBroken, type AccountAccess } from '../access';
import { loadDemand, type DemandingBlock } from '../exclusions/demand';
import { findEntries, findList, saveForeignList, type ListedEntry } from '../exclusions/entries';
import { fetchEntries } from '../exclusions/list';
import { ADDRESSES } from '../exclusions/list-kinds';
import { requestAudit } from '../exclusions/sync';
import { explained } from '../explained';
import { asGoogleFailure, STOPS_ONLY_CHANGES } from '../failure';
import type { Link } from '../links';

export interface Entry extends Exclusion, ListedEntry {
  /** The domain's own blocks that rest on it. */
  blockIds: string[];
  /** Of all the domains' blocks that do. */
  oldestBlock?: DemandingBlock;
}

async function readStored({ db }: Dependencies, { customerId }: Link): Promise<ListedEntry[]> {
  const ours = (await findEntries(db, customerId)).flatMap(({ listed, resourceName, value }) =>
    listed && resourceName ? { resourceName, value } : [],
  );
  return [...(await findList(db, customerId)).foreignList, ...ours];
}

/** Runs beside the account's one writer, so it changes no record of ours, and leaves any surprise to that writer. */
async function readFromGoogle(deps: Dependencies, link: Link, access: AccountAccess): Promise<ListedEntry[]> {
  const { db } = deps;
  const { customerId } = link;
  const [stored, recordsBefore] = [await readStored(deps, link), await findEntries(db, customerId)];
  const lastSeen = await findList(db, customerId);
  const listed = await fetchEntries(access, { kind: ADDRESSES, lastSeen, records: recordsBefore });
  const records = [...recordsBefore, ...(await findEntries(db, customerId))];
  const names = new Set(map(records, 'resourceName'));
  const beingSent = new Set(records.flatMap(({ sentAt, value }) => (sentAt ? value : [])));
  const foreign = listed.filter(({ resourceName, value }) => !names.has(resourceName) && !beingSent.has(value));
  await saveForeignList(deps, customerId, foreign);
  if (xorBy(stored, listed, 'resourceName').length > 0) await requestAudit(deps, link);
  return listed;
}

const byAddress = new Intl.Collator('en', { numeric: true });

/** The account's whole list, entries made elsewhere first: from Google when given access, otherwise as last read. */
export async function readWholeList(deps: Dependencies, link: Link, access?: AccountAccess): Promise<Entry[]> {
  const listed = await (access ? readFromGoogle(deps, link, access) : readStored(deps, link));
  const { wanted, lastSeen } = await loadDemand(deps, link);
  const foreign = new Map(lastSeen.foreignList.map(({ resourceName, seenAt }) => [resourceName, seenAt]));
  const needs = groupBy(
    wanted.flatMap((block) => block.entries.map((entry) => ({ ...block, entry }))),
    'entry',
  );

  const entries = listed.map(({ resourceName, value }): Entry => {
    const [own, others] = partition(needs[value], { domainId: link.connection.domainId });
    return {
      id: resourceName.slice(resourceName.lastIndexOf('/') + 1),
      resourceName,
      value,
      ours: !foreign.has(resourceName),
      neededBy: others.length > 0 ? 'otherDomain' : own.length > 0 ? 'thisDomain' : null,
      blockIds: map(own, 'id'),
      oldestBlock: minBy(needs[value], 'createdAt'),
      seenAt: foreign.get(resourceName),
    };
  });
  return entries.sort((a, b) => Number(a.ours) - Number(b.ours) || byAddress.compare(a.value, b.value));
}

export interface ShownList {
  entries: Entry[];
  checkedAt: string | null;
  /** Google was asked in vain, so this is the last reading. */
  outdated: boolean;
}

/** Other domains keep the stored list current, so a login that can no longer read the account is not shown it. */
export function requireReadAccess({ connection: { status, fault } }: Link): void {
  if (status === 'expired' || status === 'revoked') throw new ApiError('connection_expired');
  if (fault && !STOPS_ONLY_CHANGES.includes(fault))
    throw new ApiError('platform_refused', { platform: 'google', fault });
}

/** Null when Google is away. Looking is booked with imports, so that it never takes the quota of a block. */
async function tryGoogle(deps: Dependencies, link: Link): Promise<Entry[] | null> {
  try {
    return await readWholeList(deps, link, accessAccount(deps, link.connection, link, 'imports'));
  } catch (error) {
    if (await markIfBroken(deps, link.connection, asGoogleFailure(error))) throw error;
    return null;
  }
}

/** The list as a user may see it. It throws when the domain's login has no access. */
export async function lookAtList(
  deps: Dependencies,
  link: Link,
  { asksGoogle }: { asksGoogle: boolean },
): Promise<ShownList> {
  requireReadAccess(link);
  const current = asksGoogle ? await explained(deps, link.connection, tryGoogle(deps, link)) : null;
  return {
    entries: current ?? (await readWholeList(deps, link)),
    checkedAt: (await findList(deps.db, link.customerId)).readAt?.toISOString() ?? null,
    outdated: asksGoogle && !current,
  };
}
