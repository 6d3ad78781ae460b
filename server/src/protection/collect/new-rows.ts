import { coversHost } from '../../accounts/domains/hostname';
import type { ClickRow, SessionWithClick } from '../traffic/clicks';
import { packFlags } from '../traffic/flags';
import { timeOrderedId } from '../traffic/ids';
import type { VisitorRow } from '../traffic/model';
import type { AdmittedHit } from './steps/admit';

export function newVisitor({ domain, ip, deviceFingerprint, network, device, viewBegan }: AdmittedHit): VisitorRow {
  return {
    domainId: domain.id,
    id: timeOrderedId(viewBegan),
    ip,
    deviceFingerprint,
    country: network.country,
    city: network.city,
    isp: network.isp,
    asn: network.asn,
    deviceType: device.type,
    browser: device.browser,
    os: device.os,
    flags: packFlags(network.flags),
    riskScore: 0,
    firstSeen: viewBegan,
    lastSeen: viewBegan,
    sessionCount: 0,
    adClicks: 0,
    fakeClicks: 0,
    pageViews: 0,
    durationSec: null,
    lastSessionId: null,
    recentSessions: [],
    metBlock: false,
  };
}

function newClick(hit: AdmittedHit, id: string): ClickRow | null {
  const { domain, landing, click, viewBegan, network } = hit;
  if (!landing.ad || !click) return null;
  const { clickId, parameters, ...ad } = landing.ad;
  const verdict = { fake: false, causedBlock: false, excluded: false, confirmed: false };
  return {
    domainId: domain.id,
    key: click.keys[0],
    id,
    startedAt: viewBegan,
    guarded: domain.autoBlock,
    visitorIp: hit.ip,
    visitorCountry: network.country,
    visitorDevice: hit.device.type,
    visitorIsp: network.isp,
    visitorDenied: false,
    reasonCodes: null,
    ...verdict,
    ...ad,
  };
}

export function newSession(opening: AdmittedHit, visitorId: string, isClick: boolean): SessionWithClick {
  const { domain, device, landing, referrer } = opening;
  const id = timeOrderedId(opening.viewBegan);
  return {
    domainId: domain.id,
    id,
    visitorId,
    startedAt: opening.viewBegan,
    lastHitAt: opening.at,
    ip: opening.ip,
    deviceFingerprint: opening.deviceFingerprint,
    userAgent: device.userAgent,
    country: opening.network.country,
    deviceType: device.type,
    durationSec: null,
    interactions: null,
    pageViews: 0,
    converted: false,
    landingPath: landing.path,
    referrer: referrer && !coversHost(domain, referrer) ? referrer : null,
    utmSource: landing.utmSource,
    utmMedium: landing.utmMedium,
    utmCampaign: landing.utmCampaign,
    fbclid: landing.fbclid,
    riskScore: 0,
    reasons: [],
    baseScore: null,
    addressKind: null,
    threshold: domain.fraudThreshold,
    evidence: { addressAlias: opening.addressAlias },
    underBlock: false,
    denied: false,
    click: isClick ? newClick(opening, id) : null,
  };
}
