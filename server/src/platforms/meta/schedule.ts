import { META_AUDIENCE_DAYS } from '@clickweir/contract';
import { Op } from 'sequelize';
import { notify } from '../../accounts/notifications/notify';
import { DAY, shift } from '../../core/clock';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { scheduledJob } from '../../core/jobs/job';
import { findGrantOf } from '../../protection/connections/grants';
import type { ConnectionRow } from '../../protection/connections/model';
import { markBroken } from '../../protection/connections/status';
import { enqueueForAccount, type AccountJob } from './account-job';
import { sendMetaEvents } from './events';
import { syncMetaInsights } from './insights';
import { findLink } from './link';
import { exclusions, setups } from './model';
import { syncMetaProtection } from './protection';

const WARN_AHEAD = 7 * DAY;

function findLive(
  { db, clock }: Dependencies,
  condition: string,
): Promise<Pick<ConnectionRow, 'id' | 'externalAccountId'>[]> {
  return select(
    db,
    `select connections.id, external_account_id as "externalAccountId"
       from connections join meta_setups setup on connection_id = connections.id join grants on grants.id = grant_id
      where status in ('connected', 'error') and (${condition})`,
    { now: clock.now(), soon: shift(clock.now(), WARN_AHEAD) },
  );
}

async function enqueueWhere(deps: Dependencies, job: AccountJob, condition: string): Promise<void> {
  for (const connection of await findLive(deps, condition)) await enqueueForAccount(deps, job, connection);
}

/** Meta refreshes its figures every 15 minutes. */
export const scheduleMetaSync = scheduledJob('scheduleMetaSync', '*/15 * * * *', async (deps) => {
  await enqueueWhere(deps, syncMetaInsights, 'true');
  await enqueueWhere(deps, syncMetaProtection, `protection_state <> 'off'`);
  const left = shift(deps.clock.now(), -META_AUDIENCE_DAYS * DAY);
  await exclusions(deps.db).destroy({ where: { notedAt: { [Op.lt]: left } } });
});

export const scheduleMetaEvents = scheduledJob('scheduleMetaEvents', '*/5 * * * *', (deps) =>
  enqueueWhere(
    deps,
    sendMetaEvents,
    'exists (select from meta_exclusions e where e.connection_id = setup.connection_id and waiting)',
  ),
);

/** Meta has no refresh token, so the user is told a week before theirs ends, once, and again when it has. */
export const watchMetaTokens = scheduledJob('watchMetaTokens', '7 * * * *', async (deps) => {
  const { db, clock } = deps;
  const unwarned = 'token_expires_at <= $soon and warned_of_expiry is distinct from token_expires_at';
  for (const { id: connectionId } of await findLive(deps, `token_expires_at <= $now or ${unwarned}`)) {
    const link = await findLink(deps, { connectionId });
    const tokenExpiresAt = link?.inService && (await findGrantOf(deps, link.connection))?.tokenExpiresAt;
    if (!tokenExpiresAt) continue;
    const { domainId } = link.connection;
    const count = Math.ceil((Number(tokenExpiresAt) - clock.now().getTime()) / DAY);
    if (count <= 0) {
      await markBroken(deps, link.connection, 'expired');
      continue;
    }
    await db.transaction(async (transaction) => {
      await setups(db).update({ warnedOfExpiry: tokenExpiresAt }, { where: { connectionId }, transaction });
      const notice = { domainId, targetId: connectionId, count };
      await notify(deps, { ...notice, kind: 'connectionExpiring', platform: 'meta' }, transaction);
    });
  }
});
