import { domainRound } from '../../accounts/domains/domain-round';
import type { DomainRow } from '../../accounts/domains/model';
import { notify } from '../../accounts/notifications/notify';
import { shift } from '../../core/clock';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { flushBeforeRead } from '../../protection/rollups/flush';
import type { Alert } from './alert';
import { fraudSpike } from './fraud-spike';
import { quotaSpent } from './quota-spent';
import { trackerQuiet } from './tracker-quiet';

const ALERTS = [trackerQuiet, fraudSpike, quotaSpent];

const THIS_EPISODE = 'where kind = $kind and domain_id = $domainId';

async function follow(deps: Dependencies, domain: DomainRow, alert: Alert, lastHeldAt?: Date): Promise<void> {
  const { db } = deps;
  const facts = await alert.check(deps, domain);
  const episode = { kind: alert.kind, domainId: domain.id };
  const bind = { ...episode, now: deps.clock.now() };
  if (facts && lastHeldAt) {
    await execute(db, `update alert_episodes set holds = true, last_held_at = $now ${THIS_EPISODE}`, bind);
  } else if (facts) {
    await db.transaction(async (transaction) => {
      const begin = `insert into alert_episodes (kind, domain_id, holds, last_held_at)
                     values ($kind, $domainId, true, $now) on conflict do nothing`;
      const began = await execute(db, begin, bind, transaction);
      if (began) await notify(deps, { ...episode, ...facts, targetId: domain.id }, transaction);
    });
  } else if (lastHeldAt) {
    const ended = shift(lastHeldAt, alert.calm) < bind.now;
    const change = ended ? 'delete from alert_episodes' : 'update alert_episodes set holds = false';
    await execute(db, `${change} ${THIS_EPISODE}`, bind);
  }
}

export const checkAlerts = domainRound('checkAlerts', '*/10 * * * *', async (deps, domain) => {
  await flushBeforeRead(deps, [domain.id]);
  const episodes = await select<{ kind: string; lastHeldAt: Date }>(
    deps.db,
    'select kind, last_held_at as "lastHeldAt" from alert_episodes where domain_id = $id',
    { id: domain.id },
  );
  for (const alert of ALERTS) {
    await follow(deps, domain, alert, episodes.find(({ kind }) => kind === alert.kind)?.lastHeldAt);
  }
});
