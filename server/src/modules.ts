import { domainCleanupOf } from './accounts/domains/deletion';
import { accountsModule } from './accounts/module';
import { stateReadersOf } from './accounts/notifications/model';
import { createPushClient, pushClientOf } from './accounts/notifications/push-client';
import { proxyCheckOf } from './accounts/users/limits';
import { systemClock } from './core/clock';
import { connect } from './core/db/connect';
import type { Dependencies } from './core/dependencies';
import { subscriptionsOf } from './core/events';
import { createLog } from './core/log';
import { createSmtpMailer } from './core/mail/mailer';
import type { Module } from './core/module';
import { createSecrets } from './core/secrets';
import type { Settings } from './core/settings';
import { googleAdapter } from './platforms/google/adapter';
import { createGoogleClient, googleClientOf } from './platforms/google/client';
import { googleModule } from './platforms/google/module';
import { metaAdapter } from './platforms/meta/adapter';
import { createMetaClient, metaClientOf } from './platforms/meta/client';
import { metaModule } from './platforms/meta/module';
import { allDomainsModule } from './protection/all-domains/module';
import { blocksModule } from './protection/blocks/module';
import { readBlockStates } from './protection/blocks/notification-states';
import { collectModule } from './protection/collect/module';
import { adaptersOf } from './protection/connections/adapters';
import { connectionsModule } from './protection/connections/module';
import { findLeftBehind, releaseDomain } from './protection/connections/release';
import { conversionsModule } from './protection/conversions/module';
import { erasureModule } from './protection/erasure/module';
import { leadsModule } from './protection/leads/module';
import { readLeadStates } from './protection/leads/notification-states';
import { logsModule } from './protection/logs/module';
import { addressDataOf, createNetworkDirectory, type NetworkDirectory } from './protection/network/directory';
import { networkModule } from './protection/network/module';
import { isProxyAddress } from './protection/network/proxies';
import { placementsModule } from './protection/placements/module';
import { rollupsModule } from './protection/rollups/module';
import { closeTotals } from './protection/rollups/state';
import { scoringModule } from './protection/scoring/module';
import { clientReportModule } from './reporting/client-report/module';
import { reportingModule } from './reporting/module';
import { operationsModule } from './reporting/operations/module';
import { createWebhookClient, webhookClientOf } from './reporting/webhooks/client';
import { webhooksModule } from './reporting/webhooks/module';
import { createResolver, type Resolve } from './reporting/webhooks/resolver';

export const modules: Module[] = [
  accountsModule,
  allDomainsModule,
  blocksModule,
  clientReportModule,
  collectModule,
  connectionsModule,
  conversionsModule,
  reportingModule,
  leadsModule,
  logsModule,
  networkModule,
  operationsModule,
  placementsModule,
  googleModule,
  metaModule,
  scoringModule,
  rollupsModule,
  erasureModule,
  webhooksModule,
];

/** What a caller may hand in, in place of the real thing. */
export type Replacements = Partial<
  Pick<Dependencies, 'clock' | 'log'> & { network: NetworkDirectory; resolve: Resolve; poolSize: number }
>;

export function createDependencies(settings: Settings, given: Replacements = {}): Dependencies {
  const deps: Dependencies = {
    settings,
    db: connect(settings.DATABASE_URL, given.poolSize ?? settings.DATABASE_POOL_SIZE),
    clock: given.clock ?? systemClock,
    log: given.log ?? createLog(settings.LOG_LEVEL),
    secrets: createSecrets(settings.SECRET_KEY, settings.PREVIOUS_SECRET_KEY),
    mailer: createSmtpMailer(settings),
    handedIn: new Map(),
  };
  addressDataOf.handIn(deps, given.network ?? createNetworkDirectory());
  pushClientOf.handIn(deps, createPushClient(settings));
  googleClientOf.handIn(deps, createGoogleClient(settings));
  metaClientOf.handIn(deps, createMetaClient(settings));
  webhookClientOf.handIn(deps, createWebhookClient(settings, given.resolve ?? createResolver()));

  const subscriptions = modules.flatMap((module) => module.subscriptions ?? []);
  subscriptionsOf.handIn(deps, subscriptions);
  adaptersOf.handIn(deps, { google: googleAdapter, meta: metaAdapter });
  stateReadersOf.handIn(deps, [readBlockStates, readLeadStates]);
  proxyCheckOf.handIn(deps, (ip) => isProxyAddress(deps, ip, addressDataOf(deps).lookup(ip)));
  domainCleanupOf.handIn(deps, {
    findLeftBehind,
    async release(deps, domainId) {
      const isReleased = await releaseDomain(deps, domainId);
      if (isReleased) await closeTotals(deps, domainId);
      return isReleased;
    },
  });
  return deps;
}
