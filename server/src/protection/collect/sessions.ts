import { isEqual } from 'lodash-es';
import { CLOCK_SLACK, shift } from '../../core/clock';
import { isDataCentre } from '../scoring/address';
import { observe, type Observations } from '../scoring/observations';
import type { SessionWithClick } from '../traffic/clicks';
import { packFlags } from '../traffic/flags';
import type { ViewRow, VisitorRow } from '../traffic/model';
import { isCarriedOn, mayBeMailScanner } from './copied-links';
import { newSession, newVisitor } from './new-rows';
import { hashAddress, mayBeOneDevice } from './other-address';
import type { AdmittedHit } from './steps/admit';
import { forwardingId, VISIT_TIMEOUT } from './steps/identify';
import { visitorKey, type Traffic } from './traffic';

/** What a hit did to its session. */
export interface Placed {
  session: SessionWithClick;
  /**
   * `identified` is the device arriving once the visitor has consented, `credited` a conversion that came from outside
   * the visit, `confirmed` Google's word that a logged click is real, and `late` news that changes no verdict.
   */
  effect: 'opened' | 'identified' | 'continued' | 'credited' | 'confirmed' | 'late' | 'none';
}

const LARGEST_INTEGER = 2 ** 31 - 1;

/** Also just before its start, as an old record may be read after a newer one. */
export const isOpen = ({ startedAt, lastHitAt }: SessionWithClick, at: Date): boolean =>
  at > shift(startedAt, -VISIT_TIMEOUT) && at < shift(lastHitAt, VISIT_TIMEOUT);

function visitorOf(traffic: Traffic, hit: AdmittedHit): VisitorRow {
  const key = visitorKey(hit);
  const known = traffic.visitorsByDevice.get(hit.domain.id, key);
  if (known) return Object.assign(known, { flags: packFlags(hit.network.flags) });
  return traffic.visitorsByDevice.set(hit.domain.id, key, traffic.visitors.add(newVisitor(hit)));
}

const isOtherDevice = ({ hit, deviceFingerprint }: AdmittedHit, session: SessionWithClick): boolean =>
  Boolean(hit.device && session.evidence.hasDeviceId) && deviceFingerprint !== session.deviceFingerprint;

/** The session that began with this hit's click, if the click has been counted. */
function sessionOfClick(traffic: Traffic, hit: AdmittedHit): SessionWithClick | undefined {
  const { sessionsByClick, sessions, views } = traffic;
  const { click, domain, viewBegan } = hit;
  if (!click) return undefined;
  const anonymous = hit.hit.device ? undefined : views.get(domain.id, click.anonymousId);
  const found = click.keys.map((key) => sessionsByClick.get(domain.id, key));
  if (click.hasId) return found[0];
  const logged = sessions.get(domain.id, views.get(domain.id, click.loggedId)?.sessionId);
  const isOwnLogged = logged?.evidence.logOnly && isSameVisitor(hit, logged) && mayBeOneDevice(traffic, hit, logged);
  return [...found, sessions.get(domain.id, anonymous?.sessionId), isOwnLogged ? logged : undefined].find(
    (session) => session && !isOtherDevice(hit, session) && Math.abs(+viewBegan - +session.startedAt) < VISIT_TIMEOUT,
  );
}

export function mayBeNewClick(traffic: Traffic, hit: AdmittedHit, underWay: SessionWithClick | undefined): boolean {
  const { click, domain } = hit;
  if (!click || (underWay && namesNoView(hit))) return false;
  if (click.hasId) return true;
  const isReturning = hit.hit.device && !underWay && traffic.visitorsByDevice.get(domain.id, visitorKey(hit));
  const isScanned = !isReturning && traffic.views.get(domain.id, click.linkId) && mayBeMailScanner(hit);
  return !isScanned && !isCarriedOn(hit, underWay);
}

/** Whether a log and the tracker mean one visitor. It may have reached one over IPv4 and the other over IPv6. */
export function isSameVisitor({ ip, device, at, viewBegan }: AdmittedHit, clicked: SessionWithClick): boolean {
  if (ip === clicked.ip) return isOpen(clicked, at);
  return device.userAgent === clicked.userAgent && Math.abs(+viewBegan - +clicked.startedAt) < CLOCK_SLACK;
}

/** A stranger who opens a click's link adds nothing to it, and a colleague's device only if it is automated. */
function isWitness(hit: AdmittedHit, clicked: SessionWithClick): boolean {
  if (isOtherDevice(hit, clicked) && hit.findings.every(({ strength }) => strength === 'weak')) return false;
  const isSameAddress = hit.ip === clicked.ip && hit.addressAlias === clicked.evidence.addressAlias;
  return (isSameAddress || hit.deviceFingerprint === clicked.deviceFingerprint) && isOpen(clicked, hit.at);
}

export function sessionUnderWay(
  { views, sessions, visitorsByDevice }: Traffic,
  hit: AdmittedHit,
): SessionWithClick | undefined {
  const domainId = hit.domain.id;
  return [
    views.get(domainId, hit.previousViewId)?.sessionId,
    visitorsByDevice.get(domainId, visitorKey(hit))?.lastSessionId,
    // A reload stays in its tab, even if the window has moved to another screen or the stored id is gone.
    views.get(domainId, hit.reloadedViewId)?.sessionId,
  ]
    .map((id) => sessions.get(domainId, id))
    .find((session) => session && isOpen(session, hit.at));
}

/** Adds or renews a view that is no page, and only leads from its id to a session. */
export function pointToSession(
  { views }: Traffic,
  id: string,
  { domainId, id: sessionId }: SessionWithClick,
  openedAt: Date,
): void {
  const pointer = { domainId, id, sessionId, openedAt, seconds: null, interactions: null };
  Object.assign(views.get(domainId, id) ?? views.add(pointer), pointer);
}

export function openSession(traffic: Traffic, hit: AdmittedHit, isClick: boolean): SessionWithClick {
  const visitor = visitorOf(traffic, hit);
  const session = traffic.sessions.add(newSession(hit, visitor.id, isClick));
  // A log may bring a visit from before the visitor's latest.
  if (!hit.logged || visitor.lastSeen <= hit.viewBegan) visitor.lastSessionId = session.id;
  if (visitor.lastSeen < hit.viewBegan) visitor.lastSeen = hit.viewBegan;
  if (visitor.firstSeen > hit.viewBegan) visitor.firstSeen = hit.viewBegan;
  if (!session.click) return session;
  traffic.sessionsByClick.set(session.domainId, session.click.key, session);
  const { linkId, anonymousId, loggedId } = hit.click ?? {};
  if (linkId && !isDataCentre(hit.network)) pointToSession(traffic, linkId, session, hit.at);
  if (anonymousId && hit.hit.device) pointToSession(traffic, anonymousId, session, hit.at);
  if (loggedId && hit.logged) pointToSession(traffic, loggedId, session, hit.at);
  return session;
}

/** A later hit that names no view adds no page: its figures are those of the visit so far. */
function namesNoView({ hit }: AdmittedHit): boolean {
  return hit.type !== 'view' && !hit.view;
}

function openView(traffic: Traffic, hit: AdmittedHit, session: SessionWithClick, isPage: boolean): ViewRow {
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
function mergeFigures(view: ViewRow, session: SessionWithClick, { hit, findings }: AdmittedHit): boolean {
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
function adoptDevice(traffic: Traffic, hit: AdmittedHit, session: SessionWithClick): void {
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
      anonymous.ip === hit.ip &&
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

/** Hands a visit that only a log has shown to the hit's sender, of whom more is known. */
export function moveToSender(traffic: Traffic, hit: AdmittedHit, session: SessionWithClick): void {
  const { ip, network, device, addressAlias } = hit;
  if (visitorKey(hit) !== visitorKey(session)) adoptDevice(traffic, hit, session);
  const evidence = { ...session.evidence, addressAlias };
  Object.assign(session, { ip, country: network.country, deviceType: device.type, evidence });
}

/** From its first hit on, the tracker speaks for a visit that only a log had shown. */
function takeOverFromLog(traffic: Traffic, hit: AdmittedHit, session: SessionWithClick): Placed {
  const isPairedByAddress = !hit.click?.hasId && session.evidence.addressAlias === undefined;
  const loggedFrom = isPairedByAddress ? hashAddress(hit, session.ip) : undefined;
  moveToSender(traffic, hit, session);
  Object.assign(session, { pageViews: 0, evidence: { ...session.evidence, logOnly: undefined, loggedFrom } });
  mergeFigures(openView(traffic, hit, session, true), session, hit);
  if (session.lastHitAt < hit.at) session.lastHitAt = hit.at;
  return { session, effect: 'identified' };
}

/** Finds or opens the hit's view, session and visitor, and merges in what it reports. Null if they were erased. */
export function placeHit(traffic: Traffic, hit: AdmittedHit): Placed | null {
  const knownView = traffic.views.get(hit.domain.id, hit.viewId);
  const underWay = knownView ? traffic.sessions.get(hit.domain.id, knownView.sessionId) : sessionUnderWay(traffic, hit);
  if (knownView && !underWay) return null;

  const clicked = knownView ? undefined : sessionOfClick(traffic, hit);
  if (clicked?.evidence.logOnly && isSameVisitor(hit, clicked)) return takeOverFromLog(traffic, hit, clicked);
  const joinsClick = clicked && clicked.visitorId !== underWay?.visitorId && isWitness(hit, clicked);
  const session = joinsClick ? clicked : underWay;
  const isClick = !knownView && !clicked && mayBeNewClick(traffic, hit, underWay);
  if (isClick || !session) {
    const opened = openSession(traffic, hit, isClick);
    mergeFigures(openView(traffic, hit, opened, true), opened, hit);
    return { session: opened, effect: 'opened' };
  }
  if (session.evidence.logOnly) return takeOverFromLog(traffic, hit, session);

  const wasAnonymous = !session.evidence.hasDeviceId && !session.evidence.traits;
  const isNews = mergeFigures(
    knownView ?? openView(traffic, hit, session, !joinsClick && !namesNoView(hit)),
    session,
    hit,
  );
  if (knownView && !isNews) return { session, effect: 'none' };
  if (!isOpen(session, hit.at)) return { session, effect: 'late' };
  if (session.lastHitAt < hit.at) session.lastHitAt = hit.at;
  const bringsDevice = wasAnonymous && (hit.hit.device || hit.hit.traits) && hit.ip === session.ip;
  if (bringsDevice) adoptDevice(traffic, hit, session);
  return { session, effect: bringsDevice ? 'identified' : 'continued' };
}
