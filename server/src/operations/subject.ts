import type { Subject } from '../subject';

export const operationsSubject: Subject = {};
