import { addDays, previousSpan, type DomainOverview, type Locale } from '@clickweir/contract';
import { keyBy } from 'lodash-es';
import { domainToUnicode } from 'node:url';
import type { DomainWithRole } from '../../../accounts/domains/roles';
import type { UserRow } from '../../../accounts/users/model';
import type { Dependencies } from '../../../core/dependencies';
import { Format } from '../../../core/format';
import type { Letter } from '../../../core/mail/compose';
import { readOverview } from '../../figures/overview';
import { digestTexts } from './texts';

const MAX_DOMAINS_LISTED = 25;

function describeDomain(week: DomainOverview, rateBefore: number | null, locale: Locale): string {
  const [texts, { count, fraudRate, money }] = [digestTexts[locale], new Format(locale)];
  const comparison = rateBefore === null ? '' : `; ${fraudRate(rateBefore)} ${texts.weekBefore}`;
  const rate = week.fraudRate === null ? '' : ` (${fraudRate(week.fraudRate)}${comparison})`;
  const lines = [
    `${week.displayName} (${domainToUnicode(week.hostname)})`,
    `${texts.adClicks}: ${count(week.adClicks)}`,
    `${texts.fakeClicks}: ${count(week.fakeClicks)}${rate}`,
    week.currency && `${texts.fakeSpend}: ${money(week.fakeSpendMicros, week.currency)}`,
    week.currency && `${texts.savings}: ${money(week.savingsMicros, week.currency)}`,
    ...week.troubles.map((trouble) => `⚠ ${texts.troubles[trouble]}`),
  ];
  return lines.filter(Boolean).join('\n');
}

/** Monday to Sunday in each domain's own zone, trouble first. */
export async function writeDigest(
  deps: Dependencies,
  user: UserRow,
  domains: DomainWithRole[],
  monday: string,
): Promise<Letter> {
  const span = { from: monday, to: addDays(monday, 6) };
  const week = await readOverview(deps, domains, () => span);
  const before = keyBy(await readOverview(deps, domains, () => previousSpan(span)), 'domainId');
  const [texts, format] = [digestTexts[user.locale], new Format(user.locale)];
  const paragraphs = week
    .slice(0, MAX_DOMAINS_LISTED)
    .map((domain) => describeDomain(domain, before[domain.domainId]?.fraudRate ?? null, user.locale));
  if (week.length > MAX_DOMAINS_LISTED) paragraphs.push(texts.more(format.count(week.length - MAX_DOMAINS_LISTED)));
  return {
    subject: texts.subject(format.shortDay(span.from), format.shortDay(span.to)),
    paragraphs,
    action: { label: texts.open, url: `${deps.settings.APP_URL}/domains` },
    footer: texts.footer,
  };
}
