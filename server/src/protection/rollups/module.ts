import { domainChanged } from '../../accounts/domains/events';
import type { Module } from '../../core/module';
import { blocksAdded, exclusionsChanged } from '../blocks/events';
import { accountChanged, campaignsDiscovered, figuresChanged } from '../connections/events';
import { recordBlocksAdded } from './blocks-added';
import { totalsCommands } from './commands';
import { repriceAccount, repriceDays, requestSavingsUpdate, updateSavings } from './money-days';
import { pruneTotals } from './prune';
import { rebuildTotals, recountCrowdedCampaigns } from './rebuild';
import { totalsSweep } from './flush';
import { refreshReportTimeZone } from './time-zone';

export const totalsModule: Module = {
  jobs: [rebuildTotals, pruneTotals, repriceAccount, updateSavings],
  services: [totalsSweep],
  commands: totalsCommands,
  subscriptions: [
    domainChanged.subscribe(async (deps, { id, timeZone, holdout }, transaction) => {
      if (timeZone) await refreshReportTimeZone(deps, id, transaction);
      if (holdout !== undefined) await requestSavingsUpdate(deps, id, transaction);
    }),
    accountChanged.subscribe((deps, { domainId }, transaction) => refreshReportTimeZone(deps, domainId, transaction)),
    campaignsDiscovered.subscribe(recountCrowdedCampaigns),
    figuresChanged.subscribe((deps, account, transaction) => repriceDays(deps, account, transaction, account.span)),
    blocksAdded.subscribe(recordBlocksAdded),
    exclusionsChanged.subscribe((deps, { domainId }, transaction) => requestSavingsUpdate(deps, domainId, transaction)),
  ],
};
