import type { Subject } from '../subject';

export const networkSubject: Subject = {};
