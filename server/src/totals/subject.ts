import type { Subject } from '../subject';
import { totalsCommands } from './commands';
import { pruneTotals } from './prune';
import { rebuildTotals } from './rebuild';
import { totalsSweep } from './settle';

export const totalsSubject: Subject = {
  jobs: [rebuildTotals, pruneTotals],
  services: [totalsSweep],
  commands: totalsCommands,
};
