import { SUMMARY_LISTS, type LedgerClick } from '@clickweir/contract';
import { map } from 'lodash-es';
import { handle } from '../../accounts/handler';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { fetchLimit, readCursor, toPage } from '../../core/http/paging';
import { coveringBlocks } from '../../protection/traffic/coverage';
import { fraudFiguresOf } from '../figures/account-figures';
import { flushedPeriod } from '../figures/period';
import { ClickPosition, readClicks, type Click } from './clicks';
import { countFromRollups } from './counts';
import { readFilteredPage } from './filtered-page';
import { scopeOf } from './filters';
import { readTopValues } from './top-values';

const BLOCKED_NOW = coveringBlocks(
  'visitors.id',
  "visitors.id = any($ids::uuid[]) and sync_state <> 'removing'",
  'sessions',
);

async function presentClicks({ db }: Dependencies, domainId: string, clicks: Click[]): Promise<LedgerClick[]> {
  const blocked = map(await select<{ id: string }>(db, BLOCKED_NOW, { domainId, ids: map(clicks, 'id') }), 'id');
  return clicks.map(({ userAgent, referrer, landingPath, gbraid, wbraid, adGroupId, ...line }) => ({
    ...line,
    blocked: blocked.includes(line.id),
  }));
}

export const ledgerHandlers = [
  handle('listClicks', async (deps, { domain, query }) => {
    const { cursor, limit, order = 'desc' } = query;
    const wanted = { after: readCursor(ClickPosition, cursor), limit: fetchLimit(limit), order };
    const period = await flushedPeriod(deps, domain, query);
    const scope = await scopeOf(deps, domain, period, query);
    const isByVerdictAlone = scope.conditions.length === (query.verdict ? 1 : 0);
    const [clicks, counts] = await (isByVerdictAlone
      ? Promise.all([readClicks(deps, scope, wanted), countFromRollups(deps, scope, query.verdict)])
      : readFilteredPage(deps, scope, wanted));
    const page = toPage(await presentClicks(deps, domain.id, clicks), limit, ({ at, id }) => ({ at, id }));
    return { ...page, period, totals: { ...fraudFiguresOf(counts), deniedClicks: counts.deniedClicks } };
  }),

  handle('summarizeClicks', async (deps, { domain, query }) => {
    const scope = await scopeOf(deps, domain, await flushedPeriod(deps, domain, query), query);
    return readTopValues(deps, scope, SUMMARY_LISTS);
  }),
];
