import type { Subject } from '../subject';
import { createListHandler } from './list-route';
import { checkPushReceipts, sendPush } from './push';
import { notificationHandlers } from './routes';
import type { TargetStateReader } from './target-state';

export function createNotificationsSubject(stateReaders: TargetStateReader[]): Subject {
  return {
    handlers: [createListHandler(stateReaders), ...notificationHandlers],
    jobs: [sendPush, checkPushReceipts],
  };
}
