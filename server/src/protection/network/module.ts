import { handle } from '../../accounts/handler';
import type { Module } from '../../core/module';
import { describeNetworkData } from './age';
import { networkCommands } from './lists/command';
import { refreshJob, refreshService } from './lists/refresh';
import { takeUpService } from './lists/take-up';

export const networkModule: Module = {
  handlers: [handle('getNetworkData', describeNetworkData)],
  jobs: [refreshJob],
  services: [takeUpService, refreshService],
  commands: networkCommands,
};
