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
import { correctedClockSchema } from './16-corrected-clock';
import { savingsSchema } from './17-savings';
import { accountChangesSchema } from './18-account-changes';
import { googleListSchema } from './19-google-list';
import { metaRecoverySchema } from './20-meta-recovery';
import { clicksSchema } from './21-clicks';
import { tidyTables } from './22-tidy-tables';
import { personalTextSchema } from './23-personal-text';
import { listSumsSchema } from './24-list-sums';
import { serverLogsSchema } from './25-server-logs';
import { placementsSchema } from './26-placements';
import { conversionsSchema } from './27-conversions';
import { clientReportSchema } from './28-client-report';
import { investigationSchema } from './29-investigation';
import { otherHostnamesSchema } from './30-other-hostnames';
import { activitySchema } from './31-activity';
import { teamSchema } from './32-team';
import { storedSumsSchema } from './33-stored-sums';
import { webhooksAndAlertMailSchema } from './34-webhooks-and-alert-mail';
import { smallerVisitorsSchema } from './35-smaller-visitors';
import { setUpOnceSchema } from './36-set-up-once';
import { serverKeyMakerSchema } from './37-server-key-maker';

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
  '16-corrected-clock': correctedClockSchema,
  '17-savings': savingsSchema,
  '18-account-changes': accountChangesSchema,
  '19-google-list': googleListSchema,
  '20-meta-recovery': metaRecoverySchema,
  '21-clicks': clicksSchema,
  '22-tidy-tables': tidyTables,
  '23-personal-text': personalTextSchema,
  '24-list-sums': listSumsSchema,
  '25-server-logs': serverLogsSchema,
  '26-placements': placementsSchema,
  '27-conversions': conversionsSchema,
  '28-client-report': clientReportSchema,
  '29-investigation': investigationSchema,
  '30-other-hostnames': otherHostnamesSchema,
  '31-activity': activitySchema,
  '32-team': teamSchema,
  '33-stored-sums': storedSumsSchema,
  '34-webhooks-and-alert-mail': webhooksAndAlertMailSchema,
  '35-smaller-visitors': smallerVisitorsSchema,
  '36-set-up-once': setUpOnceSchema,
  '37-server-key-maker': serverKeyMakerSchema,
};
