import type { DeviceType } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import type { Observations } from '../scoring/observations';
import type { Verdict } from '../scoring/visit';
import type { PackedFlags } from './flags';

/** One address with one device. Its counts run from `firstSeen`. */
export const visitors = defineModel('visitors', {
  domainId: column.uuid.key(),
  id: column.uuid.key(),
  ip: column.inet,
  deviceFingerprint: column.text,
  country: column.text.nullable(),
  city: column.text.nullable(),
  isp: column.text.nullable(),
  asn: column.bigint.nullable(),
  deviceType: column.text.of<DeviceType>(),
  browser: column.text.nullable(),
  os: column.text.nullable(),
  flags: column.text.of<PackedFlags>(),
  riskScore: column.smallint,
  firstSeen: column.timestamp,
  lastSeen: column.timestamp,
  sessionCount: column.integer,
  adClicks: column.integer,
  fakeClicks: column.integer,
  pageViews: column.bigint,
  durationSec: column.bigint.nullable(),
  lastSessionId: column.uuid.nullable(),
  /** Newest first. Kept here so that a visitor with a million sessions costs no more than a new one. */
  recentSessions: column.json.of<[sessionId: string, riskScore: number][]>(),
  /** A block covered it after one of its hits. */
  metBlock: column.boolean,
});
export type VisitorRow = RowOf<typeof visitors>;

export const sessions = defineModel('sessions', {
  domainId: column.uuid.key(),
  id: column.uuid.key(),
  visitorId: column.uuid,
  startedAt: column.timestamp,
  lastHitAt: column.timestamp,
  ip: column.inet,
  deviceFingerprint: column.text,
  userAgent: column.text.nullable(),
  country: column.text.nullable(),
  deviceType: column.text.of<DeviceType>(),
  /** Null until a hit reports it: a lost closing hit is not a bounce. */
  durationSec: column.integer.nullable(),
  interactions: column.integer.nullable(),
  pageViews: column.integer,
  converted: column.boolean,
  landingPath: column.text,
  /** The host of another site, without `www.`. */
  referrer: column.text.nullable(),
  utmSource: column.text.nullable(),
  utmMedium: column.text.nullable(),
  utmCampaign: column.text.nullable(),
  fbclid: column.text.nullable(),
  riskScore: column.smallint,
  reasons: column.json.of<Verdict['reasons']>(),
  baseScore: column.smallint.nullable(),
  addressKind: column.text.nullable().of<Verdict['addressKind']>(),
  /** The domain's threshold when the session arrived. */
  threshold: column.smallint,
  /** What the score was made from, so that it can be made again. */
  evidence: column.json.of<Observations>(),
  /** An IP or range block covered the address on arrival. */
  underBlock: column.boolean,
  /** The device was blocked on arrival, so the session is not among the ad clicks. */
  denied: column.boolean,
});
export type SessionRow = RowOf<typeof sessions>;

/** A page view, remembered so that its later hits and resends find their session. */
export const views = defineModel('views', {
  domainId: column.uuid.key(),
  id: column.uuid.key(),
  sessionId: column.uuid,
  openedAt: column.timestamp,
  seconds: column.integer.nullable(),
  interactions: column.integer.nullable(),
});
export type ViewRow = RowOf<typeof views>;
