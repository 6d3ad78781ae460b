import type { Subject } from '../subject';

export const leadsSubject: Subject = {};
