import type { Subject } from '../subject';

export const reportsSubject: Subject = {};
