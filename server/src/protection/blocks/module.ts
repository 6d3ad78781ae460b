import { domainChanged } from '../../accounts/domains/events';
import type { Module } from '../../core/module';
import { allowlistHandlers } from './allowlist-routes';
import { bulkHandlers } from './bulk-routes';
import { expireBlocks } from './expiry';
import { importHandlers } from './import/routes';
import { requestSync } from './request-sync';
import { blockHandlers } from './routes';

export const blocksModule: Module = {
  handlers: [...blockHandlers, ...importHandlers, ...bulkHandlers, ...allowlistHandlers],
  jobs: [expireBlocks],
  subscriptions: [
    // Imports that wait may now take the slots that were kept for auto blocks.
    domainChanged.subscribe(
      async (deps, { id, autoBlock }, transaction) => autoBlock === false && requestSync(deps, [id], transaction),
    ),
  ],
};
