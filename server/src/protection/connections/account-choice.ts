import type { AdAccount, OfferedAccount, RouteQuery, RouteResponse } from '@clickweir/contract';
import { deburr, groupBy, keyBy, partition, sortBy } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { recordActivity } from '../../accounts/activity/record';
import { lockDomain } from '../../accounts/domains/model';
import { listDomainsOf } from '../../accounts/domains/roles';
import type { Actor } from '../../accounts/users/actor';
import type { Dependencies } from '../../core/dependencies';
import { pageOfList } from '../../core/http/paging';
import { ApiError, invalidField } from '../../core/http/problem';
import { adaptersOf } from './adapters';
import { accountChanged } from './events';
import { deleteFigures } from './figures';
import { connections, lockConnection, type ConnectionRow } from './model';
import { isChoosable, type ReachedAccount } from './platform';

const MAX_UNAVAILABLE_LISTED = 50;

// Google writes ids as 123-456-7890.
const normalize = (text: string): string => deburr(text).toLowerCase().replaceAll('-', '').trim();

/** Marks the accounts that other domains have, and names only the domains that the actor can open. */
export async function markLinked(
  { db }: Dependencies,
  actor: Actor,
  { id, platform }: ConnectionRow,
  accounts: AdAccount[],
): Promise<OfferedAccount[]> {
  const externalAccountId = accounts.map((account) => account.externalAccountId);
  const where = { id: { [Op.ne]: id }, platform, externalAccountId, disconnectingSince: null };
  const [others, visible] = await Promise.all([
    connections(db).findAll({ where, raw: true }),
    listDomainsOf(db, actor),
  ]);
  const [connectionsOf, domainOf] = [groupBy(others, 'externalAccountId'), keyBy(visible, 'id')];
  return accounts.map((account) => {
    const linked = connectionsOf[account.externalAccountId] ?? [];
    const linkedDomains = linked.flatMap(({ domainId }) => domainOf[domainId]?.hostname ?? []).sort();
    return { ...account, linked: linked.length > 0, linkedDomains };
  });
}

export function pageOfAccounts(
  accounts: OfferedAccount[],
  { q = '', cursor, limit }: RouteQuery<'listAdAccounts'>,
): RouteResponse<'listAdAccounts'> {
  const found = accounts.filter(({ name, externalAccountId, managerName }) =>
    [name, externalAccountId, managerName ?? ''].some((text) => normalize(text).includes(normalize(q))),
  );
  const [usable, unavailable] = partition(
    sortBy(found, ({ name }) => normalize(name), 'externalAccountId'),
    ({ state }) => isChoosable(state),
  );
  return { ...pageOfList(usable, { cursor, limit }), unavailable: unavailable.slice(0, MAX_UNAVAILABLE_LISTED) };
}

export function columnsOfAccount({
  fault,
  managerId = null,
  warnings = [],
  ...facts
}: ReachedAccount): Partial<ConnectionRow> {
  return { ...facts, managerId, warnings, status: fault ? 'error' : 'connected', fault: fault ?? null };
}

/** Saves the changes and sets the platform's work going. The caller holds the domain's lock. */
export async function updateAndActivate(
  deps: Dependencies,
  connection: ConnectionRow,
  changes: Partial<ConnectionRow>,
  transaction: Transaction,
): Promise<ConnectionRow> {
  const changed = { ...connection, ...changes };
  await connections(deps.db).update(changes, { where: { id: connection.id }, transaction });
  await accountChanged.publish(deps, connection, transaction);
  const adapter = adaptersOf(deps)[connection.platform];
  await adapter.requestFigures(deps, changed, transaction);
  await adapter.activate(deps, changed, transaction);
  return changed;
}

export async function chooseAccount(
  deps: Dependencies,
  actor: Actor,
  connection: ConnectionRow,
  typedId: string,
): Promise<ConnectionRow> {
  const { db, clock } = deps;
  const adapter = adaptersOf(deps)[connection.platform];
  const account = await adapter.inspectAccount(deps, connection, typedId);
  if (typeof account === 'string') throw invalidField('externalAccountId', account);
  if (connection.externalAccountId && connection.externalAccountId !== account.externalAccountId) {
    await adapter.leaveAccount?.(deps, connection);
  }

  return db.transaction(async (transaction) => {
    const domain = await lockDomain(db, connection.domainId, transaction);
    const current = domain && (await lockConnection(db, connection.id, transaction));
    if (!current || current.disconnectingSince) throw new ApiError('not_found');
    // The account was checked with a token that the connection may have lost since.
    if (current.grantId !== connection.grantId) throw new ApiError('connection_expired');
    const isAnother = current.externalAccountId !== account.externalAccountId;
    if (isAnother) {
      await deleteFigures(deps, current, transaction);
      const change = { domainId: domain.id, action: 'connection.accountChosen', target: account.accountName } as const;
      await recordActivity(deps, actor, change, transaction);
    }
    const freshStart = isAnother && { allCampaigns: true, lastSyncAt: null, connectedAt: clock.now() };
    return updateAndActivate(deps, current, { ...columnsOfAccount(account), ...freshStart }, transaction);
  });
}
