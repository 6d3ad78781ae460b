import { handle } from '../../accounts/handler';
import { periodOf, settledPeriod } from '../figures/period';
import { CLICK_COLUMNS, clickPieces } from './clicks';
import { sendCsv } from './csv';
import { fileName } from './file-name';
import { KEYWORD_COLUMNS, keywordPieces } from './keywords';
import { BLOCK_COLUMNS, blockPieces, LEAD_COLUMNS, leadPieces, VISITOR_COLUMNS, visitorPieces } from './records';

export const exportHandlers = [
  handle('exportClicks', (parts, { user: { locale }, domain, query, response }) => {
    const period = periodOf(parts, query.range, domain.reportTimeZone);
    const name = fileName(domain, period, query.verdict ? `${query.verdict}-clicks.csv` : 'clicks.csv');
    const pieces = clickPieces(parts, { domainId: domain.id, period, verdict: query.verdict });
    return sendCsv(response, { name, locale, columns: CLICK_COLUMNS, pieces });
  }),

  handle('exportKeywords', async (parts, { user: { locale }, domain, query, response }) => {
    const period = await settledPeriod(parts, domain, query.range);
    const name = fileName(domain, period, 'keywords.csv');
    const pieces = keywordPieces(parts, domain.id, period);
    await sendCsv(response, { name, locale, columns: KEYWORD_COLUMNS, pieces });
  }),

  handle('exportVisitors', (parts, { user: { locale }, domain, query: { range }, response }) => {
    const period = range && periodOf(parts, range, domain.reportTimeZone);
    const name = fileName(domain, period, 'visitors.csv');
    const pieces = visitorPieces(parts, domain.id, period);
    return sendCsv(response, { name, locale, columns: VISITOR_COLUMNS, pieces });
  }),

  handle('exportBlocks', (parts, { user: { locale }, domain, response }) => {
    const name = fileName(domain, undefined, 'blocks.csv');
    return sendCsv(response, { name, locale, columns: BLOCK_COLUMNS, pieces: blockPieces(parts, domain.id) });
  }),

  handle('exportLeads', (parts, { user: { locale }, domain, query: { range }, response }) => {
    const period = range && periodOf(parts, range, domain.reportTimeZone);
    const name = fileName(domain, period, 'leads.csv');
    return sendCsv(response, { name, locale, columns: LEAD_COLUMNS, pieces: leadPieces(parts, domain.id, period) });
  }),
];
