import type { Module } from '../../core/module';
import { conversionHandlers } from './routes';

export const conversionsModule: Module = { handlers: conversionHandlers };
