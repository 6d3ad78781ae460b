import type { Subject } from '../subject';
import { checkPushReceipts, sendPush } from './push';
import { notificationHandlers } from './routes';

export const notificationsSubject: Subject = { handlers: notificationHandlers, jobs: [sendPush, checkPushReceipts] };
