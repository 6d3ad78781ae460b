import type { WebhookEvent } from '@clickweir/contract';
import { chunk } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { v7 as orderedUuid } from 'uuid';
import { SECOND, shift } from '../../core/clock';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { chatToolOf } from './chat-tools';
import { wakeEndpoint } from './deliver';
import { COVERS_DOMAIN } from './endpoints';
import { deliveries, type Content, type EndpointRow } from './model';

/** How many items a message holds, and how long it waits for more. The wait also lets Google take a new block. */
const BATCHES: Record<WebhookEvent, { size: number; wait: number }> = {
  'block.added': { size: 250, wait: 5 * SECOND },
  'block.removed': { size: 250, wait: 5 * SECOND },
  'conversion.received': { size: 25, wait: 5 * SECOND },
  'alert.raised': { size: 1, wait: 0 },
  'lead.received': { size: 1, wait: 0 },
};

type News = Extract<Content, { type: WebhookEvent }> & { domainId: string };

async function queueFor(
  deps: Dependencies,
  { id: endpointId, host }: Pick<EndpointRow, 'id' | 'host'>,
  { domainId, type, items }: News,
  transaction: Transaction,
): Promise<void> {
  const { db, clock } = deps;
  const { size, wait } = BATCHES[type];
  // A chat tool shows no items, so one message tells it of any number.
  const capacity = wait > 0 && chatToolOf(host) ? Number.MAX_SAFE_INTEGER : size;

  const where = { endpointId, domainId, type, state: 'pending', gathering: true } as const;
  const latest = { attributes: ['id', 'count'], order: [['id', 'desc']] as [string, string][] };
  const open = wait > 0 ? await deliveries(db).findOne({ ...latest, where, lock: true, transaction }) : null;
  const joining = open ? items.slice(0, Math.max(0, capacity - open.count)) : [];
  if (open && joining.length > 0) {
    const kept = JSON.stringify(joining.slice(0, Math.max(0, size - open.count)));
    const sql = 'update webhook_deliveries set items = items || $kept::jsonb, count = count + $added where id = $id';
    await execute(db, sql, { id: open.id, kept, added: joining.length }, transaction);
  }

  const createdAt = clock.now();
  const messages = chunk<object>(items.slice(joining.length), capacity).map((some) => ({
    ...where,
    id: orderedUuid(),
    items: some.slice(0, size),
    count: some.length,
    nextAttemptAt: shift(createdAt, wait),
    createdAt,
  }));
  if (messages.length === 0) return;
  await deliveries(db).bulkCreate(messages, { returning: false, transaction });
  await wakeEndpoint(deps, endpointId, { transaction });
}

/** Queues the news for each endpoint that wants it, in the transaction that makes it true. */
export async function queueMessages(deps: Dependencies, news: News, transaction: Transaction): Promise<void> {
  if (news.items.length === 0) return;
  // The lock keeps an endpoint from being deleted before its message is written.
  const subscribed = await select<Pick<EndpointRow, 'id' | 'host'>>(
    deps.db,
    `select webhook_endpoints.id, host from webhook_endpoints join domains on ${COVERS_DOMAIN}
      where domains.id = $domainId and deleting_since is null and enabled and $type = any(events)
      order by 1 for key share of webhook_endpoints`,
    { domainId: news.domainId, type: news.type },
    transaction,
  );
  for (const endpoint of subscribed) await queueFor(deps, endpoint, news, transaction);
}
