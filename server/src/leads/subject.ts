import type { Subject } from '../subject';
import { fetchLeads } from './deliveries';
import { pollLeads, scheduleLeadPolling } from './polling';
import { expireLeads } from './retention';
import { leadHandlers } from './routes';
import { webhookHandlers } from './webhook';

export const leadsSubject: Subject = {
  handlers: [...leadHandlers, ...webhookHandlers],
  jobs: [fetchLeads, pollLeads, scheduleLeadPolling, expireLeads],
};
