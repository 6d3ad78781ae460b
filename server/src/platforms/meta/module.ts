import type { Module } from '../../core/module';
import { metaCommands } from './check';
import { sendMetaEvents } from './events';
import { forgetExclusion, noteExclusions } from './exclusions';
import { refuseHandOverWithoutMeta } from './hand-over';
import { syncMetaInsights } from './insights';
import { fetchLeads } from './leads/deliveries';
import { formsHandler } from './leads/forms';
import { pollLeads, scheduleLeadPolling } from './leads/polling';
import { webhookHandlers } from './leads/webhook';
import { refreshMetaPages } from './pages';
import { syncMetaProtection } from './protection';
import { metaHandlers } from './routes';
import { scheduleMetaEvents, scheduleMetaSync, watchMetaTokens } from './schedule';

export const metaModule: Module = {
  handlers: [...metaHandlers, ...webhookHandlers, formsHandler],
  commands: metaCommands,
  jobs: [
    refreshMetaPages,
    syncMetaInsights,
    syncMetaProtection,
    sendMetaEvents,
    scheduleMetaSync,
    scheduleMetaEvents,
    watchMetaTokens,
    fetchLeads,
    pollLeads,
    scheduleLeadPolling,
  ],
  subscriptions: [noteExclusions, forgetExclusion, refuseHandOverWithoutMeta],
};
