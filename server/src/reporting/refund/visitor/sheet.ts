import { dayOf, reasonTitle, type Locale } from '@clickweir/contract';
import { compact, orderBy, sumBy } from 'lodash-es';
import { domainToUnicode } from 'node:url';
import type { DomainRow } from '../../../accounts/domains/model';
import type { Dependencies } from '../../../core/dependencies';
import { Format } from '../../../core/format';
import { raisedFlags } from '../../../protection/traffic/flags';
import type { VisitorRow } from '../../../protection/traffic/model';
import { layOutChart } from '../../documents/chart';
import type { Labelled } from '../../documents/page';
import { wordReasons } from '../../exports/clicks';
import { say } from '../../exports/words';
import type { Click } from '../../ledger/clicks';
import type { ClickScope } from '../../ledger/scope';
import { refundTexts } from '../texts';
import { countClicks } from './clicks';
import { evidencePage } from './page';
import { evidenceTexts } from './texts';

const joined = (separator: string, ...parts: (string | false | null)[]): string => compact(parts).join(separator);

function factsOf(visitor: VisitorRow, userAgent: string, locale: Locale): Labelled[] {
  const { ip, isp, asn, city, country, deviceType, browser, os, deviceFingerprint, flags } = visitor;
  return [
    { label: say('ip', locale), value: ip },
    { label: say('isp', locale), value: joined(' · ', isp, asn !== null && `AS${asn}`) },
    { label: evidenceTexts[locale].place, value: joined(', ', city, country && new Format(locale).country(country)) },
    { label: say('flags', locale), value: joined(', ', ...raisedFlags(flags).map((flag) => say(flag, locale))) },
    { label: say('device', locale), value: joined(' · ', say(deviceType, locale), browser, os) },
    { label: say('fingerprint', locale), value: deviceFingerprint },
    { label: say('userAgent', locale), value: userAgent },
  ].filter(({ value }) => value);
}

function cellsOf(click: Click, locale: Locale): string[] {
  const { at, platform, campaignName, campaignId, keyword, placement, clickId, verdict, riskScore, reasons } = click;
  const ad = joined(' · ', platform && say(platform, locale), campaignName ?? campaignId, keyword, placement);
  return [
    at.slice(0, 19).replace('T', ' '),
    joined('\n', ad, clickId, click.confirmed && say('confirmed', locale)),
    joined(
      '\n',
      `${say(verdict, locale)} · ${riskScore}`,
      click.denied && say('denied', locale),
      wordReasons(reasons, locale),
    ),
  ];
}

export async function writeEvidenceSheet(
  deps: Dependencies,
  { domain, visitor, scope, locale }: { domain: DomainRow; visitor: VisitorRow; scope: ClickScope; locale: Locale },
): Promise<string> {
  const [texts, format] = [evidenceTexts[locale], new Format(locale)];
  const { listed, days, deniedClicks, confirmedClicks, reasons } = await countClicks(deps, scope);
  const adClicks = sumBy(days, 'adClicks');
  const all = adClicks + deniedClicks;
  const tile = (label: string, count: number): Labelled => ({ label, value: format.count(count) });
  return evidencePage({
    locale,
    texts,
    site: domainToUnicode(domain.hostname),
    dates: `${format.span(scope.period)} (${scope.period.timeZone})`,
    tiles: compact([
      tile(texts.adClicks, adClicks),
      tile(texts.fakeClicks, sumBy(days, 'fakeClicks')),
      deniedClicks > 0 && tile(say('denied', locale), deniedClicks),
      confirmedClicks > 0 && tile(say('confirmed', locale), confirmedClicks),
    ]),
    facts: factsOf(visitor, listed[0]?.userAgent ?? '', locale),
    chart: layOutChart(days, format),
    reasons: {
      headings: [texts.signs, texts.clicks],
      rows: orderBy([...reasons], 1, 'desc').map(([code, clicks]) => [reasonTitle(code, locale), format.count(clicks)]),
    },
    clicks: {
      headings: [say('time', locale), texts.ad, texts.verdict],
      rows: listed.map((click) => cellsOf(click, locale)),
      note: all > listed.length ? texts.shown(format.count(listed.length), format.count(all)) : undefined,
    },
    footer: refundTexts[locale].madeBy(format.day(dayOf(deps.clock.now(), scope.period.timeZone))),
  });
}
