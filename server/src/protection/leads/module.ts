import type { Module } from '../../core/module';
import { expireLeads } from './retention';
import { leadHandlers } from './routes';

export const leadsModule: Module = {
  handlers: leadHandlers,
  jobs: [expireLeads],
};
