import type { WebhookEndpoint } from '@clickweir/contract';
import { intersection, map, pick } from 'lodash-es';
import { Op, Transaction, type Sequelize } from 'sequelize';
import { domains, type DomainRow } from '../../accounts/domains/model';
import { withAccountLock } from '../../accounts/users/model';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { chatToolOf } from './chat-tools';
import { deliveries, endpoints, type EndpointRow } from './model';

/** SQL: the endpoint is for the domain. */
export const COVERS_DOMAIN =
  'webhook_endpoints.user_id = domains.user_id and (domain_ids is null or domains.id = any(domain_ids))';

/** Must follow each change to a user's endpoints or domains. The collector reads the mark with the domain's lock. */
export async function markDomains(db: Sequelize, userId: string, transaction: Transaction): Promise<void> {
  const isCovered = `exists (select from webhook_endpoints where ${COVERS_DOMAIN})`;
  const sql = `update domains set has_webhooks = ${isCovered} where user_id = $userId and has_webhooks <> ${isCovered}`;
  await execute(db, sql, { userId }, transaction);
}

/** Changes a user's endpoints while no domain of theirs is being added or is queueing a message. */
export function changeEndpoints<Result>(
  db: Sequelize,
  userId: string,
  change: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return withAccountLock(db, userId, async (transaction) => {
    const lock = Transaction.LOCK.NO_KEY_UPDATE;
    await domains(db).findAll({ attributes: ['id'], where: { userId }, order: ['id'], lock, transaction });
    const result = await change(transaction);
    await markDomains(db, userId, transaction);
    return result;
  });
}

/** Another user's endpoint looks like one that does not exist. */
export async function requireEndpoint(
  db: Sequelize,
  userId: string,
  id: string,
  transaction?: Transaction,
): Promise<EndpointRow> {
  const endpoint = await endpoints(db).findOne({ where: { id, userId }, raw: true, transaction });
  if (!endpoint) throw new ApiError('not_found');
  return endpoint;
}

/** Retries go on for days, and must not bring a receiver the domains or events that it has lost meanwhile. */
export async function dropUnsubscribed(
  db: Sequelize,
  { id: endpointId, events, domainIds }: EndpointRow,
  transaction: Transaction,
): Promise<void> {
  const ofOtherEvents = { type: { [Op.notIn]: [...events, 'webhook.test'] } };
  const ofOtherDomains = domainIds?.length ? [{ domainId: { [Op.notIn]: domainIds } }] : [];
  const where = { endpointId, state: 'pending', [Op.or]: [ofOtherEvents, ...ofOtherDomains] };
  await deliveries(db).destroy({ where, transaction });
}

export async function giveUpWaiting(db: Sequelize, endpointId: string, transaction?: Transaction): Promise<void> {
  const where = { endpointId, state: 'pending' };
  await deliveries(db).update({ state: 'failed', nextAttemptAt: null }, { where, transaction });
}

export async function switchOff(
  db: Sequelize,
  id: string,
  disabledReason: EndpointRow['disabledReason'],
  transaction: Transaction,
): Promise<void> {
  await endpoints(db).update({ enabled: false, disabledReason, failingSince: null }, { where: { id }, transaction });
  await giveUpWaiting(db, id, transaction);
}

export function urlOf({ secrets }: Dependencies, { urlSealed }: EndpointRow): string | null {
  return secrets.canDecrypt(urlSealed) ? secrets.decrypt(urlSealed) : null;
}

/** Chosen domains that are no longer among the owned ones are left out. */
export function presentEndpoint(deps: Dependencies, row: EndpointRow, owned: DomainRow[]): WebhookEndpoint {
  return {
    ...pick(row, 'id', 'host', 'events', 'enabled', 'disabledReason'),
    url: urlOf(deps, row),
    chatTool: chatToolOf(row.host),
    domainIds: row.domainIds && intersection(row.domainIds, map(owned, 'id')),
    failingSince: row.failingSince?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
