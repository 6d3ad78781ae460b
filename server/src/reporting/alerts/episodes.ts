import { domainRound } from '../../accounts/domains/domain-round';
import { withDomainLock, type DomainRow } from '../../accounts/domains/model';
import { notify } from '../../accounts/notifications/notify';
import { users } from '../../accounts/users/model';
import { shift } from '../../core/clock';
import type { RowOf } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import { flushBeforeRead } from '../../protection/rollups/flush';
import { alertEpisodes } from '../health/alert-episodes';
import { DIRECT_CHECKS } from '../health/checks';
import { readHealth } from '../health/read-health';
import type { Alert, AlertFacts } from './alert';
import { fraudSpike } from './fraud-spike';
import { lastingTrouble } from './lasting-trouble';
import { logQuiet, trackerQuiet } from './quiet-source';
import { quotaSpent } from './quota-spent';

const LASTING_TROUBLES = ['workerDown', 'googleFailing', 'proxyMisconfigured', 'metaUnprotected'] as const;
const ALERTS = [trackerQuiet, logQuiet, fraudSpike, quotaSpent, ...LASTING_TROUBLES.map(lastingTrouble)];

type Episode = RowOf<typeof alertEpisodes>;

async function noteHolding(
  deps: Dependencies,
  domain: DomainRow,
  alert: Alert,
  facts: AlertFacts,
  episode?: Episode,
): Promise<void> {
  const { db } = deps;
  const where = { kind: alert.kind, domainId: domain.id };
  const now = deps.clock.now();
  const holding = { holds: true, lastHeldAt: now };
  if (episode?.told) return void (await alertEpisodes(db).update(holding, { where }));
  if (!episode) await alertEpisodes(db).bulkCreate([{ ...where, ...holding, told: false }], { ignoreDuplicates: true });
  if (now < shift(episode?.lastHeldAt ?? now, alert.patience ?? 0)) return;

  const explanation = await alert.explain?.(deps, domain, facts);
  await withDomainLock(db, domain.id, async (transaction) => {
    const untold = { where: { ...where, told: false }, transaction };
    const [isFirst] = await alertEpisodes(db).update({ ...holding, told: true }, untold);
    if (isFirst) await notify(deps, { ...where, ...facts, ...explanation, targetId: domain.id }, transaction);
  });
}

async function noteCeased({ db, clock }: Dependencies, { calm }: Alert, episode: Episode): Promise<void> {
  const { kind, domainId, told, lastHeldAt } = episode;
  const where = { kind, domainId };
  if (!told || shift(lastHeldAt, calm) < clock.now()) await alertEpisodes(db).destroy({ where });
  else await alertEpisodes(db).update({ holds: false }, { where });
}

/** Checks these alerts for the domain, and announces each episode once. */
export async function followAlerts(deps: Dependencies, domain: DomainRow, alerts: Alert[]): Promise<void> {
  const { db } = deps;
  const { plan } = await users(db).findByPk(domain.userId, { attributes: ['plan'], rejectOnEmpty: true });
  const { troubles } = (await readHealth(deps, [{ ...domain, plan }], DIRECT_CHECKS))(domain.id);
  const episodes = await alertEpisodes(db).findAll({ where: { domainId: domain.id }, raw: true });
  for (const alert of alerts) {
    const episode = episodes.find(({ kind }) => kind === alert.kind);
    const facts = await alert.check(deps, domain, troubles);
    if (facts) await noteHolding(deps, domain, alert, facts, episode);
    else if (episode) await noteCeased(deps, alert, episode);
  }
}

export const checkAlerts = domainRound('checkAlerts', '*/10 * * * *', async (deps, domain) => {
  await flushBeforeRead(deps, [domain.id]);
  await followAlerts(deps, domain, ALERTS);
});
