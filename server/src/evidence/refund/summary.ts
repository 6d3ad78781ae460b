import { dayOf, reasonTitle, type Locale, type Period, type RefundPack } from '@clickweir/contract';
import { orderBy } from 'lodash-es';
import type { DomainRow } from '../../domains/model';
import type { Parts } from '../../parts';
import { readCampaigns, type CampaignSums } from '../../reports/campaigns';
import { formatIn } from '../../reports/format';
import { layOutChart } from './chart';
import { readFindings, type Findings } from './findings';
import { readRefundPack } from './pack';
import { summaryPage, type SummaryTable } from './page';
import { refundTexts } from './texts';

function campaignTable(campaigns: CampaignSums[], currency: string | null, locale: Locale): SummaryTable {
  const [texts, format] = [refundTexts[locale], formatIn(locale)];
  const affected = campaigns.filter(({ sums }) => sums.fakeClicks > 0);
  return {
    headings: [texts.campaigns, texts.fakeClicks, texts.cost],
    rows: orderBy(affected, 'sums.fakeClicks', 'desc').map(({ campaign: { name, externalId }, sums }) => [
      externalId ? `${name} (${externalId})` : texts.unknownCampaign,
      format.count(sums.fakeClicks),
      format.money(sums.fakeSpendMicros, currency),
    ]),
  };
}

function findingTables(findings: Findings, locale: Locale): SummaryTable[] {
  const [texts, { count }] = [refundTexts[locale], formatIn(locale)];
  return (['keywords', 'placements', 'addresses', 'reasons'] as const).map((list) => {
    const found = findings[list];
    const outOf = found[0]?.outOf ?? 0;
    return {
      headings: [texts[list], texts.fakeClicks, texts.confirmed],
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
  const [texts, format] = [refundTexts[locale], formatIn(locale)];
  if (pack.fakeClicks === 0) return texts.nothingFound;
  const signs = findings.reasons.slice(0, 3).map(({ value }) => reasonTitle(value, locale));
  return texts.explain({
    site,
    from: format.day(pack.period.from),
    to: format.day(pack.period.to),
    adClicks: format.count(pack.adClicks),
    fakeClicks: format.count(pack.fakeClicks),
    rate: format.fraudRate(pack.fraudRate),
    addresses: format.count(findings.addresses[0]?.outOf ?? 0),
    signs: signs.join('; '),
  });
}

export async function writeRefundSummary(
  parts: Parts,
  domain: DomainRow,
  period: Period,
  { email, locale }: { email: string; locale: Locale },
): Promise<string> {
  const pack = await readRefundPack(parts, domain, period);
  const [campaigns, findings] = await Promise.all([
    readCampaigns(parts, domain.id, 'google', period),
    readFindings(parts, domain.id, period),
  ]);
  const [texts, format] = [refundTexts[locale], formatIn(locale)];
  const customerId = pack.account?.externalAccountId.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1-$2-$3');
  const tables = [campaignTable(campaigns, pack.currency, locale), ...findingTables(findings, locale)];
  return summaryPage({
    locale,
    texts,
    site: domain.hostname,
    tiles: [
      { label: texts.adClicks, value: format.count(pack.adClicks) },
      { label: texts.fakeClicks, value: format.count(pack.fakeClicks) },
      { label: texts.fraudRate, value: format.fraudRate(pack.fraudRate) },
      { label: texts.cost, value: format.money(pack.fakeSpendMicros, pack.currency) },
      ...(pack.account ? [{ label: texts.invalidClicks, value: format.count(pack.invalidClicks) }] : []),
    ],
    form: [
      { label: texts.customerId, value: customerId ?? texts.noCustomerId },
      { label: texts.contact, value: email },
      { label: texts.site, value: domain.hostname },
      { label: texts.dates, value: `${format.day(period.from)} – ${format.day(period.to)} (${period.timeZone})` },
      { label: texts.explanation, value: explain(domain.hostname, pack, findings, locale) },
    ],
    chart: layOutChart(pack.days, format),
    tables: tables.filter(({ rows }) => rows.length > 0),
    footer: texts.madeBy(format.day(dayOf(parts.clock.now(), period.timeZone))),
  });
}
