import type { Subject } from '../../subject';
import { sendMetaEvents } from './events';
import { syncMetaInsights } from './insights';
import { refreshMetaPages } from './pages';
import { syncMetaProtection } from './protection';
import { metaHandlers } from './routes';
import { scheduleMetaEvents, scheduleMetaSync, watchMetaTokens } from './schedule';

export const metaSubject: Subject = {
  handlers: metaHandlers,
  jobs: [
    refreshMetaPages,
    syncMetaInsights,
    syncMetaProtection,
    sendMetaEvents,
    scheduleMetaSync,
    scheduleMetaEvents,
    watchMetaTokens,
  ],
};
