import type { Subject } from '../../subject';

export const googleSubject: Subject = {};
