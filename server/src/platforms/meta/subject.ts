import type { Subject } from '../../subject';

export const metaSubject: Subject = {};
