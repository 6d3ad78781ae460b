import { handle } from '../../../accounts/handler';
import { CLICK_COLUMNS, clickChunks } from '../../exports/clicks';
import { sendCsv } from '../../exports/csv';
import { fileName } from '../../exports/file-name';
import { requireVisitor } from '../../visitors/detail';
import { scopeOfVisitor } from './clicks';
import { writeEvidenceSheet } from './sheet';

export const visitorEvidenceHandlers = [
  handle('exportVisitorEvidence', async (deps, { user, domain, params, query, response }) => {
    const visitor = await requireVisitor(deps.db, domain.id, params.id);
    const scope = await scopeOfVisitor(deps, domain, visitor);
    const page = await writeEvidenceSheet(deps, { domain, visitor, scope, locale: query.locale ?? user.locale });
    response.attachment(fileName(domain, scope.period, 'visitor-evidence.html')).send(page);
  }),

  handle('exportVisitorClicks', async (deps, { user, domain, params, query, response }) => {
    const scope = await scopeOfVisitor(deps, domain, await requireVisitor(deps.db, domain.id, params.id));
    await sendCsv(response, {
      name: fileName(domain, scope.period, 'visitor-clicks.csv'),
      locale: query.locale ?? user.locale,
      columns: CLICK_COLUMNS,
      chunks: clickChunks(deps, scope),
    });
  }),
];
