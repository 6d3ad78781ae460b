import { isEmpty, map } from 'lodash-es';
import { shift } from '../../../core/clock';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { enqueue, type Job, type Timing } from '../../../core/jobs/job';
import { requestSync } from '../../../protection/blocks/request-sync';
import type { PlatformAdapter } from '../../../protection/connections/platform';
import { waitingFor } from '../../../protection/connections/status';
import { markIfBroken } from '../access';
import { asGoogleFailure, type GoogleFailure } from '../failure';
import { domainsOnAccount, findLink, keyOf, STAYING_LINKS, updateLink, type Link, type LinkKey } from '../links';
import { COST_OF_A_BLOCK, readUsage, requireAllowance, type Purpose } from '../quota';
import { allotSlots, type Want } from './allot';
import { BlockStates, RETRIES, retryPause } from './block-states';
import { originOf, storedClaims } from './claims';
import { blocksWith, isToBeSent } from './demand';
import { finishLeaving } from './leaving';
import { recordListFull } from './list-full';
import { paceBurst } from './pacing';
import { DEMAND_LOADERS } from './placement-demand';
import { reconcile, settleUnlisted, type Pass, type PassResult } from './reconcile';

/** Nothing can be done until a person has mended the connection. */
const STUCK: PassResult = { pauses: [] };
/** There was no reason to ask Google. */
const IN_LINE: PassResult = { pauses: [] };

async function handleFailure({ deps, link, demand, states }: Pass, failure: GoogleFailure): Promise<PassResult> {
  const { meaning } = failure;
  if (meaning.kind === 'quota') {
    await states.explainWait('quota');
    return { pauses: [meaning.wait] };
  }
  if (meaning.kind !== 'token_dead' && meaning.kind !== 'fault') {
    await states.countFailure('platform_error', map(demand.wanted.filter(isToBeSent), 'value'));
    await states.countFailedRemoval(map(demand.released, 'value'));
    return { pauses: [retryPause(link.listFailures)], failure };
  }
  // The fault of an account that the connection has left says nothing of the one that it has now.
  if (!link.isLeaving) await markIfBroken(deps, link.connection, failure);
  await states.explainWait(waitingFor(meaning.kind === 'fault' ? 'error' : 'expired'));
  return STUCK;
}

/** What the pass is booked as: the most pressing of its reasons. */
function purposeOf(link: Link, origins: Want['origin'][], needsUpkeep: boolean): Purpose {
  // Each new auto block sets off a read, so a list that keeps failing is held to their smaller share of the quota.
  if (origins.includes('manual') || (needsUpkeep && link.listFailures <= RETRIES)) return 'requested';
  return origins.includes('imported') && !origins.includes('auto') && !needsUpkeep ? 'imports' : 'autoBlocks';
}

/** The changes of state for which Google need not be asked. */
async function settleWithoutGoogle(pass: Pass): Promise<void> {
  const { deps, link, demand, states } = pass;
  const { wanted, released, orphans, hasMore } = demand;
  await settleUnlisted(pass, orphans);
  const freed = wanted.filter(({ syncReason, entries }) => syncReason === 'allowlisted' && entries.length > 0);
  await states.resumeAllowlisted(map(freed, 'value'));
  if (hasMore && blocksWith(released, orphans).length < released.length) await requestLinkSync(deps, link);
}

async function runPass(pass: Pass): Promise<PassResult> {
  const { deps, link, demand, states } = pass;
  const { connection, customerId } = link;
  // A scarce list is read even with nothing of ours on it, to count its free slots.
  if (!demand.kind.isScarce && [demand.wanted, demand.released, demand.records].every(isEmpty)) return IN_LINE;
  await settleWithoutGoogle(pass);
  if (connection.status !== 'connected' && !link.isLeaving) {
    await states.explainWait(waitingFor(connection.status));
    // Another domain's token can still remove what this one has unblocked or allowed.
    if (demand.orphans.length > 0) await requestSync(deps, (await domainsOnAccount(deps.db, customerId)).workingIds);
    return STUCK;
  }

  const { admitted, hasRoom } = allotSlots(storedClaims(link, demand));
  const origins = [...map(admitted, 'origin'), ...demand.wanted.filter(isToBeSent).map((block) => originOf([block]))];
  const needsUpkeep = (link.auditDue && !link.isLeaving) || demand.orphans.length > 0;
  const isInDoubt = !link.isLeaving && demand.records.some(({ sentAt }) => sentAt);
  if (!needsUpkeep && !isInDoubt && origins.length === 0) {
    if (demand.kind.isScarce) await recordListFull(deps, customerId, !hasRoom);
    return IN_LINE;
  }
  try {
    const usage = await readUsage(deps, { domainId: connection.domainId, customerId });
    requireAllowance(deps, usage, purposeOf(link, origins, needsUpkeep), COST_OF_A_BLOCK);
    // Until the pass has ended well, the list is not known to be right.
    await updateLink(deps.db, link, { auditDue: true });
    return await reconcile(pass, usage);
  } catch (error) {
    return handleFailure(pass, asGoogleFailure(error));
  }
}

async function nextRetryTime({ deps, link, demand }: Pass, after: Date): Promise<Date[]> {
  const sql = `select min(next_attempt_at) as time from ${demand.kind.table}
    where domain_id = $domainId and sync_state = 'failed' and next_attempt_at > $after`;
  const [next] = await select<{ time: Date | null }>(deps.db, sql, { domainId: link.connection.domainId, after });
  return next?.time ? [next.time] : [];
}

/**
 * Brings an account's lists in line with one domain's blocks and excluded placements, using that domain's own token:
 * they reach the account only for as long as the token does.
 */
export const syncExclusions: Job<LinkKey> = {
  name: 'syncExclusions',
  queue: 'blocks',
  async run(deps, key) {
    const { db, clock, log } = deps;
    await paceBurst(deps, key);
    const link = await findLink(db, key);
    if (!link) return;

    const startedAt = clock.now();
    const results: PassResult[] = [];
    const retryTimes: Date[] = [];
    for (const loadDemand of DEMAND_LOADERS) {
      const demand = await loadDemand(deps, link);
      const pass = { deps, link, demand, states: new BlockStates(deps, link, demand.kind) };
      const result = await runPass(pass);
      if (result !== IN_LINE) results.push(result);
      if (result !== STUCK) retryTimes.push(...(await nextRetryTime(pass, startedAt)));
    }

    const failure = results.find((result) => result.failure)?.failure;
    if (failure) {
      log.warn({ err: failure, connectionId: key.connectionId }, 'an exclusion list could not be brought in line');
      await updateLink(db, link, { listFailures: link.listFailures + 1 });
    } else if (results.length > 0 && results.every(({ isChecked }) => isChecked)) {
      await updateLink(db, link, { auditDue: link.isLeaving, listFailures: 0 });
    }
    const pauses = results.flatMap((result) => result.pauses);
    if (link.isLeaving && pauses.length === 0) return finishLeaving(deps, link);

    const times = [...pauses.map((pause) => shift(clock.now(), pause)), ...retryTimes];
    if (times.length > 0) await requestLinkSync(deps, link, { runAt: new Date(Math.min(...times.map(Number))) });
  },
};

/** Has the list read, although no block asks for it. */
export function requestAudit(deps: Dependencies, link: LinkKey): Promise<void> {
  return deps.db.transaction(async (transaction) => {
    await updateLink(deps.db, link, { auditDue: true }, transaction);
    await requestLinkSync(deps, link, { transaction });
  });
}

/** The queue gives each ad account one writer, across all processes. */
export function requestLinkSync(deps: Dependencies, link: LinkKey, options: Timing = {}): Promise<void> {
  const key = `${link.connectionId}:${link.customerId}`;
  return enqueue(deps, syncExclusions, keyOf(link), { ...options, key, serial: `exclusions:${link.customerId}` });
}

export const requestDomainSync: PlatformAdapter['syncBlocks'] = async (deps, domainIds, transaction) => {
  const linked = await select<LinkKey & { domainId: string }>(
    deps.db,
    `select connection_id as "connectionId", customer_id as "customerId", domain_id as "domainId"
       from ${STAYING_LINKS} where domain_id = any($domainIds) order by domain_id`,
    { domainIds: [...new Set(domainIds)] },
    transaction,
  );
  for (const link of linked) await requestLinkSync(deps, link, { transaction });
  return linked.map(({ domainId }) => domainId);
};
