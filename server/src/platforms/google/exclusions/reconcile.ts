import type { SyncReason } from '@clickweir/contract';
import { groupBy, take } from 'lodash-es';
import { SECOND } from '../../../clock';
import type { Parts } from '../../../parts';
import { accessAccount } from '../access';
import type { GoogleFailure, Meaning } from '../failure';
import type { Link } from '../links';
import { googleMetricsOf } from '../metrics';
import { allowance, QUOTA_RECHECK, type Usage } from '../quota';
import { BlockStates, retryPause } from './block-states';
import { isParked, type Demand, type DemandingBlock } from './demand';
import { capacityOf, lists } from './entries';
import { ExclusionList, IN_DOUBT_FOR, type Failures } from './list';
import { planChanges, type Plan, type Want } from './plan';

interface Pass {
  parts: Parts;
  link: Link;
  demand: Demand;
  list: ExclusionList;
  states: BlockStates;
}

export interface PassResult {
  /** Reasons to come back, as pauses. Blocks that await a retry carry their own time. */
  pauses: number[];
  failure?: GoogleFailure;
}

/** The failures that concern one block. Any other concerns the account, and ends the pass. */
const REASON_OF_FAILURE: Partial<Record<Meaning['kind'], SyncReason>> = {
  uncertain: 'platform_error',
  already_there: 'platform_error',
  already_gone: 'platform_error',
  value_refused: 'value_refused',
  list_full: 'no_slots',
};

const valuesOf = (blocks: DemandingBlock[]): string[] => blocks.map(({ value }) => value);

function stopOnAccountFailure(failures: Failures): void {
  for (const failure of failures.values()) if (!REASON_OF_FAILURE[failure.meaning.kind]) throw failure;
}

/** A value that someone else's entry covers needs no slot. Another domain's missing ones go out with its own token. */
function wantsOf({ demand, list, link }: Pass): Want[] {
  const [ours, listed] = [new Set(list.ours()), list.names()];
  const isOursToSend = ({ value, isDue, domainId, syncState }: DemandingBlock): boolean =>
    !listed.has(value) && (isDue || (syncState === 'synced' && domainId === link.connection.domainId));
  const inPlay = demand.wanted.filter((block) => ours.has(block.value) || isOursToSend(block));
  return Object.entries(groupBy(inPlay, 'value')).map(([value, blocks]) => ({
    value,
    isPlaced: ours.has(value),
    isManual: blocks.some(({ source }) => source === 'manual'),
    isConfirmed: blocks.some(({ confirmed }) => confirmed),
    at: Math.max(...blocks.map(({ lastOffenceAt, createdAt }) => (lastOffenceAt ?? createdAt).getTime())),
  }));
}

async function compareWithList({ demand, list, states }: Pass): Promise<void> {
  const wanted = new Set(valuesOf(demand.wanted));
  await list.read((value) => wanted.has(value));
  const names = list.names();
  const isOutdated = ({ value, syncState, platformRef }: DemandingBlock): boolean =>
    syncState !== 'synced' || platformRef !== names.get(value);
  await states.markSynced(
    valuesOf(demand.wanted.filter((block) => names.has(block.value) && isOutdated(block))),
    names,
  );
  await states.markMissing(
    valuesOf(demand.wanted.filter(({ value, syncState }) => !names.has(value) && syncState === 'synced')),
  );
}

async function makeRoom({ demand, list, states }: Pass, { remove, evict, passOver }: Plan): Promise<Failures> {
  const failures = await list.remove([...remove, ...evict]);
  const evicted = evict.filter((value) => !failures.has(value));
  await states.finishRemoving(demand.orphans.filter((value) => !list.mayHold(value)));
  await states.rotateOut([...evicted, ...passOver]);
  // Still there are only blocks that were made permanent while their entry was on its way out.
  await states.markMissing(evicted);
  stopOnAccountFailure(failures);
  await states.explainWait('platform_error', [...failures.keys()]);
  return failures;
}

/** Google has been seen to call a list full just after room was made, so only a third refusal is believed. */
async function learnCapacity({ parts, link, demand, list }: Pass, failures: Failures): Promise<void> {
  const isRefusedAgain = ({ value, syncReason, syncAttempts }: DemandingBlock): boolean =>
    failures.get(value)?.meaning.kind === 'list_full' && syncReason === 'no_slots' && syncAttempts >= 2;
  if (!demand.wanted.some(isRefusedAgain)) return;
  await lists(parts.db).update(
    { fullWith: list.size, fullAt: parts.clock.now() },
    { where: { customerId: link.customerId } },
  );
}

async function createEntries(pass: Pass, values: string[]): Promise<Failures> {
  const { parts, demand, list, states } = pass;
  const failures = await list.create(values);
  const created = new Set(values.filter((value) => !failures.has(value)));
  await states.markSynced([...created], list.names());
  for (const { createdAt } of demand.wanted.filter(({ value, isDue }) => isDue && created.has(value))) {
    googleMetricsOf(parts).syncDelay.observe((parts.clock.now().getTime() - createdAt.getTime()) / SECOND);
  }

  stopOnAccountFailure(failures);
  await learnCapacity(pass, failures);
  for (const reason of new Set(Object.values(REASON_OF_FAILURE))) {
    const failed = [...failures].filter(([, { meaning }]) => REASON_OF_FAILURE[meaning.kind] === reason);
    await states.countFailure(
      reason,
      failed.map(([value]) => value),
    );
  }
  return failures;
}

/** Reads the list, removes, then creates. Throws a failure that concerns the whole account. */
export async function reconcile(parts: Parts, link: Link, demand: Demand, usage: Usage): Promise<PassResult> {
  const isRetry = link.listFailures > 0 || demand.wanted.some(({ isDue, syncAttempts }) => isDue && syncAttempts > 0);
  const access = accessAccount(parts, link.connection, link, 'requested');
  const list = new ExclusionList(parts, access, demand.records, isRetry);
  const states = new BlockStates(parts, link);
  const pass = { parts, link, demand, list, states };
  await compareWithList(pass);

  const ours = new Set(list.ours());
  const capacity = await capacityOf(parts, link.customerId);
  const plan = planChanges({
    wants: wantsOf(pass),
    unwanted: demand.orphans.filter((value) => ours.has(value)),
    foreignEntries: list.size - ours.size,
    capacity,
    // Less the read that was just made.
    budget: {
      requested: allowance(parts, usage, 'requested') - 1,
      autoBlocks: allowance(parts, usage, 'autoBlocks') - 1,
    },
  });
  await states.explainWait('no_slots', plan.withoutSlot);
  await states.explainWait('quota', plan.withoutQuota);

  const [removalFailure] = (await makeRoom(pass, plan)).values();
  const fitting = take(plan.create, capacity - list.size);
  await states.countFailure('platform_error', plan.create.slice(fitting.length));
  const [createFailure] = (await createEntries(pass, fitting)).values();
  if (plan.hasRoom && demand.wanted.some(isParked)) await states.offerFreedSlots();

  const own = valuesOf(demand.wanted.filter(({ domainId }) => domainId === link.connection.domainId));
  const pauses = [
    ...(removalFailure ? [retryPause(link.listFailures)] : []),
    ...(plan.withoutQuota.length > 0 ? [QUOTA_RECHECK] : demand.hasMore ? [0] : []),
    // Until a read has ended the doubt, an entry that someone adds by hand would pass for ours.
    ...([...demand.orphans, ...own].some((value) => list.isInDoubt(value)) ? [IN_DOUBT_FOR] : []),
  ];
  if (createFailure)
    parts.log.warn({ err: createFailure, connectionId: link.connectionId }, 'an exclusion was not made');
  return { pauses, failure: removalFailure };
}
