import type { Reason } from '@clickweir/contract';
import { isDataCentre } from '../address';
import { isCrowded, shareOfClicks } from '../crowd';
import { graded, strongest, type Evidence, type Signal } from '../evidence';
import type { ClickRecord } from '../history/click-history';
import { isEngaged } from '../outcome';
import { isCustomer, isForgiven } from './goodwill';
import { within } from './timing';

/** The most that a keen shopper clicks. */
const ALLOWANCES = [
  { hours: 1, clicks: 5 },
  { hours: 24, clicks: 7 },
  { hours: 14 * 24, clicks: 11 },
] as const;
const POINTS_PER_EXTRA_CLICK = 30;

function excess(records: ClickRecord[], own: ClickRecord, leeway: number): Reason | null {
  if (records.length < ALLOWANCES[0].clicks) return null;
  return strongest(
    ALLOWANCES.map(({ hours, clicks: allowed }) => {
      const clicks = within(records, own, hours).length + 1;
      return graded('click_volume', (clicks - allowed * leeway) * POINTS_PER_EXTRA_CLICK, 100, () => ({
        clicks,
        hours,
      }));
    }),
  );
}

function ofVisitor(evidence: Evidence): Reason | null {
  const { own, histories } = evidence;
  if (histories.device) return excess(histories.device.records, own, isCustomer(evidence) ? 2 : 1);
  const sameBrowser = histories.address.records.filter(({ device }) => device === own.device);
  // Without a device id they may be several people with one kind of browser, so those who read are left out.
  const unread = sameBrowser.filter(({ outcome }) => !isEngaged(outcome));
  const unbrowsed = unread.filter(({ browsed }) => !browsed);
  // A further page in a log is easily acted out, so it only doubles the allowance.
  if (!isCrowded(evidence)) return strongest([excess(unbrowsed, own, 1), excess(unread, own, 2)]);
  return unbrowsed.length >= 0.8 * histories.address.records.length ? excess(unbrowsed, own, 2) : null;
}

/** A company's way out through a data centre brings a busy site many clicks, but never such a share of them all. */
const OUTSIZED_SHARE = 0.01;

function ofDataCentre(evidence: Evidence): Reason | null {
  const { range } = evidence.histories;
  if (!range || !isDataCentre(evidence.network) || isForgiven(evidence)) return null;
  const hasBought = range.records.some(({ outcome }) => outcome === 'converted');
  return hasBought || shareOfClicks(evidence, range) < OUTSIZED_SHARE ? null : excess(range.records, evidence.own, 1);
}

/** More clicks than a customer makes, however well each visit imitates one. */
export const clickVolume: Signal = (evidence) => strongest([ofVisitor(evidence), ofDataCentre(evidence)]);
