import { handle } from '../../accounts/handler';
import { sendClicks } from '../exports/clicks';
import { fileName } from '../exports/csv';
import { requireVisitor } from '../visitors/detail';
import { findClaim } from './claim';
import { readRefundPack } from './pack';
import { writeRefundSummary } from './summary';
import { scopeOfVisitor } from './visitor/clicks';
import { writeEvidenceSheet } from './visitor/sheet';

export const refundHandlers = [
  handle('getRefundPack', async (deps, { domain, query }) => {
    const { pack } = await readRefundPack(deps, await findClaim(deps, domain, query));
    return pack;
  }),

  handle('exportRefundSummary', async (deps, { actor: { account }, domain, query, response }) => {
    const claim = await findClaim(deps, domain, query);
    const page = await writeRefundSummary(deps, domain, claim, { ...account, locale: query.locale ?? account.locale });
    response.attachment(fileName(domain, claim.period, 'refund-summary.html')).send(page);
  }),

  handle('exportRefundClicks', async (deps, call) => {
    const { period, clicks } = await findClaim(deps, call.domain, call.query);
    await sendClicks(deps, call, { domainId: call.domain.id, period, conditions: [clicks] }, 'refund-clicks.csv');
  }),

  handle('exportVisitorEvidence', async (deps, { actor: { account }, domain, params, query, response }) => {
    const visitor = await requireVisitor(deps.db, domain.id, params.id);
    const scope = await scopeOfVisitor(deps, domain, visitor);
    const page = await writeEvidenceSheet(deps, { domain, visitor, scope, locale: query.locale ?? account.locale });
    response.attachment(fileName(domain, scope.period, 'visitor-evidence.html')).send(page);
  }),

  handle('exportVisitorClicks', async (deps, call) => {
    const visitor = await requireVisitor(deps.db, call.domain.id, call.params.id);
    await sendClicks(deps, call, await scopeOfVisitor(deps, call.domain, visitor), 'visitor-clicks.csv');
  }),
];
