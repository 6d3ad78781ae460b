import { handle } from '../http/handler';
import type { Subject } from '../subject';
import { describeNetworkData } from './age';
import { networkCommands } from './lists/command';
import { refreshJob, refreshService } from './lists/refresh';
import { takeUpService } from './lists/take-up';

export const networkSubject: Subject = {
  handlers: [handle('getNetworkData', describeNetworkData)],
  jobs: [refreshJob],
  services: [takeUpService, refreshService],
  commands: networkCommands,
};
