import { isEqual, isMatch, minBy, pick, union } from 'lodash-es';
import { CLOCK_SLACK, SECOND } from '../../core/clock';
import { isFromPlatform } from '../scoring/framing';
import { MOST_LOGGED_PAGES, observe } from '../scoring/observations';
import type { SessionWithClick } from '../traffic/clicks';
import type { Logged } from './arrival';
import { hashAddress, mayBeOneDevice } from './other-address';
import {
  isSameVisitor,
  mayBeNewClick,
  moveToSender,
  openSession,
  pointToSession,
  sessionUnderWay,
  type Placed,
} from './sessions';
import type { AdmittedHit } from './steps/admit';
import { VISIT_TIMEOUT } from './steps/identify';
import type { Traffic } from './traffic';

/** A click that the tracker has not reported by then is judged on the log alone. */
export const TRACKER_WAIT = 10 * SECOND;

/** These fetch a link that someone has pasted into a message. */
const LINK_PREVIEW =
  /facebookexternalhit|WhatsApp\/|Slackbot|Twitterbot|TelegramBot|Discordbot|LinkedInBot|SkypeUriPreview|GoogleMessages/;
const AD_FIELDS = ['platform', 'gclid', 'gbraid', 'wbraid', 'msclkid', 'campaignId', 'keyword', 'placement'] as const;

/** Only a log has shown the visit, under a proxy's address or an anonymised one. */
const isHiddenInLog = ({ evidence }: SessionWithClick): boolean =>
  Boolean(evidence.logOnly) && evidence.addressAlias !== undefined;

const isFromSender = ({ ip, evidence }: SessionWithClick, hit: AdmittedHit): boolean =>
  ip === hit.ip || evidence.loggedFrom === hashAddress(hit, hit.ip);

/** The tracker's click takes a line from another address only if it has no line of its own. */
function fitsAddress(traffic: Traffic, session: SessionWithClick, hit: AdmittedHit): boolean {
  if (isFromSender(session, hit) || hit.fromProxy || isHiddenInLog(session)) return true;
  const { logOnly, loggedFrom } = session.evidence;
  const hasOwnLine = logOnly !== undefined || loggedFrom !== undefined || hit.logged?.readWith?.has(session.ip);
  return !hasOwnLine && mayBeOneDevice(traffic, hit, session);
}

/**
 * Without a click id, the same browser on the same ad is one click. Within moments, a redirect may have changed the path,
 * and the log and the tracker may have seen different addresses.
 */
function isSameClick(traffic: Traffic, session: SessionWithClick, hit: AdmittedHit): boolean {
  const { click, landingPath, startedAt } = session;
  const { domain, device, landing, at } = hit;
  if (!click || !landing.ad || session.userAgent !== device.userAgent) return false;
  const isAlike = isFromSender(session, hit) && landingPath === landing.path;
  return (
    Math.abs(+at - +startedAt) < (isAlike ? VISIT_TIMEOUT : CLOCK_SLACK) &&
    isMatch(session, { domainId: domain.id, ...pick(landing, 'utmCampaign', 'fbclid') }) &&
    isMatch(click, pick(landing.ad, AD_FIELDS)) &&
    fitsAddress(traffic, session, hit)
  );
}

function knownSession(traffic: Traffic, hit: AdmittedHit, { sessionId }: Logged): SessionWithClick | undefined {
  if (sessionId) return traffic.sessions.get(hit.domain.id, sessionId);
  if (hit.click?.hasId) return traffic.sessionsByClick.get(hit.domain.id, hit.click.keys[0]);
  const same = traffic.sessions.values().filter((session) => isSameClick(traffic, session, hit));
  const own = same.find((session) => isFromSender(session, hit));
  return own ?? minBy(same, ({ startedAt }) => Math.abs(+startedAt - +hit.at));
}

/** Adds what the log shows to a visit that the tracker has not reported. False when nothing was new. */
function mergeFetched(session: SessionWithClick, logged: Logged): boolean {
  const { logOnly: known, findings = [] } = session.evidence;
  const isProven = findings.some(({ strength }) => strength === 'proof');
  const logOnly = {
    assets: logged.assets || (known?.assets ?? false),
    pages: union(known?.pages, logged.pages).slice(0, MOST_LOGGED_PAGES),
    waiting: (known?.waiting ?? !isProven) && +logged.readAt - +session.startedAt < TRACKER_WAIT,
  };
  if (isEqual(logOnly, known)) return false;
  session.evidence = { ...session.evidence, logged: true, logOnly };
  session.pageViews = 1 + logOnly.pages.length;
  return true;
}

function openClick(traffic: Traffic, hit: AdmittedHit, logged: Logged): Placed | null {
  const isPreview = LINK_PREVIEW.test(hit.device.userAgent ?? '');
  if (isPreview && !isFromPlatform(hit.landing.ad?.platform, hit.referrer)) return null;
  if (!mayBeNewClick(traffic, hit, sessionUnderWay(traffic, hit))) return null;
  const session = openSession(traffic, hit, true);
  session.evidence = observe(session.evidence, hit.hit, hit.findings);
  mergeFetched(session, logged);
  return { session, effect: 'opened' };
}

/** The tracker has seen more than a log can add to the verdict, so the line is only noted. */
function noteLine(traffic: Traffic, hit: AdmittedHit, session: SessionWithClick): Placed {
  const { logged, loggedFrom } = session.evidence;
  if (!logged) session.evidence = { ...session.evidence, logged: true };
  if (hit.click?.anonymousId && !hit.fromProxy && loggedFrom === undefined) {
    session.evidence = { ...session.evidence, loggedFrom: hashAddress(hit, hit.ip) };
    // By this a reload's line finds the click.
    if (hit.ip !== session.ip) pointToSession(traffic, hit.click.anonymousId, session, hit.at);
  }
  return { session, effect: logged ? 'none' : 'late' };
}

/** Finds or opens the click that a log shows. Null if it is none, as when a stranger opens a click's link. */
export function placeLogged(traffic: Traffic, hit: AdmittedHit, logged: Logged): Placed | null {
  const session = knownSession(traffic, hit, logged);
  if (!session) return openClick(traffic, hit, logged);
  if (!isSameVisitor(hit, session)) return null;

  const { evidence, click, userAgent } = session;
  if (!evidence.logOnly) return noteLine(traffic, hit, session);
  // Its address has since turned out to be a proxy's.
  if (logged.sessionId && hit.fromProxy && hit.ip === session.ip && !isHiddenInLog(session)) {
    moveToSender(traffic, hit, session);
    return { session, effect: 'identified' };
  }
  // The line was first read before its proxy had been named.
  if (isHiddenInLog(session) && !hit.fromProxy && hit.ip !== session.ip) {
    moveToSender(traffic, hit, session);
    if (click?.fake) session.evidence = { ...session.evidence, blockWithheld: true };
    mergeFetched(session, logged);
    return { session, effect: 'identified' };
  }
  if (userAgent === hit.device.userAgent && mergeFetched(session, logged)) return { session, effect: 'continued' };
  return { session, effect: evidence.blockWithheld && click?.confirmed ? 'confirmed' : 'none' };
}
