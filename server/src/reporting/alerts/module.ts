import type { Subject } from '../../core/module';
import { queueDigests, sendDigest } from './digest/jobs';
import { unsubscribeHandlers } from './digest/unsubscribe';
import { checkAlerts } from './episodes';

export const alertsSubject: Subject = { handlers: unsubscribeHandlers, jobs: [checkAlerts, queueDigests, sendDigest] };
