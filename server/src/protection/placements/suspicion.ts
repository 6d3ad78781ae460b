import type { Suspicion } from '@clickweir/contract';
import { partition, sumBy } from 'lodash-es';
import { surprise } from '../scoring/signals/statistics';

/** A placement's clicks. Those that are neither readers nor non-readers ended in a way that we do not know. */
export interface Readership {
  value: string;
  adClicks: number;
  readers: number;
  nonReaders: number;
  /** The non-readers who ran no script, sat on the page without touching it, or converted all the same. */
  unattended: number;
}

/** Fewer visits than this say nothing, of one placement or of all the others. */
const FEWEST_VISITS = { own: 15, others: 20 };
/** Honest publishers differ severalfold in how many of their visitors read. A suspect has under a tenth of the usual. */
const FAR_BELOW = 0.1;
/** Bad luck is this unlikely to explain it, since a domain can have thousands of placements. */
const CHANCE = 1 / 10_000;
/** This is enough when its non-readers also behave like programs, far more often than other placements' do. */
const CHANCE_WHEN_UNATTENDED = 1 / 100;
const LEAST_UNATTENDED = 0.1;
/** Display visitors mostly bounce, so bots that pretend to read cannot raise what is asked of the others past this. */
const MOST_EXPECTED = 0.5;

const visitsOf = ({ readers, nonReaders }: Readership): number => readers + nonReaders;
const shareOf = (placements: Readership[]): number => sumBy(placements, 'readers') / sumBy(placements, visitsOf);

/** The share of readers to expect, at the low end of what so many visits allow. */
function expectedShare(placements: Readership[]): number {
  const share = shareOf(placements);
  return Math.min(share - Math.sqrt((share * (1 - share)) / sumBy(placements, visitsOf)), MOST_EXPECTED);
}

function isBeyondBadLuck(row: Readership, usual: { readers: number; unattended: number }): boolean {
  const unread = surprise(row.nonReaders, visitsOf(row), 1 - usual.readers);
  const unattended = surprise(row.unattended, row.nonReaders, usual.unattended);
  return unread >= -Math.log(CHANCE_WHEN_UNATTENDED) && unread + unattended >= -Math.log(CHANCE);
}

/** The placements whose visitors hardly ever read, on a domain where those of other placements do. */
export function findSuspects<Row extends Readership>(placements: Row[]): (Row & Pick<Suspicion, 'readersElsewhere'>)[] {
  // Those that could be suspects are left out of the comparison, or junk placements would cover for each other.
  const isFarBelow = (row: Row, usual: number): boolean =>
    visitsOf(row) >= FEWEST_VISITS.own && shareOf([row]) < FAR_BELOW * usual;
  const [unread, others] = partition(placements, (row) => isFarBelow(row, MOST_EXPECTED));
  if (sumBy(others, visitsOf) < FEWEST_VISITS.others) return [];
  const unattended = sumBy(others, 'unattended') / Math.max(1, sumBy(others, 'nonReaders'));
  const usual = { readers: expectedShare(others), unattended: Math.max(unattended, LEAST_UNATTENDED) };
  const readersElsewhere = Math.max(1, Math.round(100 * shareOf(others)));
  return unread
    .filter((row) => isFarBelow(row, shareOf(others)))
    .filter((row) => isBeyondBadLuck(row, usual))
    .map((row) => ({ ...row, readersElsewhere }));
}

/**
 * Google's report does not tell apart the domains that share a campaign. If the placement's visitors do read on the
 * other domains, the reported clicks are taken for those visitors', and bear out none of the suspect's.
 */
export function ownShareOfReport(suspect: Readership, onOtherDomains: Readership[]): number {
  const all = [suspect, ...onOtherDomains];
  return shareOf(all) < FAR_BELOW * MOST_EXPECTED ? suspect.adClicks / sumBy(all, 'adClicks') : 0;
}

/** Google's report lags and leaves out the clicks that it refunds. Many of the clicks in it never reach the site. */
const REPORTED_PER_SEEN = { least: 0.7, most: 2 };

/**
 * A visitor can write any placement into the address. With far fewer clicks in Google's report, ours are forged. With
 * far more, ours may be a forged few that stand for a crowd which we never saw.
 */
export function agreesWithReport(seen: number, reported: number): boolean {
  return reported >= REPORTED_PER_SEEN.least * seen && reported <= REPORTED_PER_SEEN.most * seen;
}
