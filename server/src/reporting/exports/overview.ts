import type { DomainOverview, Period } from '@clickweir/contract';
import { keyBy, map, max, min, round } from 'lodash-es';
import { recordDownload } from '../../accounts/activity/downloads';
import { listDomainsOf } from '../../accounts/domains/roles';
import { handle } from '../../accounts/handler';
import { readOverview, readOverviewDates } from '../figures/overview';
import { fileName, sendCsv, type Columns } from './csv';
import { say } from './words';

const amountOf = (micros: number | null): number | null => micros && round(micros / 1e6, 2);

/** There is no row of totals, because each domain's money is in its own currency. */
const COLUMNS: Columns<DomainOverview & Period> = {
  domain: ({ hostname }) => hostname,
  name: ({ displayName }) => displayName,
  firstDay: ({ from }) => from,
  lastDay: ({ to }) => to,
  timeZone: ({ timeZone }) => timeZone,
  adClicks: ({ adClicks }) => adClicks,
  fakeClicks: ({ fakeClicks }) => fakeClicks,
  fraudRate: ({ fraudRate }) => fraudRate && round(fraudRate, 1),
  savings: ({ savingsMicros, currency }) => currency && amountOf(savingsMicros),
  fakeSpend: ({ fakeSpendMicros, currency }) => currency && amountOf(fakeSpendMicros),
  currency: ({ currency }) => currency,
  status: ({ health }, locale) => say(`${health}Health`, locale),
};

export const overviewExportHandler = handle('exportOverview', async (deps, { actor, query, response }) => {
  const domains = await listDomainsOf(deps.db, actor);
  const spanIn = readOverviewDates(deps, query, domains);
  const domainOf = keyBy(domains, 'id');
  const rows = (await readOverview(deps, domains, spanIn)).map((row) => {
    const timeZone = domainOf[row.domainId]?.reportTimeZone ?? 'UTC';
    return { ...row, ...spanIn(timeZone), timeZone };
  });

  await recordDownload(deps, actor, { domainIds: map(domains, 'id'), file: 'overview.csv' });
  const [from, to] = [min(map(rows, 'from')), max(map(rows, 'to'))];
  const name = fileName({ hostname: 'clickweir' }, from && to ? { from, to } : undefined, 'overview.csv');
  await sendCsv(response, { name, locale: actor.account.locale, columns: COLUMNS, chunks: [rows] });
});
