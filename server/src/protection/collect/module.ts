import type { Subject } from '../../core/module';
import { expireTraffic } from '../erasure/retention';
import { startCollector } from './service';

export const collectSubject: Subject = {
  services: [{ roles: ['collector'], start: startCollector }],
  jobs: [expireTraffic],
};
