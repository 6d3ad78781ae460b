import type { Hit } from '@clickweir/contract';
import type { Dependencies } from '../../../core/dependencies';
import { addressDataOf } from '../../network/directory';
import { UNKNOWN_NETWORK, type NetworkFacts } from '../../network/facts';
import type { Visit } from '../../scoring/visit';
import type { SessionWithClick } from '../../traffic/clicks';
import { placeConversion, type HitConversions } from '../place-conversion';
import { placeLogged } from '../logged-clicks';
import type { HitResult } from '../outcomes';
import { placeHit, type Placed } from '../sessions';
import type { Traffic } from '../traffic';
import type { AdmittedHit } from './admit';

type Sender = Pick<AdmittedHit, 'domain' | 'ip' | 'network' | 'addressAlias' | 'logged'>;

/** What the later steps read of a hit, so that evidence which came with none can take them too. */
interface Cause extends Sender, Pick<AdmittedHit, 'at' | 'caller' | 'contextKeys' | 'fromProxy'> {
  hit: Pick<Hit, 'fbp' | 'fbc'>;
}

/** A session that a hit has changed. Scoring after each hit makes verdicts the same however hits fall into batches. */
export interface ChangedVisit extends Placed {
  cause: Cause;
  /** The session as it stood after that hit. */
  visit: Visit;
}

export interface PlacedHit extends HitResult {
  changed: ChangedVisit[];
}

function networkOf(deps: Dependencies, hit: Sender, session: SessionWithClick): NetworkFacts {
  if (session.evidence.addressAlias !== undefined) return UNKNOWN_NETWORK;
  const isAsLookedUp = hit.ip === session.ip && hit.addressAlias === undefined;
  return isAsLookedUp ? hit.network : addressDataOf(deps).lookup(session.ip, session.userAgent);
}

export function visitOf(deps: Dependencies, hit: Sender, session: SessionWithClick): Visit {
  const { id, visitorId, ip, deviceFingerprint, userAgent, startedAt, lastHitAt, threshold, evidence, click } = session;
  const { durationSec, interactions, pageViews, converted } = session;
  const network = networkOf(deps, hit, session);
  return {
    domain: hit.domain,
    id,
    visitorId,
    ip,
    deviceFingerprint,
    userAgent,
    network,
    startedAt,
    lastHitAt,
    readAt: hit.logged?.readAt,
    threshold,
    evidence,
    adClick: click !== null && !evidence.logOnly?.waiting,
    platform: click?.platform ?? null,
    keyword: click?.keyword ?? null,
    referrer: session.referrer,
    durationSec,
    interactions,
    pageViews,
    converted,
  };
}

function place(traffic: Traffic, hit: AdmittedHit): Placed | null {
  if (hit.logged) return placeLogged(traffic, hit, hit.logged);
  return hit.originHost === null ? null : placeHit(traffic, hit);
}

/** Merges the hit into its view, session and visitor, and opens those that do not exist yet. */
export function sessionize(
  deps: Dependencies,
  traffic: Traffic,
  conversions: HitConversions,
  hit: AdmittedHit,
): PlacedHit {
  const own = place(traffic, hit);
  const { credited, conversion } = placeConversion(conversions, traffic, hit, own) ?? {};
  const changed = [own, credited].flatMap((placed) => {
    // A verdict is final once its visit has ended.
    if (!placed || placed.effect === 'none' || placed.effect === 'late') return [];
    return { cause: hit, visit: visitOf(deps, hit, placed.session), ...placed };
  });
  const { session, effect = 'none' } = own ?? credited ?? {};
  return {
    outcome: effect === 'none' ? 'duplicate' : 'stored',
    session,
    opened: effect === 'opened',
    conversion,
    sharesVerdict: hit.domain.shareVerdict,
    changed,
  };
}
