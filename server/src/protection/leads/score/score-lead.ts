import type { AnswerKind, LeadAnswer, LeadReason } from '@clickweir/contract';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
import { compact, orderBy, sumBy, uniq, uniqBy } from 'lodash-es';
import { emailKey, isNamedAfter, judgeEmail } from './email';
import { POINTS, type Finding } from './finding';
import { judgeFreeText, type Typed } from './free-text';
import { judgeName } from './name';
import { judgePhone, phoneKey } from './phone';
import { judgeRepeats, NO_HISTORY, type LeadHistory } from './repeats';
import { wordsOf } from './text';

export interface LeadEvidence {
  answers: LeadAnswer[];
  /** ISO codes of the countries where the form's phone numbers are expected, the likeliest first. */
  countries: string[];
  history?: LeadHistory;
}

/** What ties a lead to others from the same person. */
export interface ContactKeys {
  nameKey: string | null;
  emailKey: string | null;
  phoneKey: string | null;
}

// A lead is stored whole, but only this much is judged, which bounds the time that any answer can take.
const JUDGED_VALUES = 100;
const JUDGED_LENGTH: Record<AnswerKind, number> = {
  name: 200,
  email: 254,
  phone: 100,
  website: 500,
  business: 200,
  choice: 200,
  other: 2000,
};
const FROM_TESTING_TOOL = /^<test lead: dummy data|^test@(meta|fb)\.com$/i;

function typedIn(answers: LeadAnswer[]): Typed[] {
  return answers
    .flatMap(({ kind, values }) =>
      uniq(values).map((value) => ({ kind, text: value.trim().slice(0, JUDGED_LENGTH[kind]) })),
    )
    .filter(({ text }) => text !== '')
    .slice(0, JUDGED_VALUES);
}

function textsOf(typed: Typed[], wanted: AnswerKind): string[] {
  return typed.filter(({ kind }) => kind === wanted).map(({ text }) => text);
}

const dialled = (countries: string[]): CountryCode[] => countries.filter((country) => isSupportedCountry(country));

export function contactKeysOf({ answers, countries }: LeadEvidence): ContactKeys {
  const typed = typedIn(answers);
  const first = (kind: AnswerKind): string => textsOf(typed, kind)[0] ?? '';
  return {
    nameKey: wordsOf(first('name'))[0] ?? null,
    emailKey: emailKey(first('email')),
    phoneKey: phoneKey(first('phone'), dialled(countries)),
  };
}

/** The weightiest finding of each kind, scaled down when together they pass 100. */
function reasonsFrom(findings: Finding[]): LeadReason[] {
  const isSupported = findings.some(({ points, needsSupport }) => !needsSupport && points >= POINTS.odd);
  const counted = findings.filter(({ needsSupport }) => isSupported || !needsSupport);
  const ranked = uniqBy(orderBy(counted, 'points', 'desc'), 'code');
  const total = sumBy(ranked, 'points');
  const scaled = ranked.map(({ code, points }) => ({ code, points: Math.floor(points * Math.min(1, 100 / total)) }));
  const remainder = Math.min(total, 100) - sumBy(scaled, 'points');
  return scaled.map((reason, rank) => (rank === 0 ? { ...reason, points: reason.points + remainder } : reason));
}

/** Scores a lead from 0 to 100. A question that the form did not ask, or that was left empty, adds nothing. */
export function scoreLead({ answers, countries, history = NO_HISTORY }: LeadEvidence): {
  fraudScore: number;
  reasons: LeadReason[];
} {
  const typed = typedIn(answers);
  if (typed.some(({ text }) => FROM_TESTING_TOOL.test(text)))
    return { fraudScore: 100, reasons: [{ code: 'test_lead', points: 100 }] };

  const name = textsOf(typed, 'name').join(' ');
  const emails = textsOf(typed, 'email');
  const vouchedFor = emails.some((email) => !judgeEmail(email, name) && isNamedAfter(email, name));
  const reasons = reasonsFrom(
    compact([
      name !== '' && judgeName(name, vouchedFor),
      ...emails.map((email) => judgeEmail(email, name)),
      ...textsOf(typed, 'phone').map((phone) => judgePhone(phone, dialled(countries), vouchedFor)),
      ...judgeFreeText(typed),
      ...judgeRepeats(history),
    ]),
  );
  return { fraudScore: sumBy(reasons, 'points'), reasons };
}
