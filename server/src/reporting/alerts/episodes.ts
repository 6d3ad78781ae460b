import { domainRound } from '../../accounts/domains/domain-round';
import type { DomainRow } from '../../accounts/domains/model';
import { notify } from '../../accounts/notifications/notify';
import { shift } from '../../core/clock';
import { execute, select } from '../../core/db/sql';
import type { Parts } from '../../core/dependencies';
import { settleTotals } from '../../protection/rollups/settle';
import type { Alert } from './alert';
import { fraudSpike } from './fraud-spike';
import { quotaSpent } from './quota-spent';
import { trackerQuiet } from './tracker-quiet';

const ALERTS = [trackerQuiet, fraudSpike, quotaSpent];

const THIS_EPISODE = 'where kind = $kind and domain_id = $domainId';

async function follow(parts: Parts, domain: DomainRow, alert: Alert, lastHeldAt?: Date): Promise<void> {
  const { db } = parts;
  const facts = await alert.check(parts, domain);
  const episode = { kind: alert.kind, domainId: domain.id };
  const bind = { ...episode, now: parts.clock.now() };
  if (facts && lastHeldAt) {
    await execute(db, `update alert_episodes set holds = true, last_held_at = $now ${THIS_EPISODE}`, bind);
  } else if (facts) {
    await db.transaction(async (transaction) => {
      const begin = `insert into alert_episodes (kind, domain_id, holds, last_held_at)
                     values ($kind, $domainId, true, $now) on conflict do nothing`;
      const began = await execute(db, begin, bind, transaction);
      if (began) await notify(parts, { ...episode, ...facts, targetId: domain.id }, transaction);
    });
  } else if (lastHeldAt) {
    const ended = shift(lastHeldAt, alert.calm) < bind.now;
    const change = ended ? 'delete from alert_episodes' : 'update alert_episodes set holds = false';
    await execute(db, `${change} ${THIS_EPISODE}`, bind);
  }
}

export const checkAlerts = domainRound('checkAlerts', '*/10 * * * *', async (parts, domain) => {
  await settleTotals(parts, [domain.id]);
  const episodes = await select<{ kind: string; lastHeldAt: Date }>(
    parts.db,
    'select kind, last_held_at as "lastHeldAt" from alert_episodes where domain_id = $id',
    { id: domain.id },
  );
  for (const alert of ALERTS) {
    await follow(parts, domain, alert, episodes.find(({ kind }) => kind === alert.kind)?.lastHeldAt);
  }
});
