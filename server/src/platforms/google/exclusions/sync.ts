import type { ConnectionStatus, SyncReason } from '@clickweir/contract';
import { map } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { shift } from '../../../core/clock';
import type { Parts } from '../../../core/dependencies';
import { enqueue, type Job } from '../../../core/jobs/job';
import { blocks } from '../../../protection/blocks/model';
import { requestSync } from '../../../protection/blocks/request-sync';
import { markIfBroken } from '../access';
import { asGoogleFailure, type GoogleFailure } from '../failure';
import { domainsOnAccount, findLink, keyOf, updateLink, type Link, type LinkKey } from '../links';
import { COST_OF_A_BLOCK, readUsage, requireAllowance, type Purpose } from '../quota';
import { allotSlots, type Want } from './allot';
import { BlockStates, RETRIES, retryPause } from './block-states';
import { originOf, storedClaims } from './claims';
import { blocksWith, isToBeSent, loadDemand, type Demand } from './demand';
import { finishLeaving } from './leaving';
import { recordListFull } from './obstacles';
import { paceBurst } from './pacing';
import { reconcile, settleUnlisted, type PassResult } from './reconcile';

/** Nothing can be done until a person has mended the connection. */
const STUCK: PassResult = { pauses: [] };

const waitingFor = (status: ConnectionStatus): SyncReason =>
  status === 'error' ? 'account_problem' : 'connection_expired';

async function handleFailure(parts: Parts, link: Link, demand: Demand, failure: GoogleFailure): Promise<PassResult> {
  const { meaning } = failure;
  const states = new BlockStates(parts, link);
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
  if (!link.isLeaving) await markIfBroken(parts, link.connection, failure);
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
async function settleWithoutGoogle(parts: Parts, link: Link, demand: Demand): Promise<void> {
  const { wanted, released, orphans, hasMore } = demand;
  const states = new BlockStates(parts, link);
  await settleUnlisted(states, demand, orphans);
  const freed = wanted.filter(({ syncReason, entries }) => syncReason === 'allowlisted' && entries.length > 0);
  await states.resumeAllowlisted(map(freed, 'value'));
  if (hasMore && blocksWith(released, orphans).length < released.length) await requestLinkSync(parts, link);
}

async function runPass(parts: Parts, link: Link, demand: Demand): Promise<PassResult> {
  const { connection, customerId } = link;
  await settleWithoutGoogle(parts, link, demand);
  if (connection.status !== 'connected' && !link.isLeaving) {
    await new BlockStates(parts, link).explainWait(waitingFor(connection.status));
    // Another domain's token can still remove what this one has unblocked or allowed.
    if (demand.orphans.length > 0) await requestSync(parts, (await domainsOnAccount(parts.db, customerId)).workingIds);
    return STUCK;
  }

  const { admitted, hasRoom } = allotSlots(storedClaims(link, demand));
  const origins = [...map(admitted, 'origin'), ...demand.wanted.filter(isToBeSent).map((block) => originOf([block]))];
  const needsUpkeep = (link.auditDue && !link.isLeaving) || demand.orphans.length > 0;
  const isInDoubt = !link.isLeaving && demand.records.some(({ sentAt }) => sentAt);
  if (!needsUpkeep && !isInDoubt && origins.length === 0) {
    await recordListFull(parts, customerId, !hasRoom);
    return { pauses: [] };
  }
  try {
    const usage = await readUsage(parts, { domainId: connection.domainId, customerId });
    requireAllowance(parts, usage, purposeOf(link, origins, needsUpkeep), COST_OF_A_BLOCK);
    // Until the pass has ended well, the list is not known to be right.
    await updateLink(parts.db, link, { auditDue: true });
    const result = await reconcile(parts, link, demand, usage);
    if (!result.failure) await updateLink(parts.db, link, { auditDue: link.isLeaving, listFailures: 0 });
    return result;
  } catch (error) {
    return handleFailure(parts, link, demand, asGoogleFailure(error));
  }
}

async function nextRetryTime({ db }: Parts, { connection }: Link, after: Date): Promise<Date[]> {
  const where = { domainId: connection.domainId, syncState: 'failed', nextAttemptAt: { [Op.gt]: after } };
  const time: Date | null = await blocks(db).min('nextAttemptAt', { where });
  return time ? [time] : [];
}

/**
 * Brings an account's list in line with one domain's blocks, using that domain's own token: its blocks reach the
 * account only for as long as the token does.
 */
export const syncExclusions: Job<LinkKey> = {
  name: 'syncExclusions',
  lane: 'blocks',
  async run(parts, key) {
    const { db, clock, log } = parts;
    await paceBurst(parts, key);
    const link = await findLink(db, key);
    if (!link) return;

    const startedAt = clock.now();
    const result = await runPass(parts, link, await loadDemand(parts, link));
    if (result.failure) {
      log.warn(
        { err: result.failure, connectionId: key.connectionId },
        'an exclusion list could not be brought in line',
      );
      await updateLink(db, link, { listFailures: link.listFailures + 1 });
    }
    if (link.isLeaving && result.pauses.length === 0) return finishLeaving(parts, link);
    if (result === STUCK) return;

    const times = [
      ...result.pauses.map((pause) => shift(clock.now(), pause)),
      ...(await nextRetryTime(parts, link, startedAt)),
    ];
    if (times.length > 0) await requestLinkSync(parts, link, { runAt: new Date(Math.min(...times.map(Number))) });
  },
};

/** Has the list read, although no block asks for it. */
export function requestAudit(parts: Parts, link: LinkKey): Promise<void> {
  return parts.db.transaction(async (transaction) => {
    await updateLink(parts.db, link, { auditDue: true }, transaction);
    await requestLinkSync(parts, link, { transaction });
  });
}

/** The queue gives each ad account one writer, across all processes. */
export function requestLinkSync(
  parts: Parts,
  link: LinkKey,
  options: { transaction?: Transaction; runAt?: Date } = {},
): Promise<void> {
  const key = `${link.connectionId}:${link.customerId}`;
  return enqueue(parts, syncExclusions, keyOf(link), { ...options, key, queue: `exclusions:${link.customerId}` });
}
