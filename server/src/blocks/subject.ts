import type { Subject } from '../subject';

export const blocksSubject: Subject = {};
