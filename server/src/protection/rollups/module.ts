import { domainChanged } from '../../accounts/domains/events';
import type { Module } from '../../core/module';
import { exclusionsChanged } from '../blocks/events';
import { accountChanged, figuresChanged } from '../connections/events';
import { recordBlocksAdded } from './blocks-added';
import { totalsCommands } from './commands';
import {
  repriceAccount,
  repriceDays,
  repriceDiscoveredCampaigns,
  requestSavingsUpdate,
  updateSavings,
} from './money-days';
import { packClicks } from './pack-clicks';
import { pruneTotals } from './prune';
import { rebuildTotals, recountCrowdedCampaigns } from './rebuild';
import { totalsSweep } from './flush';
import { refreshReportTimeZone } from './time-zone';

export const rollupsModule: Module = {
  jobs: [rebuildTotals, pruneTotals, packClicks, repriceAccount, updateSavings],
  services: [totalsSweep],
  commands: totalsCommands,
  subscriptions: [
    domainChanged.subscribe(async (deps, { id, timeZone, holdout }, transaction) => {
      if (timeZone) await refreshReportTimeZone(deps, id, transaction);
      if (holdout !== undefined) await requestSavingsUpdate(deps, id, transaction);
    }),
    accountChanged.subscribe((deps, { domainId }, transaction) => refreshReportTimeZone(deps, domainId, transaction)),
    accountChanged.subscribe(repriceDays),
    recountCrowdedCampaigns,
    repriceDiscoveredCampaigns,
    figuresChanged.subscribe(repriceDays),
    recordBlocksAdded,
    exclusionsChanged.subscribe((deps, { domainId }, transaction) => requestSavingsUpdate(deps, domainId, transaction)),
  ],
};
