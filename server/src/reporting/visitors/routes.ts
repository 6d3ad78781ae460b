import { handle } from '../../accounts/handler';
import { toPage } from '../../core/http/paging';
import { eraseVisitor } from '../../protection/erasure/erase-visitor';
import { describeVisitor, pageSessions, requireVisitor } from './detail';
import { presentVisitor, withBlocks } from './present';
import { findVisitors } from './search';

export const visitorHandlers = [
  handle('listVisitors', async ({ db }, { domain, query }) => {
    const visitors = await findVisitors(db, domain, query);
    const listed = await withBlocks(db, domain.id, visitors.map(presentVisitor));
    return toPage(listed, query.limit, ({ lastSeen, id, adClicks }) => ({
      at: lastSeen,
      id,
      ...(query.sort === 'adClicks' && { adClicks }),
    }));
  }),

  handle('getVisitor', (deps, { domain, params }) => describeVisitor(deps, domain, params.id)),

  handle('listVisitorSessions', async ({ db }, { domain, params, query }) =>
    pageSessions(db, await requireVisitor(db, domain.id, params.id), query),
  ),

  handle('eraseVisitor', async (deps, { actor, domain, params }) =>
    eraseVisitor(deps, actor, await requireVisitor(deps.db, domain.id, params.id)),
  ),
];
