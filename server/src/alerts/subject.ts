import type { Subject } from '../subject';

export const alertsSubject: Subject = {};
