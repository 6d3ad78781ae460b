import { dayOf, listDays } from '@clickweir/contract';
import { uniqBy } from 'lodash-es';
import type { DomainRow } from '../../../accounts/domains/model';
import type { Dependencies } from '../../../core/dependencies';
import { sessions, type VisitorRow } from '../../../protection/traffic/model';
import { clickChunks } from '../../exports/clicks';
import type { Click } from '../../ledger/clicks';
import { scopeOf } from '../../ledger/filters';
import type { ClickScope } from '../../ledger/scope';

/** About ten printed pages. The counts are of all the clicks. */
const LISTED_CLICKS = 200;

export interface VisitorClicks {
  /** Newest first. */
  listed: Click[];
  days: { date: string; adClicks: number; fakeClicks: number }[];
  deniedClicks: number;
  confirmedClicks: number;
  /** How many clicks each reason counted against. */
  reasons: Map<string, number>;
}

/** All of a visitor's clicks that are still kept. */
export async function scopeOfVisitor(
  deps: Dependencies,
  domain: DomainRow,
  { id: visitorId, lastSeen }: VisitorRow,
): Promise<ClickScope> {
  const timeZone = domain.reportTimeZone;
  const where = { domainId: domain.id, visitorId };
  const first = await sessions(deps.db).findOne({ attributes: ['startedAt'], where, order: ['startedAt'], raw: true });
  const period = { from: dayOf(first?.startedAt ?? lastSeen, timeZone), to: dayOf(lastSeen, timeZone), timeZone };
  return scopeOf(deps, domain, period, { visitorId });
}

export async function countClicks(deps: Dependencies, scope: ClickScope): Promise<VisitorClicks> {
  const days = new Map(listDays(scope.period).map((date) => [date, { date, adClicks: 0, fakeClicks: 0 }]));
  const found: VisitorClicks = {
    listed: [],
    days: [...days.values()],
    deniedClicks: 0,
    confirmedClicks: 0,
    reasons: new Map(),
  };
  for await (const clicks of clickChunks(deps, scope)) {
    found.listed.push(...clicks.slice(0, LISTED_CLICKS - found.listed.length));
    for (const { day, verdict, denied, confirmed, reasons } of clicks) {
      const ofDay = days.get(day);
      if (denied) found.deniedClicks += 1;
      else if (ofDay) {
        ofDay.adClicks += 1;
        if (verdict === 'fake') ofDay.fakeClicks += 1;
      }
      if (confirmed) found.confirmedClicks += 1;
      for (const { code, points } of uniqBy(reasons, 'code')) {
        if (points > 0) found.reasons.set(code, (found.reasons.get(code) ?? 0) + 1);
      }
    }
  }
  return found;
}
