import { accountsSubject } from './accounts/subject';
import { alertsSubject } from './alerts/subject';
import { readBlockStates } from './blocks/notification-states';
import { blocksSubject } from './blocks/subject';
import { collectSubject } from './collect/subject';
import { connectionsSubject } from './connections/subject';
import { databaseSubject } from './db/subject';
import { domainsSubject } from './domains/subject';
import { evidenceSubject } from './evidence/subject';
import { healthSubject } from './health/subject';
import { readLeadStates } from './leads/notification-states';
import { leadsSubject } from './leads/subject';
import { networkSubject } from './network/subject';
import { createNotificationsSubject } from './notifications/subject';
import { operationsSubject } from './operations/subject';
import { googleSubject } from './platforms/google/subject';
import { metaSubject } from './platforms/meta/subject';
import { reportsSubject } from './reports/subject';
import { scoringSubject } from './scoring/subject';
import { totalsSubject } from './totals/subject';
import { visitorsSubject } from './visitors/subject';
import type { Subject } from './subject';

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
