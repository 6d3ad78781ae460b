import { isCovered, standingOf } from '../blocks/auto/docket';
import { UNKNOWN_NETWORK, type NetworkFacts } from '../network/facts';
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

function networkOf(parts: Parts, hit: IdentifiedHit, session: SessionRow): NetworkFacts {
  if (session.evidence.addressStandIn !== undefined) return UNKNOWN_NETWORK;
  const isAsLookedUp = hit.ip === session.ip && hit.addressStandIn === undefined;
  return isAsLookedUp ? hit.network : parts.network.lookup(session.ip, session.userAgent);
}

export function visitOf(parts: Parts, hit: IdentifiedHit, session: SessionRow): Visit {
  return {
    domain: hit.domain,
    network: networkOf(parts, hit, session),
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
    adClick: session.platform !== null,
    fake: session.fake,
    causedBlock: session.causedBlock,
  };
}

/** Scores the sessions, and gives the visits that Meta's campaigns should leave out. */
export function judgeMoments({ detection, traffic }: ReadBatch, moments: Moment[]): ExcludedVisit[] {
  const excluded = new Map<string, ExcludedVisit>();
  for (const { hit, session, effect, visit, dossier } of moments) {
    if (effect === 'opened' || effect === 'identified') {
      const { deviceBlocked, underBlock } = standingOf(dossier.entry);
      if (effect === 'opened') {
        session.underBlock = underBlock && hit.addressStandIn === undefined;
        session.excluded = session.underBlock && dossier.entry.territory.isListed(session.ip);
      }
      if (deviceBlocked) Object.assign(session, { denied: true, adClick: false });
    }
    const { domainId, visitorId } = session;
    visit.fake = session.fake;
    visit.causedBlock = session.causedBlock;
    // A conversion from outside the visit may be a stranger's doing, so it never adds points.
    Object.assign(session, detection.judge(dossier, visit, effect === 'credited' ? session.riskScore : undefined));
    const visitor = traffic.visitors.get(domainId, visitorId);
    if (visitor && isCovered(dossier.entry)) visitor.metBlock = true;

    if (effect !== 'credited' && (session.fake || session.underBlock || session.denied)) {
      excluded.set(session.id, { domainId, visitorId, sessionId: session.id, fbp: hit.hit.fbp, fbc: hit.hit.fbc });
    }
  }
  return [...excluded.values()];
}
