import { clamp, keyBy, map } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { NIL } from 'uuid';
import { domains, withDomainLock } from '../../accounts/domains/model';
import { notify } from '../../accounts/notifications/notify';
import { users } from '../../accounts/users/model';
import { DAY, HOUR, MINUTE, SECOND, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job, type Timing } from '../../core/jobs/job';
import { blocks } from '../../protection/blocks/model';
import { attempt, logOf } from './attempt';
import { isAccepted, type Outcome } from './client';
import { giveUpWaiting, switchOff } from './endpoints';
import { writeMessage } from './message';
import { contentOf, deliveries, endpoints, type DeliveryRow, type EndpointRow } from './model';

/** Before each further attempt. They add up to a little over `LONG_FAILURE`. */
const PAUSES = [5 * SECOND, 30 * SECOND, 5 * MINUTE, 30 * MINUTE, ...[2, 5, 10, 14, 20, 24].map((n) => n * HOUR)];
const LONG_FAILURE = 3 * DAY;
/** With fewer, days without a success may only mean that nothing was sent. */
const ATTEMPTS_BEFORE_SWITCHING_OFF = 6;
const GONE = 410;
const TURN = 2 * SECOND;

function retryTime(now: Date, earlierAttempts: number, { retryAfter = '0' }: Outcome): Date | null {
  const pause = PAUSES[earlierAttempts];
  const asked = /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND : Date.parse(retryAfter) - now.getTime();
  return pause === undefined ? null : shift(now, clamp(asked || 0, pause, DAY));
}

/** Blocks are sent with the state that they have reached by now. */
async function finalItems({ db }: Dependencies, delivery: DeliveryRow, transaction: Transaction): Promise<object[]> {
  const { type, items } = contentOf(delivery);
  if (type !== 'block.added' && type !== 'block.removed') return items;
  const where = { domainId: delivery.domainId ?? NIL, value: map(items, 'value') };
  const stored = keyBy(
    await blocks(db).findAll({ attributes: ['value', 'syncState'], where, raw: true, transaction }),
    'value',
  );
  return items.map((item) => {
    const syncState = stored[item.value]?.syncState ?? null;
    return { ...item, syncState, active: syncState !== null && syncState !== 'removing' };
  });
}

/** Ends the gathering, so that every attempt sends the same items. Gives nothing if they were erased meanwhile. */
async function close(deps: Dependencies, due: DeliveryRow): Promise<DeliveryRow | undefined> {
  if (!due.gathering) return due;
  return deps.db.transaction(async (transaction) => {
    const delivery = await deliveries(deps.db).findByPk(due.id, { lock: true, transaction });
    const items = delivery && (await finalItems(deps, delivery, transaction));
    return items ? (await delivery.update({ items, gathering: false }, { transaction })).get() : undefined;
  });
}

function reasonToSwitchOff(
  { failingSince }: EndpointRow,
  attempts: number,
  outcome: Outcome,
  now: Date,
): EndpointRow['disabledReason'] {
  if (outcome.status === GONE) return 'gone';
  const isLong = failingSince !== null && shift(failingSince, LONG_FAILURE) <= now;
  return isLong && attempts >= ATTEMPTS_BEFORE_SWITCHING_OFF && !isAccepted(outcome) ? 'failing' : null;
}

async function deliver(deps: Dependencies, endpoint: EndpointRow, due: DeliveryRow): Promise<void> {
  const { db, clock } = deps;
  const { id, userId, urlSealed, host } = endpoint;
  const stillOwned = { id: due.domainId ?? NIL, userId, deletingSince: null };
  const domain = (await domains(db).findOne({ where: stillOwned, raw: true })) ?? undefined;
  const owner = await users(db).findByPk(userId);
  if (!owner || (due.domainId && !domain)) return void (await deliveries(db).destroy({ where: { id: due.id } }));
  const delivery = await close(deps, due);
  if (!delivery) return;

  const outcome = await attempt(deps, endpoint, delivery.id, writeMessage(delivery, domain, owner.locale));
  const [now, attempts] = [clock.now(), delivery.attempts + 1];
  const log = logOf(outcome, now, retryTime(now, delivery.attempts, outcome));
  await deliveries(db).update({ ...log, attempts }, { where: { id: delivery.id } });

  // What an address answered says nothing of one that has replaced it meanwhile.
  const failingSince = isAccepted(outcome) ? null : (endpoint.failingSince ?? now);
  const [isCurrent] = await endpoints(db).update({ failingSince }, { where: { id, urlSealed, enabled: true } });
  const reason = isCurrent && reasonToSwitchOff(endpoint, attempts, outcome, now);
  if (!reason || !domain) return;
  await withDomainLock(db, domain.id, async (transaction) => {
    await switchOff(db, id, reason, transaction);
    const kind = reason === 'gone' ? 'webhookGone' : 'webhookFailing';
    await notify(deps, { domainId: domain.id, kind, targetId: id, value: host }, transaction);
  });
}

/** Sends an endpoint's due messages for a turn. An endpoint has one run at a time, so a slow one holds a single worker. */
export const deliverWebhook: Job<{ endpointId: string }> = {
  name: 'deliverWebhook',
  queue: 'webhooks',
  async run(deps, { endpointId }) {
    const { db, clock } = deps;
    const turnEnds = performance.now() + TURN;
    let endpoint: EndpointRow | null;
    do {
      endpoint = await endpoints(db).findByPk(endpointId, { raw: true });
      if (!endpoint) return;
      // A message can have been queued, or been on its way, while the endpoint was switched off.
      if (!endpoint.enabled) return giveUpWaiting(db, endpointId);

      const where = { endpointId, nextAttemptAt: { [Op.ne]: null } };
      const next = await deliveries(db).findOne({ where, order: ['nextAttemptAt', 'id'], raw: true });
      if (!next?.nextAttemptAt) return;
      if (next.nextAttemptAt > clock.now()) return wakeEndpoint(deps, endpointId, { runAt: next.nextAttemptAt });
      await deliver(deps, endpoint, next);
      // A receiver that is failing gets one message a turn.
    } while (!endpoint.failingSince && performance.now() < turnEnds);
    await wakeEndpoint(deps, endpointId);
  },
};

export function wakeEndpoint(deps: Dependencies, endpointId: string, timing?: Timing): Promise<void> {
  // Merging with a waiting run locks it, which would make one domain's transaction wait for another's.
  const key = timing?.transaction ? undefined : endpointId;
  return enqueue(deps, deliverWebhook, { endpointId }, { ...timing, key, serial: `webhook:${endpointId}` });
}
