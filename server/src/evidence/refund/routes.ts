import { handle } from '../../http/handler';
import { CLICK_COLUMNS, clickPieces } from '../exports/clicks';
import { sendCsv } from '../exports/csv';
import { fileName } from '../file-name';
import { readRefundPack, refundPeriod } from './pack';
import { writeRefundSummary } from './summary';

export const refundHandlers = [
  handle('getRefundPack', (parts, { domain, query }) =>
    readRefundPack(parts, domain, refundPeriod(parts, domain, query)),
  ),

  handle('exportRefundSummary', async (parts, { user, domain, query, response }) => {
    const period = refundPeriod(parts, domain, query);
    const page = await writeRefundSummary(parts, domain, period, { ...user, locale: query.locale ?? user.locale });
    response.attachment(fileName(domain, period, 'refund-summary.html')).send(page);
  }),

  handle('exportRefundClicks', (parts, { user, domain, query, response }) => {
    const period = refundPeriod(parts, domain, query);
    return sendCsv(response, {
      name: fileName(domain, period, 'refund-clicks.csv'),
      locale: query.locale ?? user.locale,
      columns: CLICK_COLUMNS,
      pieces: clickPieces(parts, { domainId: domain.id, period, verdict: 'fake', platform: 'google' }),
    });
  }),
];
