import type { Subject } from '../../core/module';
import { fetchLeads } from '../../platforms/meta/leads/deliveries';
import { pollLeads, scheduleLeadPolling } from '../../platforms/meta/leads/polling';
import { webhookHandlers } from '../../platforms/meta/leads/webhook';
import { expireLeads } from './retention';
import { leadHandlers } from './routes';

export const leadsSubject: Subject = {
  handlers: [...leadHandlers, ...webhookHandlers],
  jobs: [fetchLeads, pollLeads, scheduleLeadPolling, expireLeads],
};
