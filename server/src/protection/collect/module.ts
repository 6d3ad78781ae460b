import type { Module } from '../../core/module';
import { startCollector } from './service';

export const collectModule: Module = {
  services: [{ roles: ['collector'], start: startCollector }],
};
