import type { Subject } from '../subject';
import { allowlistHandlers } from './allowlist-routes';
import { importHandlers } from './import/routes';
import { blockHandlers } from './routes';

export const blocksSubject: Subject = { handlers: [...blockHandlers, ...importHandlers, ...allowlistHandlers] };
