import type { Subject } from '../subject';

export const scoringSubject: Subject = {};
