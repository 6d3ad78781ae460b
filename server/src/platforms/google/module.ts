import type { Module } from '../../core/module';
import { googleCommands } from './check';
import { slotsHandler } from './exclusions/slots';
import { syncExclusions } from './exclusions/sync';
import { googleMetricsService } from './metrics';
import { deleteOldGoogleUsage } from './quota';
import { refreshGoogleReports, scheduleGoogleReports } from './reports/refresh';
import { wholeListHandlers } from './whole-list/routes';

export const googleModule: Module = {
  handlers: [slotsHandler, ...wholeListHandlers],
  jobs: [syncExclusions, scheduleGoogleReports, refreshGoogleReports, deleteOldGoogleUsage],
  services: [googleMetricsService],
  commands: googleCommands,
};
