import type { SyncReason } from '@clickweir/contract';
import { difference, intersection, take } from 'lodash-es';
import { SECOND } from '../../../core/clock';
import type { Dependencies } from '../../../core/dependencies';
import { accessAccount, type AccountAccess } from '../access';
import { rehearseChange } from '../accounts';
import { GoogleFailure, type Meaning } from '../failure';
import type { Link } from '../links';
import { googleMetricsOf } from '../metrics';
import { allowance, QUOTA_RECHECK, type Purpose, type Usage } from '../quota';
import { retryPause, type BlockStates } from './block-states';
import { claimsOn } from './claims';
import { blocksWith, isParked, type Demand, type DemandingBlock } from './demand';
import { lists } from './entries';
import { ExclusionList, IN_DOUBT_FOR, type Failures } from './list';
import { recordListFull } from './list-full';
import { planChanges, type Plan } from './plan';

/** One link's turn at one of its account's lists. */
export interface Pass {
  deps: Dependencies;
  link: Link;
  demand: Demand;
  states: BlockStates;
}
type PassWithList = Pass & { list: ExclusionList };

export interface PassResult {
  /** Reasons to come back, as pauses. Blocks that await a retry carry their own time. */
  pauses: number[];
  failure?: GoogleFailure;
  /** The list was read, and no change to it failed. */
  isChecked?: boolean;
}

/** The failures that concern one block. Any other concerns the account, and ends the pass. */
const REASON_OF_FAILURE: Partial<Record<Meaning['kind'], SyncReason>> = {
  uncertain: 'platform_error',
  already_there: 'platform_error',
  already_gone: 'platform_error',
  value_refused: 'value_refused',
  list_full: 'no_slots',
};

const valuesOf = (blocks: { value: string }[]): string[] => blocks.map(({ value }) => value);

function stopOnAccountFailure(failures: Failures): void {
  for (const failure of failures.values()) if (!REASON_OF_FAILURE[failure.meaning.kind]) throw failure;
}

/** The resource name of a block's first entry, once all its entries are on the list. */
function nameOf({ entries }: DemandingBlock, names: Map<string, string>): string | undefined {
  return entries.every((entry) => names.has(entry)) ? names.get(entries[0] ?? '') : undefined;
}

function markListed({ list, states }: PassWithList, blocks: DemandingBlock[]): Promise<void> {
  const names = list.names();
  const listed = blocks.flatMap((block) => {
    const name = nameOf(block, names);
    return name ? [[block.value, name] as const] : [];
  });
  return states.markSynced(new Map(listed));
}

/** Settles the blocks that are to have no entry, unless one of `stillListed` is theirs. */
export async function settleUnlisted({ demand, states }: Pass, stillListed: string[]): Promise<void> {
  const gone = (blocks: DemandingBlock[]): string[] => difference(valuesOf(blocks), blocksWith(blocks, stillListed));
  const unblocked = demand.released.filter(({ hasEnded }) => !hasEnded);
  const stillExcluded = demand.kind.heldBy(demand.lastSeen.foreignList, valuesOf(unblocked));
  await states.finishRemoving(gone(demand.released), valuesOf(stillExcluded));
  const allowed = gone(
    demand.wanted.filter(({ entries, syncReason }) => entries.length === 0 && syncReason !== 'allowlisted'),
  );
  await states.markMissing(allowed);
  await states.explainWait('allowlisted', allowed);
}

async function compareWithList(pass: PassWithList): Promise<void> {
  const { demand, list, states } = pass;
  const wanted = new Set(demand.wanted.flatMap(({ entries }) => entries));
  await list.read((value) => wanted.has(value));
  const names = list.names();
  const outdated = demand.wanted.filter(
    (block) => block.entries.length > 0 && (block.syncState !== 'synced' || block.platformRef !== nameOf(block, names)),
  );
  await markListed(pass, outdated);
  await states.markMissing(valuesOf(outdated.filter((block) => block.syncState === 'synced' && !nameOf(block, names))));
}

async function makeRoom(pass: PassWithList, { remove, evict, passOver }: Plan): Promise<Failures> {
  const { demand, list, states } = pass;
  const failures = await list.remove([...remove, ...evict]);
  const evicted = evict.filter((value) => !failures.has(value));
  const stillListed = demand.orphans.filter((value) => list.mayHold(value));
  await settleUnlisted(pass, stillListed);
  await states.rotateOut(blocksWith(demand.wanted, [...evicted, ...passOver]));
  // A block that was made permanent during its eviction is not rotated out, and needs its entry again.
  await states.markMissing(blocksWith(demand.wanted, evicted));
  stopOnAccountFailure(failures);
  await states.countFailedRemoval(blocksWith(demand.released, [...failures.keys()]));
  return failures;
}

/** Google has been seen to call a list full just after room was made, so only a third refusal is believed. */
async function learnCapacity({ deps, link, demand, list }: PassWithList, failures: Failures): Promise<void> {
  const isRefusedAgain = ({ value, syncReason, syncAttempts }: DemandingBlock): boolean =>
    failures.get(value)?.meaning.kind === 'list_full' && syncReason === 'no_slots' && syncAttempts >= 2;
  if (!demand.kind.isScarce || !demand.wanted.some(isRefusedAgain)) return;
  await lists(deps.db).update(
    { fullWith: list.size, fullAt: deps.clock.now() },
    { where: { customerId: link.customerId } },
  );
}

async function createEntries(pass: PassWithList, values: string[]): Promise<Failures> {
  const { deps, demand, list, states } = pass;
  const failures = await list.create(values);
  const created = new Set(values.filter((value) => !failures.has(value)));
  const sent = demand.wanted.filter(({ entries }) => entries.some((entry) => created.has(entry)));
  await markListed(pass, sent);
  for (const { createdAt } of sent.filter(({ isDue }) => isDue)) {
    googleMetricsOf(deps).syncDelay.observe((deps.clock.now().getTime() - createdAt.getTime()) / SECOND);
  }

  stopOnAccountFailure(failures);
  await learnCapacity(pass, failures);
  for (const reason of new Set(Object.values(REASON_OF_FAILURE))) {
    const failed = [...failures].filter(([, { meaning }]) => REASON_OF_FAILURE[meaning.kind] === reason);
    const entries = failed.map(([value]) => value);
    await states.countFailure(reason, blocksWith(demand.wanted, entries));
  }
  return failures;
}

/** A list that can be read may still take no changes, so only a change ends a run of failures: a retry, or a rehearsal. */
async function findLastingFailure(
  { demand, list }: PassWithList,
  access: AccountAccess,
): Promise<GoogleFailure | undefined> {
  const names = list.names();
  const awaitsRetry = demand.wanted.some((block) => block.syncReason === 'platform_error' && !nameOf(block, names));
  return awaitsRetry ? new GoogleFailure('A failed block awaits its retry') : rehearseChange(access);
}

/** Reads the list, removes, then creates. Throws a failure that concerns the whole account. */
export async function reconcile({ deps, link, demand, states }: Pass, usage: Usage): Promise<PassResult> {
  const isRetry = link.listFailures > 0 || demand.wanted.some(({ isDue, syncAttempts }) => isDue && syncAttempts > 0);
  const access = accessAccount(deps, link.connection, link, 'requested');
  const list = new ExclusionList(deps, access, demand, isRetry);
  const pass = { deps, link, demand, list, states };
  await compareWithList(pass);

  // The read that was just made has cost one operation.
  const budgetFor = (purpose: Purpose): number => allowance(deps, usage, purpose) - 1;
  const plan = planChanges({
    ...claimsOn(link, demand, list.ours(), list.foreign()),
    unwanted: intersection(demand.orphans, list.ours()),
    budget: { requested: budgetFor('requested'), autoBlocks: budgetFor('autoBlocks'), imports: budgetFor('imports') },
  });
  if (demand.kind.isScarce) await recordListFull(deps, link.customerId, !plan.hasRoom);
  await states.explainWait('no_slots', blocksWith(demand.wanted, plan.withoutSlot));
  await states.explainWait('quota', blocksWith([...demand.wanted, ...demand.released], plan.withoutQuota));

  const [removalFailure] = (await makeRoom(pass, plan)).values();
  const fitting = take(plan.create, demand.capacity - list.size);
  await states.countFailure('platform_error', blocksWith(demand.wanted, plan.create.slice(fitting.length)));
  const createFailures = [...(await createEntries(pass, fitting)).values()];
  if (demand.kind.isScarce && plan.hasRoom && demand.wanted.some(isParked)) {
    await states.offerFreedSlots({ alsoToImports: plan.hasRoomForImports });
  }

  const isUntried = link.listFailures > 0 && plan.remove.length + plan.evict.length + fitting.length === 0;
  const unanswered = createFailures.filter(({ meaning }) => meaning.kind === 'uncertain');
  const outage = unanswered.length === fitting.length ? unanswered[0] : undefined;
  const failure = isUntried ? await findLastingFailure(pass, access) : (removalFailure ?? outage);

  const own = demand.wanted.flatMap(({ domainId, entries }) => (domainId === link.connection.domainId ? entries : []));
  const pauses = [
    ...(failure ? [retryPause(link.listFailures)] : []),
    ...(plan.withoutQuota.length > 0 ? [QUOTA_RECHECK] : demand.hasMore ? [0] : []),
    // Until a read has ended the doubt, an entry that someone adds by hand would pass for ours.
    ...([...demand.orphans, ...own].some((value) => list.isInDoubt(value)) ? [IN_DOUBT_FOR] : []),
  ];
  if (createFailures[0] && !failure) {
    deps.log.warn({ err: createFailures[0], connectionId: link.connectionId }, 'an exclusion was not made');
  }
  return { pauses, failure, isChecked: !failure };
}
