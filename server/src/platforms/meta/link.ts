import { planIncludes } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { domains } from '../../accounts/domains/model';
import { users } from '../../accounts/users/model';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { findGrantOf } from '../../protection/connections/grants';
import { connections, type ConnectionRow } from '../../protection/connections/model';
import { markBroken } from '../../protection/connections/status';
import { metaClientOf, type Graph, type MetaClient, type UsageListener } from './client';
import { DEAD_TOKEN, GraphError, isFailure, REFUSALS } from './graph/errors';
import { setups, type SetupRow } from './model';

/** A Meta connection, with all that decides what may be done through it. */
export interface Link {
  connection: ConnectionRow;
  setup: SetupRow;
  hostname: string;
  /** False below the Enterprise plan, and while the domain is being deleted. */
  entitled: boolean;
  /** False then and during a disconnection, when Meta is called only to clean up. */
  inService: boolean;
}

export function clientOf(deps: Dependencies): MetaClient {
  const meta = metaClientOf(deps);
  if (!meta) throw new ApiError('platform_not_set_up');
  return meta;
}

/** Every job starts here, so a downgrade or a deletion stops work that was queued before it. */
export async function findLink(
  deps: Dependencies,
  where: { connectionId: string } | { domainId: string },
): Promise<Link | null> {
  const { db } = deps;
  const setup = metaClientOf(deps) && (await setups(db).findOne({ where, raw: true }));
  const connection = setup && (await connections(db).findByPk(setup.connectionId, { raw: true }));
  if (!setup || !connection) return null;
  const domain = await domains(db).findByPk(setup.domainId, { raw: true });
  const owner = domain && (await users(db).findByPk(domain.userId, { raw: true }));
  if (!domain || !owner) return null;
  const entitled = planIncludes(owner.plan, 'meta') && !domain.deletingSince;
  const inService = entitled && !connection.disconnectingSince;
  return { connection, setup, hostname: domain.hostname, entitled, inService };
}

export function hasLiveToken({ status }: ConnectionRow): boolean {
  return status === 'connected' || status === 'error';
}

/** Changes nothing when another ad account has been chosen since the link was read. */
export async function updateSetup(
  { db }: Dependencies,
  { setup }: Link,
  values: Partial<SetupRow>,
  transaction?: Transaction,
): Promise<void> {
  await setups(db).update(values, {
    where: { connectionId: setup.connectionId, accountId: setup.accountId },
    transaction,
  });
}

/** Calls under a stored token. One that is gone, or that no configured key opens, fails as an expired one does. */
export function graphOf(deps: Dependencies, tokenSealed: string, onUsage?: UsageListener): Graph {
  if (deps.secrets.canDecrypt(tokenSealed)) return clientOf(deps).graph(deps.secrets.decrypt(tokenSealed), onUsage);
  const cause = tokenSealed ? 'The token was encrypted with another SECRET_KEY.' : 'Its login is no longer connected.';
  return () => Promise.reject(new GraphError('expired', cause));
}

/** Calls under the person's token. When Meta says that it is dead, the connection is marked before the error is thrown. */
export function personGraph(deps: Dependencies, connection: ConnectionRow, onUsage?: UsageListener): Graph {
  return async (request) => {
    const graph = graphOf(deps, (await findGrantOf(deps, connection))?.tokenSealed ?? '', onUsage);
    try {
      return await graph(request);
    } catch (error) {
      if (isFailure(error, ...DEAD_TOKEN))
        await markBroken(deps, connection, error.kind === 'revoked' ? 'revoked' : 'expired');
      throw error;
    }
  };
}

/** Turns the failure of calls that a user is waiting for into the API's own refusal. */
export async function whileUserWaits<Result>(calls: Promise<Result>): Promise<Result> {
  try {
    return await calls;
  } catch (error) {
    if (!(error instanceof GraphError)) throw error;
    if (DEAD_TOKEN.includes(error.kind)) throw new ApiError('connection_expired');
    if (REFUSALS.includes(error.kind))
      throw new ApiError('platform_refused', { fault: 'account_unreachable', detail: error.words });
    throw new ApiError('platform_unavailable');
  }
}
