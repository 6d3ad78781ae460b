import { coversHost } from '../domains/hostname';
import { timeOrderedId } from '../visitors/ids';
import type { SessionRow, VisitorRow } from '../visitors/model';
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
    flags: network.flags,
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

export function newSession(opening: AdmittedHit, visitorId: string, adClick: boolean): SessionRow {
  const { domain, device, landing, referrer } = opening;
  const ad = adClick ? landing.ad : null;
  return {
    domainId: domain.id,
    id: timeOrderedId(opening.viewBegan),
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
    referrer: referrer && !coversHost(domain.hostname, referrer) ? referrer : null,
    utmSource: landing.utmSource,
    utmMedium: landing.utmMedium,
    utmCampaign: landing.utmCampaign,
    fbclid: landing.fbclid,
    adClick,
    platform: ad?.platform ?? null,
    gclid: ad?.gclid ?? null,
    clickKey: (ad && opening.click?.keys[0]) ?? null,
    keyword: ad?.keyword ?? null,
    campaignId: ad?.campaignId ?? null,
    adNetwork: ad?.network ?? null,
    placement: ad?.placement ?? null,
    riskScore: 0,
    reasons: [],
    baseScore: null,
    addressKind: null,
    threshold: domain.fraudThreshold,
    evidence: { addressStandIn: opening.addressStandIn },
    fake: false,
    underBlock: false,
    causedBlock: false,
    denied: false,
    confirmed: false,
    excluded: false,
    guarded: domain.autoBlock,
  };
}
