import { handle } from '../../accounts/handler';
import { CLICK_COLUMNS, clickPieces } from '../exports/clicks';
import { sendCsv } from '../exports/csv';
import { fileName } from '../exports/file-name';
import { findClaim } from './claim';
import { readRefundPack } from './pack';
import { writeRefundSummary } from './summary';

export const refundHandlers = [
  handle('getRefundPack', async (parts, { domain, query }) => {
    const { pack } = await readRefundPack(parts, await findClaim(parts, domain, query));
    return pack;
  }),

  handle('exportRefundSummary', async (parts, { user, domain, query, response }) => {
    const claim = await findClaim(parts, domain, query);
    const page = await writeRefundSummary(parts, domain, claim, { ...user, locale: query.locale ?? user.locale });
    response.attachment(fileName(domain, claim.period, 'refund-summary.html')).send(page);
  }),

  handle('exportRefundClicks', async (parts, { user, domain, query, response }) => {
    const { period, clicks } = await findClaim(parts, domain, query);
    await sendCsv(response, {
      name: fileName(domain, period, 'refund-clicks.csv'),
      locale: query.locale ?? user.locale,
      columns: CLICK_COLUMNS,
      pieces: clickPieces(parts, { domainId: domain.id, period, only: clicks }),
    });
  }),
];
