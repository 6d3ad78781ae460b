import { listDays, networkName, reasonTitle, type Locale, type Reason } from '@clickweir/contract';
import type { Call } from '../../accounts/handler';
import { readInChunks } from '../../core/db/chunks';
import type { Dependencies } from '../../core/dependencies';
import { readClicks, type Click } from '../ledger/clicks';
import type { ClickScope } from '../ledger/scope';
import { fileName, sendCsv, type Columns } from './csv';
import { say } from './words';

type DatedClick = Click & { day: string };

export const wordReasons = (reasons: Reason[], locale: Locale): string =>
  reasons.map(({ code, points }) => `${reasonTitle(code, locale)} (${points > 0 ? '+' : ''}${points})`).join(' | ');

const CLICK_COLUMNS: Columns<DatedClick> = {
  time: ({ at }) => at,
  day: ({ day }) => day,
  platform: ({ platform }, locale) => platform && say(platform, locale),
  clickId: ({ clickId }) => clickId,
  ip: ({ ip }) => ip,
  campaignId: ({ campaignId }) => campaignId,
  campaign: ({ campaignName }) => campaignName,
  keyword: ({ keyword }) => keyword,
  verdict: ({ verdict }, locale) => say(verdict, locale),
  riskScore: ({ riskScore }) => riskScore,
  reasons: ({ reasons }, locale) => wordReasons(reasons, locale),
  confirmed: ({ platform, confirmed }, locale) =>
    platform === 'google' ? (confirmed ?? say('unknown', locale)) : null,
  underBlock: ({ underBlock }) => underBlock,
  network: ({ network }, locale) => network && networkName(network, locale),
  placement: ({ placement }) => placement,
  country: ({ country }) => country,
  device: ({ deviceType }, locale) => say(deviceType, locale),
  landingPage: ({ landingPath }) => landingPath,
  referrer: ({ referrer }) => referrer,
  userAgent: ({ userAgent }) => userAgent,
  denied: ({ denied }) => denied,
  adGroupId: ({ adGroupId }) => adGroupId,
  gbraid: ({ gbraid }) => gbraid,
  wbraid: ({ wbraid }) => wbraid,
  isp: ({ isp }) => isp,
};

/** The ledger's clicks in the ledger's order. */
export async function* clickChunks(deps: Dependencies, scope: ClickScope): AsyncGenerator<DatedClick[]> {
  for (const day of listDays(scope.period).reverse()) {
    const ofDay = { ...scope, period: { ...scope.period, from: day, to: day } };
    const chunks = readInChunks<Click>((limit, after) => readClicks(deps, ofDay, { limit, after, order: 'desc' }));
    for await (const clicks of chunks) {
      yield clicks.map((click) => Object.assign(click, { day }));
    }
  }
}

type Download = Pick<Call<'exportClicks'>, 'actor' | 'domain' | 'response'> & { query?: { locale?: Locale } };

export function sendClicks(deps: Dependencies, call: Download, scope: ClickScope, ending: string): Promise<void> {
  const [name, locale] = [fileName(call.domain, scope.period, ending), call.query?.locale ?? call.actor.account.locale];
  return sendCsv(call.response, { name, locale, columns: CLICK_COLUMNS, chunks: clickChunks(deps, scope) });
}
