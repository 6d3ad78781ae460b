import type { Subject } from '../../core/module';
import { visitorHandlers } from '../../reporting/visitors/routes';
import { eraseRemainingSessions } from './erase-visitor';

export const visitorsSubject: Subject = { handlers: visitorHandlers, jobs: [eraseRemainingSessions] };
