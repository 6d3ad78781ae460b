import type { Subject } from '../../subject';
import { googleCommands } from './check';
import { expireBlocks } from './exclusions/expiry';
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
