import { domainCreated } from '../../accounts/domains/events';
import type { Module } from '../../core/module';
import { startFromDefaults } from './defaults';
import { allDomainsHandlers } from './routes';

export const allDomainsModule: Module = {
  handlers: allDomainsHandlers,
  subscriptions: [domainCreated.subscribe(startFromDefaults)],
};
