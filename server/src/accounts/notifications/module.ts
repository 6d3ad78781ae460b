import type { Module } from '../../core/module';
import { createListHandler } from './list-route';
import { sendPush } from './push';
import { checkPushReceipts } from './push-receipts';
import { pushHandlers } from './push-routes';
import { notificationHandlers } from './routes';
import type { TargetStateReader } from './target-state';

export function createNotificationsModule(stateReaders: TargetStateReader[]): Module {
  return {
    handlers: [createListHandler(stateReaders), ...notificationHandlers, ...pushHandlers],
    jobs: [sendPush, checkPushReceipts],
  };
}
