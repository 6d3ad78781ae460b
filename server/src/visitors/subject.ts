import type { Subject } from '../subject';

export const visitorsSubject: Subject = {};
