import type { Subject } from '../subject';
import { scoringHandlers } from './routes';
import { expireHistory } from './upkeep';

export const scoringSubject: Subject = { handlers: scoringHandlers, jobs: [expireHistory] };
