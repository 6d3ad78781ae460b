import { accountsSubject } from './accounts/subject';
import { alertsSubject } from './alerts/subject';
import { blocksSubject } from './blocks/subject';
import { collectSubject } from './collect/subject';
import { connectionsSubject } from './connections/subject';
import { databaseSubject } from './db/subject';
import { domainsSubject } from './domains/subject';
import { evidenceSubject } from './evidence/subject';
import { leadsSubject } from './leads/subject';
import { networkSubject } from './network/subject';
import { notificationsSubject } from './notifications/subject';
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
  leadsSubject,
  networkSubject,
  notificationsSubject,
  operationsSubject,
  googleSubject,
  metaSubject,
  reportsSubject,
  scoringSubject,
  totalsSubject,
  visitorsSubject,
];
