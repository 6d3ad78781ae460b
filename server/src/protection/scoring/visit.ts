import type { ClickPlatform, Reason } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import type { NetworkFacts } from '../network/facts';
import type { Observations } from './observations';

export type ProtectedDomain = Pick<DomainRow, 'id' | 'salt' | 'autoBlock' | 'blockDays' | 'rules' | 'holdout'>;

/** Who is visiting: enough to find their click history and their blocks. */
export interface Caller {
  domain: Pick<DomainRow, 'id'>;
  ip: string;
  /** Without a device id it stands for this kind of browser at this address. */
  deviceFingerprint: string;
  network: NetworkFacts;
  evidence: Pick<Observations, 'hasDeviceId' | 'traits' | 'timeZone' | 'addressAlias'>;
}

/** Of two callers on one domain. */
export function isSameCaller(a: Caller, b: Caller): boolean {
  return (
    a.ip === b.ip &&
    a.deviceFingerprint === b.deviceFingerprint &&
    !a.evidence.hasDeviceId === !b.evidence.hasDeviceId &&
    a.evidence.traits === b.evidence.traits &&
    a.evidence.timeZone === b.evidence.timeZone &&
    a.evidence.addressAlias === b.evidence.addressAlias
  );
}

/** A session as it stands after its latest hit. */
export interface Visit extends Caller {
  domain: ProtectedDomain;
  id: string;
  visitorId: string;
  evidence: Observations;
  startedAt: Date;
  lastHitAt: Date;
  /** When a log told us of it, which may be long after. */
  readAt?: Date;
  userAgent: string | null;
  /** A blocked device's clicks are scored as ad clicks too. One that waits for the tracker is not, yet. */
  adClick: boolean;
  platform: ClickPlatform | null;
  keyword: string | null;
  referrer: string | null;
  /** The domain's threshold when the session began. */
  threshold: number;
  durationSec: number | null;
  interactions: number | null;
  pageViews: number;
  converted: boolean;
}

/** What the advertiser's rules need to know of an address. Null is an ordinary one. */
export type AddressKind = 'allowed' | 'vpn' | 'shared' | null;

export interface Verdict {
  riskScore: number;
  reasons: Reason[];
  fake: boolean;
  /** The score without the advertiser's rules, where they changed it. Rehearsals start from it. */
  baseScore: number | null;
  addressKind: AddressKind;
}
