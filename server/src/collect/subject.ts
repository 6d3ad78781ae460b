import type { Subject } from '../subject';

export const collectSubject: Subject = {};
