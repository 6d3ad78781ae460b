import type { Subject } from '../../core/module';
import { totalsCommands } from './commands';
import { repriceAccount, updateSavings } from './money-days';
import { pruneTotals } from './prune';
import { rebuildTotals } from './rebuild';
import { totalsSweep } from './settle';

export const totalsSubject: Subject = {
  jobs: [rebuildTotals, pruneTotals, repriceAccount, updateSavings],
  services: [totalsSweep],
  commands: totalsCommands,
};
