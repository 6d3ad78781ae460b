import type { Subject } from '../../core/module';
import { metaCommands } from './check';
import { sendMetaEvents } from './events';
import { syncMetaInsights } from './insights';
import { refreshMetaPages } from './pages';
import { syncMetaProtection } from './protection';
import { metaHandlers } from './routes';
import { scheduleMetaEvents, scheduleMetaSync, watchMetaTokens } from './schedule';

export const metaSubject: Subject = {
  handlers: metaHandlers,
  commands: metaCommands,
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
