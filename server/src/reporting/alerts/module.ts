import type { Module } from '../../core/module';
import { queueDigests, sendDigest } from './digest/jobs';
import { unsubscribeHandlers } from './digest/unsubscribe';
import { checkAlerts } from './episodes';

export const alertsModule: Module = { handlers: unsubscribeHandlers, jobs: [checkAlerts, queueDigests, sendDigest] };
