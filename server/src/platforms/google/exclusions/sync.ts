import type { ConnectionStatus, SyncReason } from '@clickweir/contract';
import { difference, map } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { blocks } from '../../../blocks/model';
import { shift } from '../../../clock';
import { enqueue, type Job } from '../../../jobs/job';
import type { Parts } from '../../../parts';
import { markIfBroken } from '../access';
import { asGoogleFailure, type GoogleFailure } from '../failure';
import { findLink, keyOf, updateLink, type Link, type LinkKey } from '../links';
import { readUsage, requireAllowance } from '../quota';
import { BlockStates, RETRIES, retryPause } from './block-states';
import { isParked, loadDemand, type Demand, type DemandingBlock } from './demand';
import { finishLeaving } from './leaving';
import { paceBurst } from './pacing';
import { reconcile, type PassResult } from './reconcile';

/** Nothing can be done until a person has mended the connection. */
const STUCK: PassResult = { pauses: [] };
// A read, an eviction and a create.
const COST_OF_A_BLOCK = 3;

const waitingFor = (status: ConnectionStatus): SyncReason =>
  status === 'error' ? 'account_problem' : 'connection_expired';

const dueIn = ({ wanted }: Demand): DemandingBlock[] => wanted.filter((block) => block.isDue && !isParked(block));

async function handleFailure(parts: Parts, link: Link, demand: Demand, failure: GoogleFailure): Promise<PassResult> {
  const { meaning } = failure;
  const states = new BlockStates(parts, link);
  if (meaning.kind === 'quota') {
    await states.explainWait('quota');
    return { pauses: [meaning.wait] };
  }
  if (meaning.kind !== 'token_dead' && meaning.kind !== 'fault') {
    await states.countFailure('platform_error', map(dueIn(demand), 'value'));
    await states.explainWait('platform_error', demand.released);
    return { pauses: [retryPause(link.listFailures)], failure };
  }
  // The fault of an account that the connection has left says nothing of the one that it has now.
  if (!link.isLeaving) await markIfBroken(parts, link.connection, failure);
  await states.explainWait(waitingFor(meaning.kind === 'fault' ? 'error' : 'expired'));
  return STUCK;
}

async function runPass(parts: Parts, link: Link, demand: Demand): Promise<PassResult> {
  const { connection, customerId } = link;
  const states = new BlockStates(parts, link);
  const neverSent = difference(demand.released, demand.orphans);
  await states.finishRemoving(neverSent);
  if (demand.hasMore && neverSent.length > 0) await requestLinkSync(parts, link);
  if (connection.status !== 'connected' && !link.isLeaving) {
    await states.explainWait(waitingFor(connection.status));
    return STUCK;
  }

  const due = dueIn(demand);
  const needsUpkeep = (link.auditDue && !link.isLeaving) || demand.orphans.length > 0;
  const isInDoubt = !link.isLeaving && demand.records.some(({ sentAt }) => sentAt);
  if (!needsUpkeep && !isInDoubt && due.length === 0) return { pauses: [] };
  // Each new auto block sets off a read, so a list that keeps failing is held to their smaller share of the quota.
  const isRequested = due.some(({ source }) => source === 'manual') || (needsUpkeep && link.listFailures <= RETRIES);
  try {
    const usage = await readUsage(parts, { domainId: connection.domainId, customerId });
    requireAllowance(parts, usage, isRequested ? 'requested' : 'autoBlocks', COST_OF_A_BLOCK);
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

/** The queue gives each ad account one writer, across all processes. */
export function requestLinkSync(
  parts: Parts,
  link: LinkKey,
  options: { transaction?: Transaction; runAt?: Date } = {},
): Promise<void> {
  const key = `${link.connectionId}:${link.customerId}`;
  return enqueue(parts, syncExclusions, keyOf(link), { ...options, key, queue: `exclusions:${link.customerId}` });
}
