import type { ConnectionFault } from '@clickweir/contract';
import type { Static, TSchema } from 'typebox';
import { DAY, HOUR } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { findGrantOf } from '../../protection/connections/grants';
import { findOnSameGrant, type ConnectionRow } from '../../protection/connections/model';
import { markBroken } from '../../protection/connections/status';
import { googleClientOf, type AccountPath, type GoogleClient, type Query } from './client';
import { asGoogleFailure, GoogleFailure } from './failure';
import type { Operation, Outcome } from './mutate-outcomes';
import { pause, spend, type Purpose } from './quota';

/** One ad account, reached with one connection's token. Every call is booked against the quota first. */
export interface AccountAccess extends AccountPath {
  search<Row extends TSchema>(query: Query<Row>): Promise<Static<Row>[]>;
  mutate(operations: Operation[]): Promise<Outcome[]>;
  validate(operation: Operation): Promise<void>;
}

export function clientOf(deps: Dependencies): GoogleClient {
  const google = googleClientOf(deps);
  if (!google) throw new GoogleFailure('GOOGLE_CLIENT_ID is not set', { kind: 'fault', fault: 'server_not_approved' });
  return google;
}

export async function refreshTokenOf(deps: Dependencies, connection: ConnectionRow): Promise<string> {
  const grant = await findGrantOf(deps, connection);
  if (!grant) throw new GoogleFailure('The consent has ended for this domain', { kind: 'token_dead' });
  if (deps.secrets.canDecrypt(grant.tokenSealed)) return deps.secrets.decrypt(grant.tokenSealed);
  throw new GoogleFailure('The token was encrypted with another SECRET_KEY', { kind: 'token_dead' });
}

async function obeyThrottle(deps: Dependencies, { meaning }: GoogleFailure, customerId?: string): Promise<void> {
  if (meaning.kind !== 'quota') return;
  if (meaning.pauses === 'project') await pause(deps, meaning.wait);
  else if (meaning.pauses && customerId) await pause(deps, meaning.wait, customerId);
}

type Send<Result> = (client: GoogleClient, refreshToken: string) => Promise<Result>;

interface Booking {
  purpose: Purpose;
  customerId?: string;
  operations?: number;
}

export async function callGoogle<Result>(
  deps: Dependencies,
  connection: ConnectionRow,
  { purpose, customerId, operations = 1 }: Booking,
  call: Send<Result>,
): Promise<Result> {
  const [client, refreshToken] = [clientOf(deps), await refreshTokenOf(deps, connection)];
  await spend(deps, { domainId: connection.domainId, customerId }, purpose, operations);
  return call(client, refreshToken).catch(async (error: unknown) => {
    await obeyThrottle(deps, asGoogleFailure(error), customerId);
    throw error;
  });
}

export function accessAccount(
  deps: Dependencies,
  connection: ConnectionRow,
  path: AccountPath,
  purpose: Purpose,
): AccountAccess {
  const { customerId, managerId } = path;
  const call = <Result>(operations: number, send: Send<Result>): Promise<Result> =>
    callGoogle(deps, connection, { purpose, customerId, operations }, send);
  return {
    customerId,
    managerId,
    search: (query) => call(1, (client, token) => client.search(token, path, query)),
    validate: (operation) => call(1, (client, token) => client.validateExclusion(token, path, operation)),
    async mutate(operations) {
      if (operations.length === 0) return [];
      const outcomes = await call(operations.length, (client, token) =>
        client.mutateExclusions(token, path, operations),
      );
      const throttled = outcomes.find((outcome) => typeof outcome !== 'string' && outcome.meaning.kind === 'quota');
      if (throttled) await obeyThrottle(deps, asGoogleFailure(throttled), customerId);
      return outcomes;
    },
  };
}

// Google ends a token this long after the consent while the consent screen is in Testing.
const TOKEN_LIFE_IN_TESTING = 7 * DAY;

async function causeOfDeadToken(deps: Dependencies, connection: ConnectionRow): Promise<ConnectionFault | null> {
  const { db, clock, secrets } = deps;
  const grant = await findGrantOf(deps, connection);
  if (!grant) return null;
  if (!secrets.canDecrypt(grant.tokenSealed)) return 'key_changed';
  const endInTesting = grant.grantedAt.getTime() + TOKEN_LIFE_IN_TESTING;
  const sharing = [connection, ...(await findOnSameGrant(db, connection))];
  // The last access token works for another hour.
  const workedLater = sharing.some(({ lastSyncAt }) => Number(lastSyncAt) > endInTesting + 2 * HOUR);
  return clock.now().getTime() >= endInTesting - HOUR && !workedLater ? 'consent_in_testing' : null;
}

/** Marks the connection when the failure is one that only a person can put right, and says whether it was. */
export async function markIfBroken(
  deps: Dependencies,
  connection: ConnectionRow,
  failure: GoogleFailure,
): Promise<boolean> {
  const { meaning } = failure;
  if (meaning.kind !== 'token_dead' && meaning.kind !== 'fault') return false;
  deps.log.warn({ err: failure, connectionId: connection.id }, 'a Google Ads connection needs attention');
  if (meaning.kind === 'fault') await markBroken(deps, connection, 'error', meaning.fault);
  else await markBroken(deps, connection, 'expired', await causeOfDeadToken(deps, connection));
  return true;
}
