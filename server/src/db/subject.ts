import type { Subject } from '../subject';

export const databaseSubject: Subject = {};
