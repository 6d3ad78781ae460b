import type { Module } from '../../core/module';
import { accountClosed } from '../users/deletion';
import { deleteDomain, deleteDomainsOf } from './deletion';
import { domainHandlers } from './routes';

export const domainsModule: Module = {
  handlers: domainHandlers,
  jobs: [deleteDomain],
  subscriptions: [accountClosed.subscribe(deleteDomainsOf)],
};
