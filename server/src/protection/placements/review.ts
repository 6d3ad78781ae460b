import { isExcludable, parsePlacement, spanOfRange } from '@clickweir/contract';
import { differenceBy, isMatch, keyBy, map } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { domains, lockDomain, type DomainRow } from '../../accounts/domains/model';
import { notify } from '../../accounts/notifications/notify';
import type { Dependencies } from '../../core/dependencies';
import { flushTotals } from '../rollups/flush';
import type { SuspectPlacement } from '../scoring/evidence';
import { readSeenPlacements } from './counts';
import { addExclusions } from './exclusions';
import { suspectPlacements, SUSPICION_FIELDS } from './model';
import { loadReportedClicks } from './reported-clicks';
import { agreesWithReport, findSuspects } from './suspicion';

async function judge(deps: Dependencies, { id, reportTimeZone }: DomainRow): Promise<SuspectPlacement[]> {
  const span = spanOfRange('30d', deps.clock.now(), reportTimeZone);
  const seen = await readSeenPlacements(deps, id, span);
  const suspects = findSuspects(seen).filter(({ value }) => parsePlacement(value));
  if (suspects.length === 0) return [];
  const reportedClicksOf = await loadReportedClicks(deps, id, span, map(suspects, 'value'));
  return suspects.map((suspect) => {
    const { value, adClicks: clicks, readers, readersElsewhere } = suspect;
    const reportedClicks = reportedClicksOf(suspect);
    const confirmed = agreesWithReport(clicks, reportedClicks);
    return { value, clicks, readers, readersElsewhere, reportedClicks, confirmed };
  });
}

/** Stores what has changed, and tells the owner of the suspects that are new. */
async function saveSuspects(
  deps: Dependencies,
  domainId: string,
  suspects: SuspectPlacement[],
  transaction: Transaction,
): Promise<void> {
  const table = suspectPlacements(deps.db);
  const stored = await table.findAll({ where: { domainId }, raw: true, transaction });
  const storedOf = keyBy(stored, 'value');
  const rows = suspects.map((suspect) => ({ ...suspect, domainId, clearedAt: null }));
  await table.bulkCreate(
    rows.filter((row) => !isMatch(storedOf[row.value] ?? {}, row)),
    { updateOnDuplicate: [...SUSPICION_FIELDS, 'clearedAt'], returning: false, transaction },
  );
  await table.update(
    { confirmed: false, clearedAt: deps.clock.now() },
    { where: { domainId, clearedAt: null, value: { [Op.notIn]: map(suspects, 'value') } }, transaction },
  );

  const added = differenceBy(suspects, stored, 'value');
  if (!added[0]) return;
  const notice = { domainId, targetId: domainId, value: added[0].value, count: added.length };
  await notify(deps, { ...notice, kind: 'suspectPlacement' }, transaction);
}

async function excludeConfirmed(deps: Dependencies, domainId: string, transaction: Transaction): Promise<string[]> {
  const where = { domainId, confirmed: true, spared: false };
  const confirmed = await suspectPlacements(deps.db).findAll({ where, raw: true, transaction });
  const values = map(confirmed, 'value').filter((value) => isExcludable(parsePlacement(value)));
  return (await addExclusions(deps, { domainId, values, source: 'auto' }, transaction)).added;
}

/** Judges a domain's placements by its last 30 days. Gives those that it has now excluded automatically. */
export async function reviewPlacements(deps: Dependencies, domainId: string): Promise<string[]> {
  const { db } = deps;
  await flushTotals(deps, domainId);
  const domain = await domains(db).findByPk(domainId, { raw: true });
  const suspects = domain ? await judge(deps, domain) : [];
  const hadSuspects = await suspectPlacements(db).count({ where: { domainId, clearedAt: null } });
  // The collector needs the domain's lock too, so it is taken only when there is something to write.
  if (suspects.length === 0 && !hadSuspects) return [];

  return db.transaction(async (transaction) => {
    const locked = await lockDomain(db, domainId, transaction);
    if (!locked) return [];
    await saveSuspects(deps, domainId, suspects, transaction);
    return locked.autoExcludePlacements ? excludeConfirmed(deps, domainId, transaction) : [];
  });
}
