import type { Module } from '../../core/module';
import { googleCommands } from './check';
import { pasteListHandler } from './exclusions/paste-list';
import { slotsHandler } from './exclusions/slots';
import { syncExclusions } from './exclusions/sync';
import { googleMetricsService } from './metrics';
import { deleteOldGoogleUsage } from './quota';
import { refreshGoogleReports, scheduleGoogleReports } from './reports/refresh';
import { retractConversions, retractWhenLabelled } from './retractions/retract';
import { retractionHandlers } from './retractions/routes';
import { wholeListHandlers } from './whole-list/routes';

export const googleModule: Module = {
  handlers: [slotsHandler, pasteListHandler, ...wholeListHandlers, ...retractionHandlers],
  jobs: [syncExclusions, scheduleGoogleReports, refreshGoogleReports, retractConversions, deleteOldGoogleUsage],
  subscriptions: [retractWhenLabelled],
  services: [googleMetricsService],
  commands: googleCommands,
};
