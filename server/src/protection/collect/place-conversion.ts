import { LIKELY_FAKE_LEAD } from '@clickweir/contract';
import type { Store } from '../../core/db/store';
import type { Dependencies } from '../../core/dependencies';
import type { ConversionRow } from '../traffic/conversions';
import { isOpen, type Placed } from './sessions';
import type { AdmittedHit } from './steps/admit';
import type { Traffic } from './traffic';
import { ConversionBatch } from './conversions/batch';
import { findCreditedVisit } from './credited-visit';
import { noteConversion } from './conversions/note';
import { readReport, type Report } from './conversions/report';

/** Further ones still count against the visit, and are not kept. */
const MOST_KEPT_OF_VISIT = 100;

export interface HitConversions {
  reports: Map<AdmittedHit, Report>;
  batch: ConversionBatch;
}

export async function loadConversions(deps: Dependencies, store: Store, hits: AdmittedHit[]): Promise<HitConversions> {
  const reports = new Map<AdmittedHit, Report>();
  for (const admitted of hits) {
    const { hit, domain, at } = admitted;
    if (hit.type !== 'conversion') continue;
    reports.set(admitted, readReport(domain, hit.conversion ?? {}, { id: hit.id, source: 'tracker', createdAt: at }));
  }
  return { reports, batch: await ConversionBatch.load(deps, store, [...reports.values()]) };
}

/**
 * Gives a hit's conversion to its visit. `own` is where the hit itself was placed, and `credited` another visit that
 * has converted by it.
 */
export function placeConversion(
  { reports, batch }: HitConversions,
  traffic: Traffic,
  hit: AdmittedHit,
  own: Placed | null,
): { credited?: Placed; conversion?: ConversionRow } | undefined {
  const report = reports.get(hit);
  if (!report) return undefined;
  const other = findCreditedVisit(traffic, hit, own?.session);
  const session = other ?? own?.session;
  if (!session) return undefined;
  const answersScore = batch.judgeAnswers(report);
  const isJunk = (answersScore ?? 0) >= LIKELY_FAKE_LEAD;
  const stored = batch.storedAs(report);
  // A thank-you page that is opened again, in a later visit, reports its order again.
  if (stored?.sessionId && stored.sessionId !== session.id && !session.click && !isJunk) return undefined;

  const isNews = own && noteConversion(own.session, { at: hit.at, isNew: !stored, answersScore });
  if (isNews && own.effect === 'none') own.effect = isOpen(own.session, hit.at) ? 'continued' : 'late';
  if ((own?.session.evidence.conversion?.count ?? 0) > MOST_KEPT_OF_VISIT) return undefined;
  const taken = batch.take(report, session.id);
  // Order ids can be guessed, so what a stranger sent under the same one says nothing of this visitor.
  const conversion = taken.sessionId === session.id ? taken : undefined;
  if (!other) return { conversion };
  const earnsGoodwill = !other.converted && !isJunk;
  if (earnsGoodwill) other.converted = true;
  return { conversion, credited: { session: other, effect: earnsGoodwill ? 'credited' : 'none' } };
}
