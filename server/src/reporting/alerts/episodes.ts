import { domainRound } from '../../accounts/domains/domain-round';
import type { DomainRow } from '../../accounts/domains/model';
import { notify } from '../../accounts/notifications/notify';
import { shift } from '../../core/clock';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { flushBeforeRead } from '../../protection/rollups/flush';
import { alertEpisodes } from '../health/alert-episodes';
import type { Alert } from './alert';
import { fraudSpike } from './fraud-spike';
import { quotaSpent } from './quota-spent';
import { trackerQuiet } from './tracker-quiet';

const ALERTS = [trackerQuiet, fraudSpike, quotaSpent];

async function follow(deps: Dependencies, domain: DomainRow, alert: Alert, lastHeldAt?: Date): Promise<void> {
  const { db } = deps;
  const facts = await alert.check(deps, domain);
  const where = { kind: alert.kind, domainId: domain.id };
  const now = deps.clock.now();
  if (facts && lastHeldAt) {
    await alertEpisodes(db).update({ holds: true, lastHeldAt: now }, { where });
  } else if (facts) {
    const explanation = await alert.explain?.(deps, domain, facts);
    await db.transaction(async (transaction) => {
      const begin = `insert into alert_episodes (kind, domain_id, holds, last_held_at)
                     values ($kind, $domainId, true, $now) on conflict do nothing`;
      const began = await execute(db, begin, { ...where, now }, transaction);
      if (began) await notify(deps, { ...where, ...facts, ...explanation, targetId: domain.id }, transaction);
    });
  } else if (lastHeldAt) {
    if (shift(lastHeldAt, alert.calm) < now) await alertEpisodes(db).destroy({ where });
    else await alertEpisodes(db).update({ holds: false }, { where });
  }
}

export const checkAlerts = domainRound('checkAlerts', '*/10 * * * *', async (deps, domain) => {
  await flushBeforeRead(deps, [domain.id]);
  const episodes = await alertEpisodes(deps.db).findAll({ where: { domainId: domain.id }, raw: true });
  for (const alert of ALERTS) {
    await follow(deps, domain, alert, episodes.find(({ kind }) => kind === alert.kind)?.lastHeldAt);
  }
});
