import { domainsSubject } from './accounts/domains/module';
import { createNotificationsSubject } from './accounts/notifications/module';
import { accountsSubject } from './accounts/users/module';
import { databaseSubject } from './core/db/module';
import type { Subject } from './core/module';
import { googleSubject } from './platforms/google/module';
import { metaSubject } from './platforms/meta/module';
import { blocksSubject } from './protection/blocks/module';
import { readBlockStates } from './protection/blocks/notification-states';
import { collectSubject } from './protection/collect/module';
import { connectionsSubject } from './protection/connections/module';
import { visitorsSubject } from './protection/erasure/module';
import { leadsSubject } from './protection/leads/module';
import { readLeadStates } from './protection/leads/notification-states';
import { networkSubject } from './protection/network/module';
import { totalsSubject } from './protection/rollups/module';
import { scoringSubject } from './protection/scoring/module';
import { alertsSubject } from './reporting/alerts/module';
import { reportsSubject } from './reporting/figures/module';
import { healthSubject } from './reporting/health/module';
import { evidenceSubject } from './reporting/module';
import { operationsSubject } from './reporting/operations/module';

export const subjects: Subject[] = [
  accountsSubject,
  alertsSubject,
  blocksSubject,
  collectSubject,
  connectionsSubject,
  databaseSubject,
  domainsSubject,
  evidenceSubject,
  healthSubject,
  leadsSubject,
  networkSubject,
  createNotificationsSubject([readBlockStates, readLeadStates]),
  operationsSubject,
  googleSubject,
  metaSubject,
  reportsSubject,
  scoringSubject,
  totalsSubject,
  visitorsSubject,
];
