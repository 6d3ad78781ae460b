import type { Subject } from '../subject';
import { expireTraffic } from './retention';
import { startCollector } from './service';

export const collectSubject: Subject = {
  services: [{ roles: ['collector'], start: startCollector }],
  jobs: [expireTraffic],
};
