import { META_AUDIENCE_DAYS } from '@clickweir/contract';
import { notify } from '../../accounts/notifications/notify';
import { DAY, shift } from '../../core/clock';
import { execute, select } from '../../core/db/sql';
import type { Parts } from '../../core/dependencies';
import type { Job } from '../../core/jobs/job';
import type { ConnectionRow } from '../../protection/connections/model';
import { markBroken } from '../../protection/connections/status';
import { enqueueForAccount, type AccountJob } from './account-job';
import { sendMetaEvents } from './events';
import { syncMetaInsights } from './insights';
import { findLink } from './link';
import { setups } from './model';
import { syncMetaProtection } from './protection';

const WARN_AHEAD = 7 * DAY;

function findLive({ db, clock }: Parts, condition: string): Promise<Pick<ConnectionRow, 'id' | 'externalAccountId'>[]> {
  return select(
    db,
    `select id, external_account_id as "externalAccountId" from connections join meta_setups setup on connection_id = id
      where status in ('connected', 'error') and (${condition})`,
    { now: clock.now(), soon: shift(clock.now(), WARN_AHEAD) },
  );
}

async function enqueueWhere(parts: Parts, job: AccountJob, condition: string): Promise<void> {
  for (const connection of await findLive(parts, condition)) await enqueueForAccount(parts, job, connection);
}

/** Meta refreshes its figures every 15 minutes. */
export const scheduleMetaSync: Job = {
  name: 'scheduleMetaSync',
  lane: 'bulk',
  cron: '*/15 * * * *',
  async run(parts) {
    await enqueueWhere(parts, syncMetaInsights, 'true');
    await enqueueWhere(parts, syncMetaProtection, `protection_state <> 'off'`);
    const left = shift(parts.clock.now(), -META_AUDIENCE_DAYS * DAY);
    await execute(parts.db, 'delete from meta_exclusions where noted_at < $left', { left });
  },
};

export const scheduleMetaEvents: Job = {
  name: 'scheduleMetaEvents',
  lane: 'bulk',
  cron: '*/5 * * * *',
  run: (parts) =>
    enqueueWhere(
      parts,
      sendMetaEvents,
      'exists (select from meta_exclusions e where e.connection_id = setup.connection_id and waiting)',
    ),
};

/** Meta has no refresh token, so the user is told a week before theirs ends, once, and again when it has. */
export const watchMetaTokens: Job = {
  name: 'watchMetaTokens',
  lane: 'bulk',
  cron: '7 * * * *',
  async run(parts) {
    const { db, clock } = parts;
    const unwarned = 'token_expires_at <= $soon and warned_of_expiry is distinct from token_expires_at';
    for (const { id: connectionId } of await findLive(parts, `token_expires_at <= $now or ${unwarned}`)) {
      const link = await findLink(parts, { connectionId });
      if (!link?.inService) continue;
      const { domainId, tokenExpiresAt } = link.connection;
      const count = Math.ceil((Number(tokenExpiresAt) - clock.now().getTime()) / DAY);
      if (count <= 0) {
        await markBroken(parts, link.connection, 'expired');
        continue;
      }
      await db.transaction(async (transaction) => {
        await setups(db).update({ warnedOfExpiry: tokenExpiresAt }, { where: { connectionId }, transaction });
        const notice = { domainId, targetId: connectionId, count };
        await notify(parts, { ...notice, kind: 'connectionExpiring', platform: 'meta' }, transaction);
      });
    }
  },
};
