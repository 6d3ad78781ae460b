import { handle } from '../../accounts/handler';
import type { Subject } from '../../core/module';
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
