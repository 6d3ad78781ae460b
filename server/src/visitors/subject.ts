import type { Subject } from '../subject';
import { eraseRemainingSessions } from './erase';
import { visitorHandlers } from './routes';

export const visitorsSubject: Subject = { handlers: visitorHandlers, jobs: [eraseRemainingSessions] };
