import type { Reason } from '@clickweir/contract';
import { isCrowded } from '../crowd';
import { graded, strongest, type Evidence, type Signal } from '../evidence';
import { HOUR_SECONDS, type Mark } from '../history/trail';
import { isEngaged } from '../outcome';
import { isCustomer, isForgiven } from './goodwill';

/** The most that a keen shopper clicks. */
const ALLOWANCES = [
  { hours: 1, clicks: 5 },
  { hours: 24, clicks: 7 },
  { hours: 14 * 24, clicks: 11 },
] as const;
const POINTS_PER_EXTRA_CLICK = 30;

/** The other clicks that lie within so many hours of this one. */
export function within(marks: Mark[], own: Mark, hours: number): Mark[] {
  return marks.filter(({ at }) => Math.abs(own.at - at) < hours * HOUR_SECONDS);
}

function excess(marks: Mark[], own: Mark, leeway: number): Reason | null {
  if (marks.length < ALLOWANCES[0].clicks) return null;
  return strongest(
    ALLOWANCES.map(({ hours, clicks: allowed }) => {
      const clicks = within(marks, own, hours).length + 1;
      return graded('click_volume', (clicks - allowed * leeway) * POINTS_PER_EXTRA_CLICK, 100, () => ({
        clicks,
        hours,
      }));
    }),
  );
}

function ofVisitor(evidence: Evidence): Reason | null {
  const { own, trails } = evidence;
  if (trails.device) return excess(trails.device.marks, own, isCustomer(evidence) ? 2 : 1);
  const sameBrowser = trails.address.marks.filter(({ device }) => device === own.device);
  // Without a device id they may be several people with one kind of browser, so those who read are left out.
  const unread = sameBrowser.filter(({ outcome }) => !isEngaged(outcome));
  if (!isCrowded(evidence)) return excess(unread, own, 1);
  return unread.length >= 0.8 * trails.address.marks.length ? excess(unread, own, 2) : null;
}

/** A company's way out through a data centre brings a busy site many clicks, but never such a share of them all. */
const OUTSIZED_SHARE = 0.01;

function ofDataCentre(evidence: Evidence): Reason | null {
  const { own, norm, trails } = evidence;
  const [first] = trails.range?.marks ?? [];
  if (!trails.range || !first || isForgiven(evidence)) return null;
  const { marks } = trails.range;
  const isOutsized = marks.length >= OUTSIZED_SHARE * (norm.clicks - first.serial);
  return isOutsized && !marks.some(({ outcome }) => outcome === 'converted') ? excess(marks, own, 1) : null;
}

/** More clicks than a customer makes, however well each visit imitates one. */
export const clickVolume: Signal = (evidence) => strongest([ofVisitor(evidence), ofDataCentre(evidence)]);
