import type { AdAccount, RouteQuery, RouteResponse } from '@clickweir/contract';
import { deburr, partition, sortBy } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { lockDomain } from '../../accounts/domains/model';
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

export function pageOfAccounts(
  accounts: AdAccount[],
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
    const isAnother = current.externalAccountId !== account.externalAccountId;
    if (isAnother) await deleteFigures(deps, current, transaction);
    const freshStart = isAnother && { allCampaigns: true, lastSyncAt: null, connectedAt: clock.now() };
    return updateAndActivate(deps, current, { ...columnsOfAccount(account), ...freshStart }, transaction);
  });
}
