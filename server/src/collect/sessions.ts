import { isEqual } from 'lodash-es';
import { isDataCentre } from '../scoring/address';
import { observe, type Observations } from '../scoring/observations';
import type { SessionRow, ViewRow, VisitorRow } from '../visitors/model';
import { isCarriedOn, mayBeMailScanner } from './copied-links';
import { newSession, newVisitor } from './new-rows';
import type { AdmittedHit } from './steps/admit';
import { forwardingId, VISIT_TIMEOUT } from './steps/identify';
import { visitorKey, type Traffic } from './traffic';

/** What a hit did to its session. */
export interface Placed {
  session: SessionRow;
  /**
   * `identified` is the device arriving once the visitor has consented, `credited` a conversion that came from outside
   * the visit, and `late` news of a visit that has ended.
   */
  effect: 'opened' | 'identified' | 'continued' | 'credited' | 'late' | 'none';
}

const LARGEST_INTEGER = 2 ** 31 - 1;

export const isOpen = (session: SessionRow, at: Date): boolean =>
  at.getTime() - session.lastHitAt.getTime() < VISIT_TIMEOUT;

function visitorOf(traffic: Traffic, hit: AdmittedHit): VisitorRow {
  const key = visitorKey(hit);
  const known = traffic.visitorsByDevice.get(hit.domain.id, key);
  if (known) return Object.assign(known, { flags: hit.network.flags });
  return traffic.visitorsByDevice.set(hit.domain.id, key, traffic.visitors.add(newVisitor(hit)));
}

function isNewClick({ sessionsByClick, views }: Traffic, hit: AdmittedHit, underWay: SessionRow | undefined): boolean {
  const { click, domain, viewBegan } = hit;
  if (!click) return false;
  if (!click.hasId && isCarriedOn(hit, underWay)) return false;
  if (views.get(domain.id, click.linkId) && mayBeMailScanner(hit)) return false;
  const countedSince = click.hasId ? 0 : viewBegan.getTime() - VISIT_TIMEOUT;
  return !click.keys.some((key) => Number(sessionsByClick.get(domain.id, key)?.startedAt) > countedSince);
}

function sessionUnderWay({ views, sessions, visitorsByDevice }: Traffic, hit: AdmittedHit): SessionRow | undefined {
  const domainId = hit.domain.id;
  return [
    views.get(domainId, hit.previousViewId)?.sessionId,
    visitorsByDevice.get(domainId, visitorKey(hit))?.lastSessionId,
  ]
    .map((id) => sessions.get(domainId, id))
    .find((session) => session && isOpen(session, hit.at));
}

/** Adds or renews a view that is no page, and only leads from its id to a session. */
function pointToSession({ views }: Traffic, id: string, { domainId, id: sessionId }: SessionRow, openedAt: Date): void {
  const pointer = { domainId, id, sessionId, openedAt, seconds: null, interactions: null };
  Object.assign(views.get(domainId, id) ?? views.add(pointer), pointer);
}

function openSession(traffic: Traffic, hit: AdmittedHit, adClick: boolean): SessionRow {
  const visitor = visitorOf(traffic, hit);
  const session = traffic.sessions.add(newSession(hit, visitor.id, adClick));
  visitor.lastSessionId = session.id;
  if (session.clickKey) traffic.sessionsByClick.set(session.domainId, session.clickKey, session);
  const linkId = adClick && !isDataCentre(hit.network) && hit.click?.linkId;
  if (linkId) pointToSession(traffic, linkId, session, hit.at);
  return session;
}

/** A later hit that names no view adds no page: its figures are those of the visit so far. */
function namesNoView({ hit }: AdmittedHit): boolean {
  return hit.type !== 'view' && !hit.view;
}

function openView(traffic: Traffic, hit: AdmittedHit, session: SessionRow): ViewRow {
  const isPage = !namesNoView(hit) || session.pageViews === 0;
  if (isPage) session.pageViews += 1;
  const visitor = traffic.visitors.get(session.domainId, session.visitorId);
  if (visitor && visitor.lastSeen < hit.viewBegan) visitor.lastSeen = hit.viewBegan;
  return traffic.views.add({
    domainId: session.domainId,
    id: hit.viewId,
    sessionId: session.id,
    openedAt: hit.viewBegan,
    seconds: isPage ? null : session.durationSec,
    interactions: isPage ? null : session.interactions,
  });
}

/** A view's figures only grow, so the session takes what exceeds the last report. False when nothing was new. */
function mergeFigures(view: ViewRow, session: SessionRow, { hit, findings }: AdmittedHit): boolean {
  let isNews = false;
  for (const [figure, total] of [
    ['seconds', 'durationSec'],
    ['interactions', 'interactions'],
  ] as const) {
    const reported = Math.round(hit[figure] ?? -1);
    if (reported <= (view[figure] ?? -1)) continue;
    session[total] = Math.min((session[total] ?? 0) + reported - (view[figure] ?? 0), LARGEST_INTEGER);
    view[figure] = reported;
    isNews = true;
  }
  if (hit.type === 'conversion' && !session.converted) session.converted = isNews = true;
  const evidence = observe(session.evidence, hit, findings);
  const names = Object.keys(evidence) as (keyof Observations)[];
  if (names.every((name) => isEqual(evidence[name], session.evidence[name]))) return isNews;
  session.evidence = evidence;
  return true;
}

/** Hands a session that began before consent to the visitor with the device that is now known. */
function adoptDevice(traffic: Traffic, hit: AdmittedHit, session: SessionRow): void {
  const { visitors, visitorsByDevice } = traffic;
  const { domainId } = session;
  pointToSession(traffic, forwardingId(session.deviceFingerprint), session, hit.at);

  const key = visitorKey(hit);
  const anonymous = visitors.get(session.domainId, session.visitorId);
  if (anonymous?.lastSessionId === session.id) {
    anonymous.lastSessionId = null;
    // A visitor with this session alone keeps its id, to which a block or a notification may point by now.
    if (
      !visitorsByDevice.get(domainId, key) &&
      anonymous.firstSeen >= session.startedAt &&
      anonymous.sessionCount <= 1
    ) {
      visitorsByDevice.delete(domainId, visitorKey(anonymous));
      visitorsByDevice.set(domainId, key, Object.assign(anonymous, { deviceFingerprint: hit.deviceFingerprint }));
    }
  }
  const visitor = visitorOf(traffic, hit);
  visitor.lastSessionId = session.id;
  if (visitor.lastSeen < hit.viewBegan) visitor.lastSeen = hit.viewBegan;
  Object.assign(session, { visitorId: visitor.id, deviceFingerprint: hit.deviceFingerprint });
}

/** Finds or opens the hit's view, session and visitor, and merges in what it reports. Null if they were erased. */
export function placeHit(traffic: Traffic, hit: AdmittedHit): Placed | null {
  const knownView = traffic.views.get(hit.domain.id, hit.viewId);
  const session = knownView ? traffic.sessions.get(hit.domain.id, knownView.sessionId) : sessionUnderWay(traffic, hit);
  if (knownView && !session) return null;

  const adClick = !knownView && !(session && namesNoView(hit)) && isNewClick(traffic, hit, session);
  if (adClick || !session) {
    const opened = openSession(traffic, hit, adClick);
    mergeFigures(openView(traffic, hit, opened), opened, hit);
    return { session: opened, effect: 'opened' };
  }

  const wasAnonymous = !session.evidence.hasDeviceId && !session.evidence.traits;
  const isNews = mergeFigures(knownView ?? openView(traffic, hit, session), session, hit);
  if (knownView && !isNews) return { session, effect: 'none' };
  if (!isOpen(session, hit.at)) return { session, effect: 'late' };
  if (session.lastHitAt < hit.at) session.lastHitAt = hit.at;
  const bringsDevice = wasAnonymous && (hit.hit.device || hit.hit.traits) && hit.ip === session.ip;
  if (bringsDevice) adoptDevice(traffic, hit, session);
  return { session, effect: bringsDevice ? 'identified' : 'continued' };
}
