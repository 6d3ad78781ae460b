import type { Subject } from '../subject';

export const connectionsSubject: Subject = {};
