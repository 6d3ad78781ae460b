import type { Module } from '../../core/module';
import { unwantedVisitsSeen, visitorErased } from '../../protection/traffic/events';
import { metaCommands } from './check';
import { sendMetaEvents } from './events';
import { forgetExclusion, noteExclusions } from './exclusions';
import { syncMetaInsights } from './insights';
import { fetchLeads } from './leads/deliveries';
import { pollLeads, scheduleLeadPolling } from './leads/polling';
import { webhookHandlers } from './leads/webhook';
import { refreshMetaPages } from './pages';
import { syncMetaProtection } from './protection';
import { metaHandlers } from './routes';
import { scheduleMetaEvents, scheduleMetaSync, watchMetaTokens } from './schedule';

export const metaModule: Module = {
  handlers: [...metaHandlers, ...webhookHandlers],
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
  subscriptions: [unwantedVisitsSeen.subscribe(noteExclusions), visitorErased.subscribe(forgetExclusion)],
};
