import type { Subject } from '../subject';

export const totalsSubject: Subject = {};
