import { randomUUID } from 'node:crypto';
import type { RouteBody } from '@clickweir/contract';
import { compact, map, uniqBy } from 'lodash-es';
import { Op } from 'sequelize';
import type { DomainRow } from '../../accounts/domains/model';
import { shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { readHop } from '../../core/http/client-address';
import { invalidField } from '../../core/http/problem';
import { ConversionBatch } from '../collect/conversions/batch';
import { noteConversion } from '../collect/conversions/note';
import { readReport } from '../collect/conversions/report';
import { LONGEST_PAGE, MOST_RECENT_VISITS } from '../collect/traffic';
import { addressDataOf } from '../network/directory';
import { hiddenNetwork } from '../scoring/signals/network';
import { clickKey, clicks } from '../traffic/clicks';
import type { ConversionRow } from '../traffic/conversions';
import { sessions, visitors } from '../traffic/model';
import { reviseVisit, withLockedDomain, type Locked } from './revise-visit';

type Body = RouteBody<'reportConversion'>;

/** Many people may share an address, so it names a visit only when no other one fits. */
async function findVisit(
  { db, clock }: Dependencies,
  { id: domainId, salt }: DomainRow,
  { gclid, ip, userAgent }: Pick<Body, 'gclid' | 'ip' | 'userAgent'>,
): Promise<string | undefined> {
  const click = gclid && (await clicks(db).findOne({ where: { domainId, key: clickKey(salt, gclid.trim()) } }));
  if (click) return click.id;
  if (!ip) return undefined;
  const present = await visitors(db).findAll({
    where: { domainId, ip, lastSeen: { [Op.gt]: shift(clock.now(), -LONGEST_PAGE) } },
    order: [['lastSeen', 'DESC']],
    limit: MOST_RECENT_VISITS,
  });
  const id = compact(map(present, 'lastSessionId'));
  const fitting = await sessions(db).findAll({ where: { domainId, id, ...(userAgent && { userAgent }) } });
  return fitting.length === 1 ? fitting[0]?.id : undefined;
}

/** Order ids can be guessed, so the visit that the server names replaces one that another device made. */
async function chooseVisit(
  { db }: Dependencies,
  { domain, store: { transaction } }: Locked,
  stored: string | null = null,
  named: string | null = null,
): Promise<string | null> {
  if (!stored || !named) return stored ?? named;
  const where = { domainId: domain.id, id: [stored, named] };
  const visits = await sessions(db).findAll({ where, raw: true, transaction });
  return uniqBy(visits, 'deviceFingerprint').length > 1 ? named : stored;
}

/** Stores a conversion that the site's server reports. Without a visit, only its address and its answers are judged. */
export async function takeFromServer(deps: Dependencies, domain: DomainRow, body: Body): Promise<ConversionRow> {
  const ip = body.ip && readHop(body.ip);
  if (ip === null) throw invalidField('ip');
  const at = deps.clock.now();
  const report = readReport(domain, body, { id: randomUUID(), source: 'server', createdAt: at });
  if (ip) report.row.reasons = compact([hiddenNetwork({ network: addressDataOf(deps).lookup(ip) })]);
  const found = await findVisit(deps, domain, { ...body, ip });

  return withLockedDomain(deps, domain.id, async (locked) => {
    const batch = await ConversionBatch.load(deps, locked.store, [report]);
    const stored = batch.storedAs(report);
    const news = { at, isNew: !stored, answersScore: batch.judgeAnswers(report) };
    const sessionId = await chooseVisit(deps, locked, stored?.sessionId, found);
    const visits = await reviseVisit(deps, locked, sessionId, (session) => noteConversion(session, news));
    const conversion = batch.take(report, visits.get(domain.id, sessionId)?.id ?? null);
    await batch.save(deps, locked.store, [locked.domain], visits);
    return conversion;
  });
}
