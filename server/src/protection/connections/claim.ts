import { Op } from 'sequelize';
import { lockDomain } from '../../accounts/domains/model';
import { requireRole } from '../../accounts/domains/roles';
import { personActor } from '../../accounts/users/actor';
import type { UserRow } from '../../accounts/users/model';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { hashToken } from '../../core/secrets';
import { columnsOfAccount, updateAndActivate } from './account-choice';
import { adapterFor } from './adapters';
import { consents } from './consent';
import { connections, type ConnectionRow } from './model';
import type { Grant, PlatformAdapter } from './platform';

type Renewal = Omit<Grant, 'token'> &
  Pick<ConnectionRow, 'tokenSealed' | 'grantedAt' | 'status' | 'fault' | 'disconnectingSince'>;

function columnsOfGrant({ secrets, clock }: Dependencies, grantSealed: string): Renewal {
  const { token, tokenExpiresAt, ...grant } = JSON.parse(secrets.decrypt(grantSealed)) as Grant;
  return {
    ...grant,
    tokenSealed: secrets.encrypt(token),
    tokenExpiresAt: tokenExpiresAt && new Date(tokenExpiresAt),
    grantedAt: clock.now(),
    status: 'connected',
    fault: null,
    disconnectingSince: null,
  };
}

/** A reconnection may come from another person, who need not reach the account that was chosen before. */
async function recheckAccount(
  deps: Dependencies,
  adapter: PlatformAdapter,
  renewed: ConnectionRow,
): Promise<Partial<ConnectionRow>> {
  if (!renewed.externalAccountId) return {};
  try {
    const account = await adapter.inspectAccount(deps, renewed, renewed.externalAccountId);
    return typeof account === 'string' ? { status: 'error', fault: account } : columnsOfAccount(account);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // If the platform is down, the first later call with this token finds any fault.
    const { fault } = error.problem;
    return fault ? { status: 'error', fault } : {};
  }
}

/** Makes the connection, or gives the existing one a new token and keeps all else. */
export async function redeemClaim(deps: Dependencies, user: UserRow, claim: string): Promise<ConnectionRow> {
  const { db, clock } = deps;
  const consent = await consents(db).findOne({
    where: { claimHash: hashToken(claim), expiresAt: { [Op.gt]: clock.now() } },
  });
  if (!consent?.grantSealed || !deps.secrets.canDecrypt(consent.grantSealed)) throw new ApiError('not_found');
  const { domainId, platform } = consent;
  const adapter = adapterFor(deps, await requireRole(db, personActor(user), domainId, 'manager'), platform);

  const where = { domainId, platform };
  const renewal = columnsOfGrant(deps, consent.grantSealed);
  const before = await connections(db).findOne({ where, raw: true });
  const accountChanges = before && (await recheckAccount(deps, adapter, { ...before, ...renewal }));

  return db.transaction(async (transaction) => {
    const domain = await lockDomain(db, domainId, transaction);
    const isFirstUse = domain && (await consents(db).destroy({ where: { id: consent.id }, transaction }));
    if (!isFirstUse) throw new ApiError('not_found');
    const current =
      (await connections(db).findOne({ where, raw: true, transaction })) ??
      (await connections(db).create({ ...where, ...renewal, connectedAt: clock.now() }, { transaction })).get();
    const isSameAccount = current.externalAccountId === before?.externalAccountId;
    return updateAndActivate(deps, current, { ...renewal, ...(isSameAccount && accountChanges) }, transaction);
  });
}
