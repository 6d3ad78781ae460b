import type { Transaction } from 'sequelize';
import type { Parts } from '../parts';
import { noteExclusions, type ExcludedVisit } from '../platforms/meta/exclusions';
import { openDetection } from '../scoring/detection';
import type { Visit } from '../scoring/visit';
import type { IdentifiedHit } from './identify';
import type { Placed } from './sessions';

/** A session as it stood after one hit. Judging each in turn makes verdicts the same however hits fall into batches. */
export interface Moment extends Placed {
  hit: IdentifiedHit;
  visit: Visit;
}

export function momentOf(parts: Parts, hit: IdentifiedHit, { session, effect }: Placed): Moment {
  const visit = {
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
  return { hit, session, effect, visit };
}

/** Scores the sessions. Gives the step that saves their history, blocks offenders and queues Meta's exclusions. */
export async function judgeMoments(
  parts: Parts,
  moments: Moment[],
  transaction: Transaction,
): Promise<() => Promise<void>> {
  if (moments.length === 0) return async () => undefined;
  const detection = await openDetection(
    parts,
    moments.map(({ visit }) => visit),
    transaction,
  );
  const excluded = new Map<string, ExcludedVisit>();
  for (const { hit, session, effect, visit } of moments) {
    if (effect !== 'continued') {
      const { deviceBlocked, underBlock } = detection.standingOf(visit);
      if (effect === 'opened') session.underBlock = underBlock;
      if (deviceBlocked) Object.assign(session, { denied: true, adClick: false });
    }
    const { domainId, visitorId, adClick, fake, causedBlock } = session;
    Object.assign(session, detection.judge(Object.assign(visit, { adClick, fake, causedBlock })));

    if (session.fake || session.underBlock || session.denied) {
      excluded.set(session.id, { domainId, visitorId, sessionId: session.id, fbp: hit.hit.fbp, fbc: hit.hit.fbc });
    }
  }
  return async () => {
    await detection.save();
    await noteExclusions(parts, [...excluded.values()], transaction);
  };
}
