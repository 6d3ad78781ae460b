import type { Subject } from '../subject';

export const evidenceSubject: Subject = {};
