import { accountsSchema } from './01-accounts';
import { domainsSchema } from './02-domains';
import { trafficSchema } from './03-traffic';
import { totalsSchema } from './04-totals';
import { blocksSchema } from './05-blocks';
import { connectionsSchema } from './06-connections';
import { googleSchema } from './07-google';
import { metaSchema } from './08-meta';
import { networkSchema } from './09-network';
import { notificationsSchema } from './10-notifications';
import { alertsSchema } from './11-alerts';
import { scoringSchema } from './12-scoring';
import { lighterWrites } from './13-lighter-writes';
import { quickerReads } from './14-quicker-reads';
import { moneyDaysSchema } from './15-money-days';
import { jobSchedulesSchema } from './16-job-schedules';
import { savingsSchema } from './17-savings';
import { pushRefusalsSchema } from './18-push-refusals';
import { googleListSchema } from './19-google-list';
import { metaRecoverySchema } from './20-meta-recovery';
import { optionalDomainAndLocaleSchema } from './21-optional-domain-and-locale';
import { plainValuesSchema } from './22-plain-values';
import { clicksSchema } from './23-clicks';
import { plainNames } from './24-plain-names';
import { personalTextSchema } from './25-personal-text';
import { listSumsSchema } from './26-list-sums';
import { heartbeatClockSchema } from './27-heartbeat-clock';
import { unusedPaceSchema } from './28-unused-pace';
import { serverLogsSchema } from './29-server-logs';
import { sourcesSchema } from './30-sources';
import { placementsSchema } from './31-placements';
import { conversionsSchema } from './32-conversions';
import { clientReportSchema } from './33-client-report';
import { investigationSchema } from './34-investigation';

/** Run in this order, a statement at a time: each ends its line with a semicolon. A released migration never changes: add a new one. */
export const migrations: Record<string, string> = {
  '01-accounts': accountsSchema,
  '02-domains': domainsSchema,
  '03-traffic': trafficSchema,
  '04-totals': totalsSchema,
  '05-blocks': blocksSchema,
  '06-connections': connectionsSchema,
  '07-google': googleSchema,
  '08-meta': metaSchema,
  '09-network': networkSchema,
  '10-notifications': notificationsSchema,
  '11-alerts': alertsSchema,
  '12-scoring': scoringSchema,
  '13-lighter-writes': lighterWrites,
  '14-quicker-reads': quickerReads,
  '15-money-days': moneyDaysSchema,
  '16-job-schedules': jobSchedulesSchema,
  '17-savings': savingsSchema,
  '18-push-refusals': pushRefusalsSchema,
  '19-google-list': googleListSchema,
  '20-meta-recovery': metaRecoverySchema,
  '21-optional-domain-and-locale': optionalDomainAndLocaleSchema,
  '22-plain-values': plainValuesSchema,
  '23-clicks': clicksSchema,
  '24-plain-names': plainNames,
  '25-personal-text': personalTextSchema,
  '26-list-sums': listSumsSchema,
  '27-heartbeat-clock': heartbeatClockSchema,
  '28-unused-pace': unusedPaceSchema,
  '29-server-logs': serverLogsSchema,
  '30-sources': sourcesSchema,
  '31-placements': placementsSchema,
  '32-conversions': conversionsSchema,
  '33-client-report': clientReportSchema,
  '34-investigation': investigationSchema,
};
