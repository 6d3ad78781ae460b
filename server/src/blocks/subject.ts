import type { Subject } from '../subject';
import { allowlistHandlers } from './allowlist-routes';
import { importHandler } from './import-route';
import { blockHandlers } from './routes';

export const blocksSubject: Subject = { handlers: [...blockHandlers, importHandler, ...allowlistHandlers] };
