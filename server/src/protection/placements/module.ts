import { domainChanged } from '../../accounts/domains/events';
import type { Module } from '../../core/module';
import { figuresChanged } from '../connections/events';
import { placementsCounted } from '../rollups/events';
import { ageSuspectPlacements, requestReview, reviewAfterClicks, reviewDomainPlacements } from './jobs';
import { placementHandlers } from './routes';

export const placementsModule: Module = {
  handlers: placementHandlers,
  jobs: [reviewDomainPlacements, ageSuspectPlacements],
  subscriptions: [
    placementsCounted.subscribe(reviewAfterClicks),
    figuresChanged.subscribe(async (deps, { domainId, platform }, transaction) => {
      if (platform === 'google') await requestReview(deps, domainId, transaction);
    }),
    domainChanged.subscribe(async (deps, { id, autoExcludePlacements }, transaction) => {
      if (autoExcludePlacements) await requestReview(deps, id, transaction);
    }),
  ],
};
