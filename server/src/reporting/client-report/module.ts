import { handle } from '../../accounts/handler';
import { periodOf } from '../../core/http/period';
import type { Module } from '../../core/module';
import { brandHandlers } from './brand';
import { readClientFigures } from './figures';
import { mailLinkHandlers } from './mail-links';
import { queueClientReports, sendClientReport } from './monthly';
import { recipientHandlers, stopReportsOfLostDomains } from './recipients';
import { writeClientReport } from './report';

const reportHandler = handle('exportClientReport', async (deps, { actor, domain, query, response }) => {
  const figures = await readClientFigures(deps, domain, periodOf(deps, query, domain.reportTimeZone));
  response.send(writeClientReport(figures, query.locale ?? actor.account.locale, deps.clock.now()));
});

export const clientReportModule: Module = {
  handlers: [reportHandler, ...brandHandlers, ...recipientHandlers, ...mailLinkHandlers],
  jobs: [queueClientReports, sendClientReport],
  subscriptions: [stopReportsOfLostDomains],
};
