import type { Subject } from '../../core/module';
import { scoringHandlers } from '../../reporting/backtests/routes';
import { expireHistory } from './upkeep';

export const scoringSubject: Subject = { handlers: scoringHandlers, jobs: [expireHistory] };
