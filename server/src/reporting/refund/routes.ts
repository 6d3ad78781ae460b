import { handle } from '../../accounts/handler';
import { CLICK_COLUMNS, clickChunks } from '../exports/clicks';
import { sendCsv } from '../exports/csv';
import { fileName } from '../exports/file-name';
import { findClaim } from './claim';
import { readRefundPack } from './pack';
import { writeRefundSummary } from './summary';
import { visitorEvidenceHandlers } from './visitor/routes';

export const refundHandlers = [
  handle('getRefundPack', async (deps, { domain, query }) => {
    const { pack } = await readRefundPack(deps, await findClaim(deps, domain, query));
    return pack;
  }),

  handle('exportRefundSummary', async (deps, { user, domain, query, response }) => {
    const claim = await findClaim(deps, domain, query);
    const page = await writeRefundSummary(deps, domain, claim, { ...user, locale: query.locale ?? user.locale });
    response.attachment(fileName(domain, claim.period, 'refund-summary.html')).send(page);
  }),

  handle('exportRefundClicks', async (deps, { user, domain, query, response }) => {
    const { period, clicks } = await findClaim(deps, domain, query);
    await sendCsv(response, {
      name: fileName(domain, period, 'refund-clicks.csv'),
      locale: query.locale ?? user.locale,
      columns: CLICK_COLUMNS,
      chunks: clickChunks(deps, { domainId: domain.id, period, conditions: [clicks] }),
    });
  }),

  ...visitorEvidenceHandlers,
];
