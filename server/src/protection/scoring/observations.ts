import type { Hit, PointerReport } from '@clickweir/contract';
import { sortBy, uniqBy } from 'lodash-es';
import type { BrowserFinding } from './browser';

export const MOST_LOGGED_PAGES = 20;

/** What a browser fetched after an ad's landing page, by the site's log. */
export interface Fetched {
  assets: boolean;
  /** A short hash of each further page, so that a log which is read again adds none. */
  pages: number[];
}

/** A visit's conversions, taken together. */
export interface Converting {
  count: number;
  /** From the landing to the first. */
  seconds: number;
  /** The highest score of their forms' answers. Absent when the site passed none on. */
  answersScore?: number;
  /** What the user has said of them. */
  label?: 'real' | 'fake';
}

/** What a session remembers of its hits so that it can be scored again. Absent is unknown. */
export interface Observations {
  /** The browser sent its stored id, so the device fingerprint names one device. */
  hasDeviceId?: boolean;
  traits?: string;
  timeZone?: string;
  findings?: BrowserFinding[];
  pointer?: PointerReport;
  /** The visitor has left, so a short time is an exit and not a visit still under way. */
  left?: boolean;
  /** The visitor may have given input that the tracker cannot count. */
  unseenInput?: boolean;
  /** Set when the address is taken for a proxy's. The visit's history is then kept under this number. */
  addressAlias?: number;
  conversion?: Converting;
  /** The site's log shows the click. */
  logged?: boolean;
  /** For a tracked click without an id: a hash of the address in its log line, so that it takes no one else's line. */
  loggedFrom?: number;
  /** Set for as long as the tracker has not reported the visit. While it still may, the click is `waiting`. */
  logOnly?: Fetched & { waiting: boolean };
  /** The click is fake, and has blocked nobody because its visitor may have been framed. */
  blockWithheld?: boolean;
}

const STRENGTHS = ['proof', 'strong', 'weak'];

/** A later hit may bring what turns a weak finding into a strong one. */
function strongestOfEach(findings: BrowserFinding[]): BrowserFinding[] {
  const strongestFirst = sortBy(findings, ({ strength }) => STRENGTHS.indexOf(strength));
  return uniqBy(strongestFirst, 'code');
}

/** Adds one hit to what is known of its session. */
export function observe(known: Observations, hit: Hit, findings: BrowserFinding[]): Observations {
  return {
    hasDeviceId: known.hasDeviceId || (hit.device ? true : undefined),
    traits: known.traits ?? hit.traits,
    timeZone: known.timeZone ?? hit.timeZone,
    findings: findings.length > 0 ? strongestOfEach([...(known.findings ?? []), ...findings]) : known.findings,
    pointer: (hit.pointer?.moves ?? 0) > (known.pointer?.moves ?? 0) ? hit.pointer : known.pointer,
    left: known.left || hit.closing,
    unseenInput: known.unseenInput || hit.unseenInput,
    addressAlias: known.addressAlias,
    conversion: known.conversion,
    logged: known.logged,
    loggedFrom: known.loggedFrom,
    blockWithheld: known.blockWithheld,
  };
}
