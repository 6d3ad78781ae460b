/** Spammers convert too. A conversion speaks for its visit only when none of these doubts applies. */
import { LIKELY_FAKE_LEAD, type Reason } from '@clickweir/contract';
import { compact, sumBy } from 'lodash-es';
import { isDataCentre } from './address';
import { graded, reason, strongest } from './evidence';
import { HOUR_SECONDS, type ClickHistory, type ConvertedVisit } from './history/click-history';
import type { Visit } from './visit';

/** Too short to read an offer and fill in a form. */
export const HASTY_SECONDS = 10;
const MOST_TAPS_TO_CALL = 3;

/** What a keen customer may send, and the points for each one more. Someone who orders daily never reaches 50. */
const ALLOWANCES = [
  { hours: 24, allowed: 3, points: 70, most: 100, countOf: ({ hasty }: ConvertedVisit) => Number(hasty) },
  { hours: 24, allowed: 5, points: 25, most: 100, countOf: ({ count }: ConvertedVisit) => count },
  { hours: 7 * 24, allowed: 8, points: 20, most: 45, countOf: ({ count }: ConvertedVisit) => count },
];

/** In SQL, of a session. */
export const HAS_BELIEVED_CONVERSION = `(converted
  and reasons::text !~ '"(marked_fake|instant_conversion|junk_answers|repeat_conversions)"')`;

function mayBeCall({ userAgent, interactions, evidence }: Visit): boolean {
  const isForm = evidence.conversion?.answersScore !== undefined;
  return !isForm && Boolean(userAgent?.includes('Mobi')) && (interactions ?? 0) <= MOST_TAPS_TO_CALL;
}

function tooMany(own: ConvertedVisit, device: ClickHistory | undefined): Reason | null {
  const visits = [...(device?.conversions ?? []).filter(({ click, at }) => click !== own.click && at <= own.at), own];
  return strongest(
    ALLOWANCES.map(({ hours, allowed, points, most, countOf }) => {
      const recent = visits.filter(({ at }) => own.at - at < hours * HOUR_SECONDS);
      const conversions = sumBy(recent, countOf);
      return graded('repeat_conversions', (conversions - allowed) * points, most, () => ({ conversions, hours }));
    }),
  );
}

export function doubtsAbout(visit: Visit, own: ConvertedVisit, device: ClickHistory | undefined): Reason[] {
  const { seconds = 0, answersScore = 0, label } = visit.evidence.conversion ?? {};
  if (label === 'real') return [];
  const isInstant = own.hasty && isDataCentre(visit.network) && !mayBeCall(visit);
  return compact([
    label === 'fake' && reason('marked_fake', 100),
    isInstant && reason('instant_conversion', 40, { seconds }),
    answersScore >= LIKELY_FAKE_LEAD && reason('junk_answers', 50),
    tooMany(own, device),
  ]);
}
