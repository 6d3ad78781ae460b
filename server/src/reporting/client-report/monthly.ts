import { addDays, monthUpTo, spanOfRange } from '@clickweir/contract';
import { Op } from 'sequelize';
import { domains, type DomainRow } from '../../accounts/domains/model';
import { HOUR, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, scheduledJob, type Job } from '../../core/jobs/job';
import { DAYS_A_LINK_WORKS, MAILS_PER_BATCH, queueMailings, sendMailing } from '../mailings/send';
import { readClientFigures, type ClientFigures } from './figures';
import { reportMailings, reportRecipients, type RecipientRow } from './model';
import { writeReportLetter } from './report';

/** By 18:00 UTC on the first, the month is over in every zone, and its last day's prices have been fetched. */
const SETTLING_TIME = 18 * HOUR;

export async function findSubscription(
  { db }: Dependencies,
  recipientId: string,
): Promise<{ recipient: RecipientRow; domain: DomainRow } | null> {
  const recipient = await reportRecipients(db).findByPk(recipientId, { raw: true });
  if (!recipient) return null;
  const domain = await domains(db).findOne({ where: { id: recipient.domainId, deletingSince: null }, raw: true });
  return domain && { recipient, domain };
}

export function readMonth(deps: Dependencies, domain: DomainRow, lastDay: string): Promise<ClientFigures> {
  return readClientFigures(deps, domain, { ...monthUpTo(lastDay), timeZone: domain.reportTimeZone });
}

export const sendClientReport: Job<{ recipientId: string; lastDay: string }> = {
  name: 'sendClientReport',
  queue: 'bulk',
  maxAttempts: 11,
  async run(deps, { recipientId, lastDay }) {
    const mailing = await reportMailings(deps.db).findOne({ where: { recipientId, lastDay, sent: false } });
    const subscription = await findSubscription(deps, recipientId);
    if (!mailing || !subscription || subscription.recipient.unsubscribed) return;

    const { recipient, domain } = subscription;
    await sendMailing(deps, mailing, {
      to: recipient,
      unsubscribeRoute: 'unsubscribeFromReport',
      write: async (linkTo) =>
        writeReportLetter(await readMonth(deps, domain, lastDay), recipient.locale, linkTo('showMailedReport')),
    });
  },
};

const RECORD_MAILINGS = `
  insert into report_mailings (recipient_id, last_day)
  select id, $lastDay::date from report_recipients recipient
   where not unsubscribed and created_at < $dueAt
     and exists (select from domains where id = recipient.domain_id and verified and deleting_since is null)
     and not exists (select from report_mailings where recipient_id = recipient.id and last_day = $lastDay)
   limit ${MAILS_PER_BATCH}
      on conflict do nothing
  returning recipient_id as "recipientId", last_day as "lastDay"`;

/** Runs all month, for a server that was down on the first. Nobody gets one month twice. */
export const queueClientReports: Job = scheduledJob('queueClientReports', '17 * * * *', async (deps) => {
  const lastDay = spanOfRange('last_month', shift(deps.clock.now(), -SETTLING_TIME), 'UTC').to;
  const dueAt = shift(new Date(addDays(lastDay, 1)), SETTLING_TIME);
  const isDone = await queueMailings(deps, sendClientReport, RECORD_MAILINGS, { lastDay, dueAt });
  if (!isDone) return enqueue(deps, queueClientReports, {}, { key: lastDay });
  await reportMailings(deps.db).destroy({ where: { lastDay: { [Op.lt]: addDays(lastDay, -DAYS_A_LINK_WORKS) } } });
});
