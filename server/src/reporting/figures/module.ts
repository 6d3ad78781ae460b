import type { Module } from '../../core/module';
import { campaignsHandler } from './campaigns';
import { dashboardHandler } from './dashboard';
import { listHandlers } from './list-routes';
import { overviewHandler } from './overview';
import { placementsHandler } from './placements';

export const reportsModule: Module = {
  handlers: [dashboardHandler, campaignsHandler, overviewHandler, placementsHandler, ...listHandlers],
};
