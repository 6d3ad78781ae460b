import type { Module } from '../../core/module';
import { logCommands } from './command';
import { logHandlers } from './routes';

export const logsModule: Module = { handlers: logHandlers, commands: logCommands };
