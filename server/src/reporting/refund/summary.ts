import { dayOf, reasonTitle, type Locale, type RefundPack } from '@clickweir/contract';
import { compact, orderBy } from 'lodash-es';
import { domainToUnicode } from 'node:url';
import type { DomainRow } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import { Format } from '../../core/format';
import { layOutChart } from '../documents/chart';
import type { Table } from '../documents/page';
import type { Claim } from './claim';
import { readFindings, type Findings } from './findings';
import { claimedClicks, readRefundPack, type AffectedCampaign } from './pack';
import { summaryPage } from './page';
import { refundTexts } from './texts';

const costOf = ({ fakeSpendMicros, deniedMicros }: RefundPack | AffectedCampaign['sums']): number | null =>
  fakeSpendMicros === null || deniedMicros === null ? null : fakeSpendMicros + deniedMicros;

function campaignTable(campaigns: AffectedCampaign[], pack: RefundPack, locale: Locale): Table {
  const [texts, format] = [refundTexts[locale], new Format(locale)];
  const isPriced = costOf(pack) !== null;
  return {
    headings: [texts.campaigns, texts.claimedClicks, texts.cost],
    rows: orderBy(campaigns, ({ sums }) => claimedClicks(sums), 'desc').map(({ name, externalId, sums }) => [
      name ? `${name} (${externalId})` : (externalId ?? texts.unknownCampaign),
      format.count(claimedClicks(sums)),
      format.money(isPriced ? costOf(sums) : null, pack.currency),
    ]),
  };
}

function findingTables(findings: Findings, locale: Locale): Table[] {
  const [texts, { count }] = [refundTexts[locale], new Format(locale)];
  return (['keywords', 'placements', 'addresses', 'reasons'] as const).map((list) => {
    const found = findings[list];
    const outOf = found[0]?.outOf ?? 0;
    return {
      headings: [texts[list], texts.claimedClicks, texts.confirmed],
      rows: found.map(({ value, clicks, confirmed }) => [
        list === 'reasons' ? reasonTitle(value, locale) : value,
        count(clicks),
        count(confirmed),
      ]),
      note: outOf > found.length ? texts.shown(count(found.length), count(outOf)) : undefined,
    };
  });
}

/** The paragraph for the user to paste into Google's form. */
function explain(site: string, pack: RefundPack, findings: Findings, locale: Locale): string {
  const [texts, format] = [refundTexts[locale], new Format(locale)];
  if (claimedClicks(pack) === 0) return texts.nothingFound;
  const signs = findings.reasons.slice(0, 3).map(({ value }) => reasonTitle(value, locale));
  const sentences = [
    texts.judged({
      site,
      from: format.day(pack.period.from),
      to: format.day(pack.period.to),
      adClicks: format.count(pack.adClicks),
      fakeClicks: format.count(pack.fakeClicks),
      rate: format.fraudRate(pack.fraudRate),
    }),
    pack.deniedClicks > 0 && texts.alsoDenied(format.count(pack.deniedClicks)),
    texts.addressCount(format.count(findings.addresses[0]?.outOf ?? 0)),
    signs.length > 0 && texts.signs(signs.join('; ')),
    texts.closing,
  ];
  return compact(sentences).join(' ');
}

export async function writeRefundSummary(
  deps: Dependencies,
  domain: DomainRow,
  claim: Claim,
  { email, locale }: { email: string; locale: Locale },
): Promise<string> {
  const { period } = claim;
  const site = domainToUnicode(domain.hostname);
  const { pack, campaigns } = await readRefundPack(deps, claim);
  const findings = await readFindings(deps, claim);
  const [texts, format] = [refundTexts[locale], new Format(locale)];
  const customerId = pack.customerId?.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1-$2-$3');
  const tables = [campaignTable(campaigns, pack, locale), ...findingTables(findings, locale)];
  return summaryPage({
    locale,
    texts,
    site,
    tiles: [
      { label: texts.adClicks, value: format.count(pack.adClicks) },
      { label: texts.fakeClicks, value: format.count(pack.fakeClicks) },
      { label: texts.fraudRate, value: format.fraudRate(pack.fraudRate) },
      ...(pack.deniedClicks > 0 ? [{ label: texts.deniedClicks, value: format.count(pack.deniedClicks) }] : []),
      { label: texts.cost, value: format.money(costOf(pack), pack.currency) },
      ...(pack.invalidClicks === null ? [] : [{ label: texts.invalidClicks, value: format.count(pack.invalidClicks) }]),
    ],
    form: [
      { label: texts.customerId, value: customerId ?? texts.noCustomerId },
      { label: texts.contact, value: email },
      { label: texts.site, value: site },
      { label: texts.dates, value: `${format.day(period.from)} – ${format.day(period.to)} (${period.timeZone})` },
      { label: texts.explanation, value: explain(site, pack, findings, locale) },
    ],
    chart: layOutChart(pack.days, format),
    tables: tables.filter(({ rows }) => rows.length > 0),
    footer: texts.madeBy(format.day(dayOf(deps.clock.now(), period.timeZone))),
  });
}
