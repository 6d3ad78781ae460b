import type { WebhookDelivery, WebhookMessage } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { Op, type Sequelize, type WhereOptions } from 'sequelize';
import { v7 as orderedUuid } from 'uuid';
import { listOwnedDomains } from '../../accounts/domains/roles';
import { handle } from '../../accounts/handler';
import type { UserRow } from '../../accounts/users/model';
import { MINUTE } from '../../core/clock';
import { pageByCreation } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { RateLimit } from '../../core/http/rate-limit';
import { attempt, logOf } from './attempt';
import { bodyFor } from './chat-tools';
import { wakeEndpoint } from './deliver';
import { requireEndpoint, urlOf } from './endpoints';
import { writeMessage } from './message';
import { deliveries, endpoints, type DeliveryRow, type EndpointRow } from './model';

const sendsByHand = new RateLimit('webhook-by-hand', 100, 10 * MINUTE);

function present(row: DeliveryRow, { text }: WebhookMessage): WebhookDelivery {
  return {
    ...pick(row, 'id', 'type', 'domainId', 'state', 'attempts', 'status', 'failure', 'answer'),
    text,
    lastAttemptAt: row.lastAttemptAt?.toISOString() ?? null,
    nextAttemptAt: row.nextAttemptAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

interface Log {
  /** Leaves out the messages of a domain that is being deleted. */
  visible: WhereOptions<DeliveryRow>;
  messageOf(row: DeliveryRow): WebhookMessage;
}

async function openLog(db: Sequelize, { id, locale }: UserRow): Promise<Log> {
  const owned = new Map((await listOwnedDomains(db, id)).map((domain) => [domain.id, domain]));
  return {
    visible: { [Op.or]: [{ domainId: null }, { domainId: [...owned.keys()] }] },
    messageOf: (row) => writeMessage(row, owned.get(row.domainId ?? ''), locale),
  };
}

async function requireDelivery(
  db: Sequelize,
  user: UserRow,
  id: string,
): Promise<{ delivery: DeliveryRow; endpoint: EndpointRow; message: WebhookMessage }> {
  const log = await openLog(db, user);
  const delivery = await deliveries(db).findOne({ where: { ...log.visible, id }, raw: true });
  if (!delivery) throw new ApiError('not_found');
  const endpoint = await requireEndpoint(db, user.id, delivery.endpointId);
  return { delivery, endpoint, message: log.messageOf(delivery) };
}

export const deliveryHandlers = [
  handle('listWebhookDeliveries', async ({ db }, { user, params, query }) => {
    const { id: endpointId } = await requireEndpoint(db, user.id, params.id);
    const log = await openLog(db, user);
    const page = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
      deliveries(db).findAll({ where: { endpointId, [Op.and]: [after, log.visible] }, ...slice, raw: true }),
    );
    return { ...page, items: page.items.map((row) => present(row, log.messageOf(row))) };
  }),

  handle('getWebhookDelivery', async (deps, { user, params }) => {
    const { delivery, endpoint, message } = await requireDelivery(deps.db, user, params.id);
    const url = new URL(urlOf(deps, endpoint) ?? `https://${endpoint.host}`);
    return { ...present(delivery, message), body: bodyFor(url, message) };
  }),

  handle('testWebhookEndpoint', async (deps, { user, params }) => {
    const { db, clock } = deps;
    const endpoint = await requireEndpoint(db, user.id, params.id);
    await sendsByHand.spend(deps, user.id);
    const test = deliveries(db).build({
      id: orderedUuid(),
      endpointId: endpoint.id,
      domainId: null,
      type: 'webhook.test',
      items: [],
      count: 0,
      gathering: false,
      state: 'pending',
      attempts: 1,
      createdAt: clock.now(),
    });
    const message = writeMessage(test, undefined, user.locale);
    test.set(logOf(await attempt(deps, endpoint, test.id, message), clock.now()));
    // The endpoint can have been deleted during the wait.
    await requireEndpoint(db, user.id, params.id);
    const { id, urlSealed } = endpoint;
    if (test.state === 'delivered') await endpoints(db).update({ failingSince: null }, { where: { id, urlSealed } });
    return present(await test.save(), message);
  }),

  handle('resendWebhookDelivery', async (deps, { user, params }) => {
    const { db, clock } = deps;
    const { delivery, endpoint, message } = await requireDelivery(db, user, params.id);
    if (!endpoint.enabled) throw new ApiError('webhook_off', { detail: 'Switch the endpoint on first.' });
    await sendsByHand.spend(deps, user.id);
    const due = { state: 'pending', nextAttemptAt: clock.now() } as const;
    await db.transaction(async (transaction) => {
      await deliveries(db).update(due, { where: { id: delivery.id }, transaction });
      await wakeEndpoint(deps, endpoint.id, { transaction });
    });
    return present({ ...delivery, ...due }, message);
  }),
];
