import type { ClickPlatform, DeviceType, Flags } from '@clickweir/contract';
import { defineTable } from '../db/table';
import type { Observations } from '../scoring/observations';
import type { Verdict } from '../scoring/visit';

/** One address with one device. Its counts run from `firstSeen`. */
export interface VisitorRow {
  domainId: string;
  id: string;
  ip: string;
  deviceFingerprint: string;
  country: string | null;
  city: string | null;
  isp: string | null;
  asn: number | null;
  deviceType: DeviceType;
  browser: string | null;
  os: string | null;
  flags: Flags;
  riskScore: number;
  firstSeen: Date;
  lastSeen: Date;
  sessionCount: number;
  adClicks: number;
  fakeClicks: number;
  pageViews: number;
  durationSec: number | null;
  lastSessionId: string | null;
  /** Newest first. Kept here so that a visitor with a million sessions costs no more than a new one. */
  recentSessions: [sessionId: string, riskScore: number][];
  /** A block covered it after one of its hits. */
  metBlock: boolean;
}

export interface SessionRow extends Verdict {
  domainId: string;
  id: string;
  visitorId: string;
  startedAt: Date;
  lastHitAt: Date;
  ip: string;
  deviceFingerprint: string;
  userAgent: string | null;
  country: string | null;
  deviceType: DeviceType;
  /** Null until a hit reports it: a lost closing hit is not a bounce. */
  durationSec: number | null;
  interactions: number | null;
  pageViews: number;
  converted: boolean;
  landingPath: string;
  /** The host of another site, without `www.`. */
  referrer: string | null;
  utmSource: string | null;
  utmMedium: string | null;
  utmCampaign: string | null;
  fbclid: string | null;
  adClick: boolean;
  /** This and the fields down to `placement` are set on ad clicks, and on those denied. */
  platform: ClickPlatform | null;
  gclid: string | null;
  /** A hash of what makes the click one of a kind. */
  clickKey: number | null;
  keyword: string | null;
  /** The platform's own id. */
  campaignId: string | null;
  adNetwork: string | null;
  placement: string | null;
  /** The domain's threshold when the session arrived. */
  threshold: number;
  /** What the score was made from, so that it can be made again. */
  evidence: Observations;
  /** An IP or range block covered the address on arrival. */
  underBlock: boolean;
  /** This click got its address blocked. */
  causedBlock: boolean;
  /** The device was blocked on arrival, so the session is not among the ad clicks. It can still be fake. */
  denied: boolean;
  /** Google's click report holds the click. */
  confirmed: boolean;
  /** The block that covered the address on arrival was on Google's list. */
  excluded: boolean;
  /** Auto-block was on when it arrived. */
  guarded: boolean;
}

/** A page view, remembered so that its later hits and resends find their session. */
export interface ViewRow {
  domainId: string;
  id: string;
  sessionId: string;
  openedAt: Date;
  seconds: number | null;
  interactions: number | null;
}

export const visitorsTable = defineTable<VisitorRow>('visitors', {
  domainId: 'uuid',
  id: 'uuid',
  ip: 'inet',
  deviceFingerprint: 'text',
  country: 'text',
  city: 'text',
  isp: 'text',
  asn: 'bigint',
  deviceType: 'text',
  browser: 'text',
  os: 'text',
  flags: 'jsonb',
  riskScore: 'smallint',
  firstSeen: 'timestamptz',
  lastSeen: 'timestamptz',
  sessionCount: 'integer',
  adClicks: 'integer',
  fakeClicks: 'integer',
  pageViews: 'bigint',
  durationSec: 'bigint',
  lastSessionId: 'uuid',
  recentSessions: 'json',
  metBlock: 'boolean',
});

export const sessionsTable = defineTable<SessionRow>('sessions', {
  domainId: 'uuid',
  id: 'uuid',
  visitorId: 'uuid',
  startedAt: 'timestamptz',
  lastHitAt: 'timestamptz',
  ip: 'inet',
  deviceFingerprint: 'text',
  userAgent: 'text',
  country: 'text',
  deviceType: 'text',
  durationSec: 'integer',
  interactions: 'integer',
  pageViews: 'integer',
  converted: 'boolean',
  landingPath: 'text',
  referrer: 'text',
  utmSource: 'text',
  utmMedium: 'text',
  utmCampaign: 'text',
  adClick: 'boolean',
  platform: 'text',
  gclid: 'text',
  fbclid: 'text',
  clickKey: 'bigint',
  keyword: 'text',
  campaignId: 'text',
  adNetwork: 'text',
  placement: 'text',
  riskScore: 'smallint',
  reasons: 'json',
  baseScore: 'smallint',
  addressKind: 'text',
  threshold: 'smallint',
  evidence: 'json',
  fake: 'boolean',
  underBlock: 'boolean',
  causedBlock: 'boolean',
  denied: 'boolean',
  confirmed: 'boolean',
  excluded: 'boolean',
  guarded: 'boolean',
});

export const viewsTable = defineTable<ViewRow>('views', {
  domainId: 'uuid',
  id: 'uuid',
  sessionId: 'uuid',
  openedAt: 'timestamptz',
  seconds: 'integer',
  interactions: 'integer',
});
