import { handle } from '../../accounts/handler';
import { optionalPeriodOf } from '../../core/http/period';
import { flushedPeriod } from '../figures/period';
import { scopeOf } from '../ledger/filters';
import { sendClicks } from './clicks';
import { fileName, sendCsv } from './csv';
import { KEYWORD_COLUMNS, keywordChunks } from './keywords';
import { overviewExportHandler } from './overview';
import { BLOCK_COLUMNS, blockChunks, LEAD_COLUMNS, leadChunks, VISITOR_COLUMNS, visitorChunks } from './records';

export const exportHandlers = [
  overviewExportHandler,

  handle('exportClicks', async (deps, { query, ...call }) => {
    const scope = await scopeOf(deps, call.domain, await flushedPeriod(deps, call.domain, query), query);
    await sendClicks(deps, call, scope, query.verdict ? `${query.verdict}-clicks.csv` : 'clicks.csv');
  }),

  handle('exportKeywords', async (deps, { actor, domain, query, response }) => {
    const { locale } = actor.account;
    const period = await flushedPeriod(deps, domain, query);
    const name = fileName(domain, period, 'keywords.csv');
    const chunks = keywordChunks(deps, domain.id, period);
    await sendCsv(response, { name, locale, columns: KEYWORD_COLUMNS, chunks });
  }),

  handle('exportVisitors', (deps, { actor, domain, query, response }) => {
    const { locale } = actor.account;
    const period = optionalPeriodOf(deps, query, domain.reportTimeZone);
    const name = fileName(domain, period, 'visitors.csv');
    const chunks = visitorChunks(deps, domain.id, { period, ids: query.ids?.split(',') });
    return sendCsv(response, { name, locale, columns: VISITOR_COLUMNS, chunks });
  }),

  handle('exportBlocks', (deps, { actor, domain, response }) => {
    const { locale } = actor.account;
    const name = fileName(domain, undefined, 'blocks.csv');
    return sendCsv(response, { name, locale, columns: BLOCK_COLUMNS, chunks: blockChunks(deps, domain.id) });
  }),

  handle('exportLeads', (deps, { actor, domain, query, response }) => {
    const { locale } = actor.account;
    const period = optionalPeriodOf(deps, query, domain.reportTimeZone);
    const name = fileName(domain, period, 'leads.csv');
    return sendCsv(response, { name, locale, columns: LEAD_COLUMNS, chunks: leadChunks(deps, domain.id, period) });
  }),
];
