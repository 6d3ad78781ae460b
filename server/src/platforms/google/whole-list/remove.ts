import type { RouteResponse } from '@clickweir/contract';
import { differenceBy, partition, uniqBy } from 'lodash-es';
import { changesOfEach, type Change } from '../../../accounts/activity/changes';
import { recordActivity } from '../../../accounts/activity/record';
import type { Actor } from '../../../accounts/users/actor';
import type { Dependencies } from '../../../core/dependencies';
import { ApiError } from '../../../core/http/problem';
import { changeBlocks, findLiveBlocks } from '../../../protection/blocks/change-blocks';
import { unblock } from '../../../protection/blocks/unblock';
import { accessAccount } from '../access';
import { checkWriteAccess } from '../accounts';
import { findList, saveEntries, saveForeignList } from '../exclusions/entries';
import { rangesOf } from '../exclusions/notation';
import { requestAudit } from '../exclusions/sync';
import { asGoogleFailure } from '../failure';
import type { Link } from '../links';
import { isRemoved } from '../mutate-outcomes';
import { readWholeList, type Entry } from './read';

/** Gives those that Google removed. They go with the domain's own token, so Google decides whether its login may. */
async function removeAtGoogle(deps: Dependencies, link: Link, entries: Entry[]): Promise<Entry[]> {
  const access = accessAccount(deps, link.connection, link, 'requested');
  const outcomes = await access.mutate(entries.map(({ resourceName }) => ({ remove: resourceName })));
  const isGone = outcomes.map(isRemoved);
  if (outcomes[0] && !isGone.includes(true)) throw asGoogleFailure(outcomes[0]);
  return entries.filter((_, index) => isGone[index]);
}

/** Takes entries off the stored list of foreign ones, and offers the freed slots to blocks that wait. */
async function forgetForeign(deps: Dependencies, link: Link, entries: Entry[]): Promise<void> {
  const { foreignList } = await findList(deps.db, link.customerId);
  await saveForeignList(deps, link.customerId, differenceBy(foreignList, entries, 'resourceName'));
  await requestAudit(deps, link);
}

function removalOf({ connection }: Link, entries: Entry[]): Change[] {
  const subjects = entries.map(({ value }) => ({ value, network: rangesOf(value)[0]?.value }));
  return changesOfEach(connection.domainId, 'exclusion.removed', subjects);
}

export async function removeEntry(deps: Dependencies, actor: Actor, link: Link, id: string): Promise<void> {
  const entry = (await readWholeList(deps, link)).find((listed) => listed.id === id);
  if (!entry) throw new ApiError('not_found');
  if (entry.neededBy === 'otherDomain') {
    throw new ApiError('exclusion_needed', { detail: `Another domain on this ad account blocks ${entry.value}.` });
  }

  await removeAtGoogle(deps, link, [entry]);
  await changeBlocks(deps, { actor, domain: { id: link.connection.domainId } }, async (locked) => {
    await unblock(deps, locked, await findLiveBlocks(deps, locked, { id: entry.blockIds }));
    await recordActivity(deps, actor, removalOf(link, [entry]), locked.transaction);
  });
  await forgetForeign(deps, link, [entry]);
}

export async function removeForeignEntries(
  deps: Dependencies,
  actor: Actor,
  link: Link,
): Promise<RouteResponse<'removeForeignExclusions'>> {
  const { customerId } = link;
  const access = accessAccount(deps, link.connection, link, 'requested');
  // Google bills each operation of a request that it refuses, so write access is first tried with a single one.
  await checkWriteAccess(access);
  const [ours, foreign] = partition(await readWholeList(deps, link, access), 'ours');
  const kept = uniqBy(differenceBy(foreign, ours, 'value'), 'value').filter(({ neededBy }) => neededBy);
  const unneeded = differenceBy(foreign, kept, 'id');
  const removed = await removeAtGoogle(deps, link, unneeded);
  await deps.db.transaction((transaction) => recordActivity(deps, actor, removalOf(link, removed), transaction));

  const adopted = kept.map(({ value, resourceName }) => ({
    customerId,
    list: 'addresses' as const,
    value,
    resourceName,
    listed: true,
    sentAt: null,
  }));
  await saveEntries(deps.db, adopted);
  await forgetForeign(deps, link, [...removed, ...kept]);
  return { removed: removed.length, kept: kept.length, failed: unneeded.length - removed.length };
}
