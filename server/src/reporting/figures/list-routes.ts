import type { BreakdownRow, Dates, Period } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { fetchLimit, readCursor, toPage, type Page, type PageQuery } from '../../core/http/paging';
import { findAccount } from '../../protection/connections/ad-accounts';
import { addUp } from '../../protection/rollups/days';
import { ListPosition, readList, type ListRequest } from '../../protection/rollups/lists';
import { withKeywordCosts } from './keywords';
import { flushedPeriod } from './period';
import { readSeries } from './series';

type ListQuery = Dates & PageQuery & { order?: 'asc' | 'desc' };

async function readPage(
  deps: Dependencies,
  domain: DomainRow,
  { order, cursor, limit, ...dates }: ListQuery,
  list: Pick<ListRequest, 'dimension' | 'having' | 'sort' | 'containing'>,
): Promise<{ period: Period; page: Page<BreakdownRow> }> {
  const after = readCursor(ListPosition, cursor);
  const period = await flushedPeriod(deps, domain, dates);
  const descending = order ? order === 'desc' : list.sort !== 'value';
  const request = { ...list, domainId: domain.id, span: period, descending, after, limit: fetchLimit(limit) };
  const { items, nextCursor } = toPage(await readList(deps, request), limit, ({ position }) => position);
  return { period, page: { items: items.map(({ row }) => row), nextCursor } };
}

export const listHandlers = [
  handle('listKeywords', async (deps, { domain, query: { sort = 'fakeClicks', q, ...query } }) => {
    const { period, page } = await readPage(deps, domain, query, {
      dimension: 'keyword',
      having: 'adClicks',
      sort: sort === 'keyword' ? 'value' : sort,
      containing: q?.trim().replace(/\s+/g, ' ').toLowerCase(),
    });
    const [items, account] = await Promise.all([
      withKeywordCosts(deps, domain.id, period, page.items),
      findAccount(deps, domain.id, 'google'),
    ]);
    return { ...page, items, currency: account?.currency ?? null };
  }),

  handle('listBreakdown', async (deps, { domain, query: { by, sort = 'fakeClicks', ...query } }) => {
    return (await readPage(deps, domain, query, { dimension: by, having: 'adClicks', sort })).page;
  }),

  handle('listUtm', async (deps, { domain, query: { by = 'source', sort = 'visits', ...query } }) => {
    return (await readPage(deps, domain, query, { dimension: by, having: 'visits', sort })).page;
  }),

  handle('getReports', async (deps, { domain, query }) => {
    const period = await flushedPeriod(deps, domain, query);
    const series = await readSeries(deps, domain.id, period);
    return { period, series, totals: addUp({ visits: 0, adClicks: 0, fakeClicks: 0, blockedIps: 0 }, series.points) };
  }),
];
