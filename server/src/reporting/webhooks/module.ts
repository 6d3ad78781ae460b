import type { Module } from '../../core/module';
import { deliverWebhook } from './deliver';
import { deliveryHandlers } from './delivery-routes';
import { endpointHandlers } from './endpoint-routes';
import { webhookSubscriptions } from './subscriptions';
import { pruneWebhookLog, upkeepSubscriptions } from './upkeep';

export const webhooksModule: Module = {
  handlers: [...endpointHandlers, ...deliveryHandlers],
  jobs: [deliverWebhook, pruneWebhookLog],
  subscriptions: [...webhookSubscriptions, ...upkeepSubscriptions],
};
