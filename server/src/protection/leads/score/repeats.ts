import { compact } from 'lodash-es';
import { DAY, MINUTE } from '../../../core/clock';
import { POINTS, type Finding } from './finding';

export const BURST_WINDOW = 2 * MINUTE;
const SMALLEST_BURST = 8;
const BURST_OVER_USUAL = 10;

/** What the domain's earlier leads say about this one. */
export interface LeadHistory {
  /** Leads with this e-mail address or phone number in the last day. */
  repeats: number;
  /** Other first names that came with either. */
  otherNames: number;
  /** The user's latest label on a lead with either is Fake. */
  markedFake: boolean;
  /** Leads on this form within `BURST_WINDOW`, and within a day. */
  formRecent: number;
  formToday: number;
}

export const NO_HISTORY: LeadHistory = { repeats: 0, otherNames: 0, markedFake: false, formRecent: 0, formToday: 0 };

export function judgeRepeats({ repeats, otherNames, markedFake, formRecent, formToday }: LeadHistory): Finding[] {
  const { deliberate, odd, slip, hint } = POINTS;
  const usual = ((formToday - formRecent) * BURST_WINDOW) / DAY;
  return compact<Finding>([
    markedFake && { code: 'contact_marked_fake', points: deliberate },
    // A couple may share a phone, and anyone may send a form twice.
    otherNames > 0 && { code: 'contact_renamed', points: otherNames > 1 ? deliberate : slip },
    repeats > 0 && { code: 'contact_repeated', points: repeats > 3 ? deliberate : repeats > 1 ? odd : hint },
    formRecent >= Math.max(SMALLEST_BURST, BURST_OVER_USUAL * usual) && { code: 'form_burst', points: hint },
  ]);
}
