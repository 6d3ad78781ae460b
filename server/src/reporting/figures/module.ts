import type { Subject } from '../../core/module';
import { campaignsHandler } from './campaigns';
import { dashboardHandler } from './dashboard';
import { listHandlers } from './list-routes';
import { overviewHandler } from './overview';

export const reportsSubject: Subject = {
  handlers: [dashboardHandler, campaignsHandler, overviewHandler, ...listHandlers],
};
