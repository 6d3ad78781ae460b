import { dayOf, percentage, placementName, type Locale, type Platform } from '@clickweir/contract';
import { compact, some, uniq } from 'lodash-es';
import { domainToUnicode } from 'node:url';
import type { DomainRow } from '../../accounts/domains/model';
import { Format } from '../../core/format';
import type { Letter } from '../../core/mail/compose';
import { layOutChart } from '../documents/chart';
import type { PrintablePage, Table } from '../documents/page';
import type { ClientFigures } from './figures';
import { clientPage } from './page';
import { clientTexts, PLATFORM_NAMES } from './texts';

type Tile = PrintablePage['tiles'][number];

export const siteOf = ({ hostname }: DomainRow): string => domainToUnicode(hostname);

function tilesOf({ totals: { adClicks, fakeClicks }, money }: ClientFigures, locale: Locale): Tile[] {
  const [texts, format] = [clientTexts[locale], new Format(locale)];
  const amount = (label: string, micros: number | null, currency: string | null, platform?: Platform): Tile => ({
    label,
    value: format.money(micros, currency),
    note: platform && micros !== null ? texts.estimateOn(PLATFORM_NAMES[platform]) : texts.notKnown,
  });
  const share = adClicks > 0 ? texts.shareOfClicks(format.fraudRate(percentage(fakeClicks, adClicks))) : undefined;
  return [
    { label: texts.adClicks, value: format.count(adClicks), note: texts.reachedSite },
    { label: texts.fakeClicks, value: format.count(fakeClicks), note: share },
    amount(texts.cost, money.fakeSpend.micros, money.currency, money.account?.platform),
    ...money.otherSpend.map(({ micros, currency, platform }) => amount(texts.cost, micros, currency, platform)),
    amount(texts.saved, money.savings.micros, money.currency, money.account?.platform),
  ];
}

function tablesOf({ worst }: ClientFigures, locale: Locale): Table[] {
  const [texts, format] = [clientTexts[locale], new Format(locale)];
  const wordingOf: Record<string, (value: string) => string> = {
    placements: (value) => placementName(value, locale),
    countries: format.country,
  };
  return (['campaigns', 'keywords', 'placements', 'countries'] as const)
    .filter((list) => worst[list].length > 0)
    .map((list) => ({
      headings: [texts[list], texts.fakeColumn, texts.shareColumn],
      rows: worst[list].map(({ value, fakeClicks, fraudRate }) => [
        wordingOf[list]?.(value) ?? value,
        format.count(fakeClicks),
        format.fraudRate(fraudRate),
      ]),
    }));
}

function actionsOf({ domain, days, totals, money: { savings } }: ClientFigures, locale: Locale): string[] {
  const [texts, { count }] = [clientTexts[locale], new Format(locale)];
  const blocking = domain.autoBlock ? texts.automatic : texts.manual;
  return compact([
    totals.blockedIps > 0 ? texts.blocked(count(totals.blockedIps)) : texts.noneBlocked,
    totals.excludedPlacements > 0 && texts.excluded(count(totals.excludedPlacements)),
    savings.clicks > 0 && texts.avoided(count(savings.clicks)),
    some(days.accounts, { platform: 'google' }) ? blocking : texts.notConnected,
  ]);
}

/** How the amounts came about, and what they leave out. */
function smallPrintOf({ days: { period, firstDay }, money }: ClientFigures, locale: Locale): string[] {
  const [texts, format] = [clientTexts[locale], new Format(locale)];
  return compact([
    money.account ? texts.method : texts.noPrices,
    money.account && money.unpricedClicks > 0 && texts.unpriced(format.count(money.unpricedClicks)),
    firstDay && firstDay > period.from && texts.countedSince(format.day(firstDay)),
  ]);
}

export function writeClientReport(figures: ClientFigures, locale: Locale, now: Date): string {
  const { domain, brand, days, totals, series } = figures;
  const [texts, format] = [clientTexts[locale], new Format(locale)];
  const madeOn = texts.madeOn(format.day(dayOf(now, days.period.timeZone)));
  return clientPage({
    locale,
    texts,
    brand: brand.name || brand.logo ? brand : { name: 'Clickweir', logo: null },
    site: uniq([domain.displayName, siteOf(domain)]).join(' · '),
    dates: format.span(days.period),
    tiles: tilesOf(figures, locale),
    chart: layOutChart(series.points, format),
    isClean: totals.fakeClicks === 0,
    tables: tablesOf(figures, locale),
    actions: actionsOf(figures, locale),
    footer: [...smallPrintOf(figures, locale), madeOn].join(' '),
  });
}

/** The month's main figures, with a link to the page. Mail programs draw no SVG, and distrust an attached page. */
export function writeReportLetter(figures: ClientFigures, locale: Locale, url: string): Letter {
  const { domain, owner, brand, days } = figures;
  const texts = clientTexts[locale];
  const lines = tilesOf(figures, locale).map(
    ({ label, value, note }) => `${label}: ${value}${note ? ` (${note})` : ''}`,
  );
  return {
    brand: brand.name,
    replyTo: owner.email,
    subject: texts.subject(siteOf(domain), new Format(locale).month(days.period.from)),
    paragraphs: [lines.join('\n'), actionsOf(figures, locale).join(' '), smallPrintOf(figures, locale).join(' ')],
    action: { label: texts.open, url },
    footer: texts.sentBy(brand.name ? `${brand.name} (${owner.email})` : owner.email),
  };
}
