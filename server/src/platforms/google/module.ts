import type { Subject } from '../../core/module';
import { expireBlocks } from '../../protection/blocks/expiry';
import { googleCommands } from './check';
import { slotsHandler } from './exclusions/slots';
import { syncExclusions } from './exclusions/sync';
import { googleMetricsService } from './metrics';
import { deleteOldGoogleUsage } from './quota';
import { refreshGoogleReports, scheduleGoogleReports } from './reports/refresh';
import { wholeListHandlers } from './whole-list/routes';

export const googleSubject: Subject = {
  handlers: [slotsHandler, ...wholeListHandlers],
  jobs: [syncExclusions, expireBlocks, scheduleGoogleReports, refreshGoogleReports, deleteOldGoogleUsage],
  services: [googleMetricsService],
  commands: googleCommands,
};
