import type { DeviceType, Flags } from '@clickweir/contract';
import { DataTypes } from 'sequelize';
import { defineModel } from '../../core/db/model';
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

export interface SessionRow extends Omit<Verdict, 'fake'> {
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
  /** The domain's threshold when the session arrived. */
  threshold: number;
  /** What the score was made from, so that it can be made again. */
  evidence: Observations;
  /** An IP or range block covered the address on arrival. */
  underBlock: boolean;
  /** The device was blocked on arrival, so the session is not among the ad clicks. */
  denied: boolean;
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

export const visitors = defineModel<VisitorRow>('visitors', {
  domainId: { type: DataTypes.UUID, primaryKey: true },
  id: { type: DataTypes.UUID, primaryKey: true },
  ip: DataTypes.INET,
  deviceFingerprint: DataTypes.TEXT,
  country: DataTypes.TEXT,
  city: DataTypes.TEXT,
  isp: DataTypes.TEXT,
  asn: DataTypes.BIGINT,
  deviceType: DataTypes.TEXT,
  browser: DataTypes.TEXT,
  os: DataTypes.TEXT,
  flags: DataTypes.JSONB,
  riskScore: DataTypes.SMALLINT,
  firstSeen: DataTypes.DATE,
  lastSeen: DataTypes.DATE,
  sessionCount: DataTypes.INTEGER,
  adClicks: DataTypes.INTEGER,
  fakeClicks: DataTypes.INTEGER,
  pageViews: DataTypes.BIGINT,
  durationSec: DataTypes.BIGINT,
  lastSessionId: DataTypes.UUID,
  recentSessions: DataTypes.JSON,
  metBlock: DataTypes.BOOLEAN,
});

export const sessions = defineModel<SessionRow>('sessions', {
  domainId: { type: DataTypes.UUID, primaryKey: true },
  id: { type: DataTypes.UUID, primaryKey: true },
  visitorId: DataTypes.UUID,
  startedAt: DataTypes.DATE,
  lastHitAt: DataTypes.DATE,
  ip: DataTypes.INET,
  deviceFingerprint: DataTypes.TEXT,
  userAgent: DataTypes.TEXT,
  country: DataTypes.TEXT,
  deviceType: DataTypes.TEXT,
  durationSec: DataTypes.INTEGER,
  interactions: DataTypes.INTEGER,
  pageViews: DataTypes.INTEGER,
  converted: DataTypes.BOOLEAN,
  landingPath: DataTypes.TEXT,
  referrer: DataTypes.TEXT,
  utmSource: DataTypes.TEXT,
  utmMedium: DataTypes.TEXT,
  utmCampaign: DataTypes.TEXT,
  fbclid: DataTypes.TEXT,
  riskScore: DataTypes.SMALLINT,
  reasons: DataTypes.JSON,
  baseScore: DataTypes.SMALLINT,
  addressKind: DataTypes.TEXT,
  threshold: DataTypes.SMALLINT,
  evidence: DataTypes.JSON,
  underBlock: DataTypes.BOOLEAN,
  denied: DataTypes.BOOLEAN,
});

export const views = defineModel<ViewRow>('views', {
  domainId: { type: DataTypes.UUID, primaryKey: true },
  id: { type: DataTypes.UUID, primaryKey: true },
  sessionId: DataTypes.UUID,
  openedAt: DataTypes.DATE,
  seconds: DataTypes.INTEGER,
  interactions: DataTypes.INTEGER,
});
