import type { Module } from '../../core/module';
import { reviewLoggedClicks } from './log/review';
import { startCollector } from './service';

export const collectModule: Module = {
  jobs: [reviewLoggedClicks],
  services: [{ roles: ['collector'], start: startCollector }],
};
