import type { Subject } from '../../core/module';
import { allowlistHandlers } from './allowlist-routes';
import { importHandlers } from './import/routes';
import { blockHandlers } from './routes';

export const blocksSubject: Subject = { handlers: [...blockHandlers, ...importHandlers, ...allowlistHandlers] };
