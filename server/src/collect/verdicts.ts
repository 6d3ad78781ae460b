import { isCovered, standingOf } from '../blocks/auto/docket';
import type { Parts } from '../parts';
import type { ExcludedVisit } from '../platforms/meta/exclusions';
import type { Dossier } from '../scoring/detection';
import type { Visit } from '../scoring/visit';
import type { SessionRow } from '../visitors/model';
import type { IdentifiedHit } from './identify';
import type { ReadBatch } from './read-batch';
import type { Placed } from './sessions';

/** A session as it stood after one hit. Judging each in turn makes verdicts the same however hits fall into batches. */
export interface Moment extends Placed {
  hit: IdentifiedHit;
  visit: Visit;
  dossier: Dossier;
}

export function visitOf(parts: Parts, hit: IdentifiedHit, session: SessionRow): Visit {
  return {
    domain: hit.domain,
    network: hit.ip === session.ip ? hit.network : parts.network.lookup(session.ip, session.userAgent),
    id: session.id,
    visitorId: session.visitorId,
    ip: session.ip,
    deviceFingerprint: session.deviceFingerprint,
    userAgent: session.userAgent,
    startedAt: session.startedAt,
    lastHitAt: session.lastHitAt,
    platform: session.platform,
    threshold: session.threshold,
    evidence: session.evidence,
    durationSec: session.durationSec,
    interactions: session.interactions,
    pageViews: session.pageViews,
    converted: session.converted,
    adClick: session.adClick,
    fake: session.fake,
    causedBlock: session.causedBlock,
  };
}

/** Scores the sessions, and gives the visits that Meta's campaigns should leave out. */
export function judgeMoments({ detection, traffic }: ReadBatch, moments: Moment[]): ExcludedVisit[] {
  const excluded = new Map<string, ExcludedVisit>();
  for (const { hit, session, effect, visit, dossier } of moments) {
    if (effect !== 'continued') {
      const { deviceBlocked, underBlock } = standingOf(dossier.entry);
      if (effect === 'opened') session.underBlock = underBlock;
      if (deviceBlocked) Object.assign(session, { denied: true, adClick: false });
    }
    const { domainId, visitorId } = session;
    visit.adClick = session.adClick;
    visit.fake = session.fake;
    visit.causedBlock = session.causedBlock;
    Object.assign(session, detection.judge(dossier, visit));
    const visitor = traffic.visitors.get(domainId, visitorId);
    if (visitor && isCovered(dossier.entry)) visitor.metBlock = true;

    if (session.fake || session.underBlock || session.denied) {
      excluded.set(session.id, { domainId, visitorId, sessionId: session.id, fbp: hit.hit.fbp, fbc: hit.hit.fbc });
    }
  }
  return [...excluded.values()];
}
