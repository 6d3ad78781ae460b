import type { Subject } from '../../core/module';
import { deleteDomain } from './deletion';
import { domainHandlers } from './routes';

export const domainsSubject: Subject = { handlers: domainHandlers, jobs: [deleteDomain] };
