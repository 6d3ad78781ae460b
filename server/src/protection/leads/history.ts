import type { Sequelize } from 'sequelize';
import { DAY, shift } from '../../core/clock';
import { select } from '../../core/db/sql';
import type { LeadRow } from './model';
import { BURST_WINDOW, NO_HISTORY, type LeadHistory } from './score/repeats';
import type { ContactKeys } from './score/score-lead';

// Every count is cut off well past the point where it decides anything, so a flood makes no lead dearer to score.
const latestWith = (match: string): string =>
  `(select id, name_key, label, received_at from leads
     where domain_id = $domainId and ${match} order by received_at desc limit 20)`;
const onFormSince = (since: string, limit: number): string =>
  `(select count(*) from (select from leads where domain_id = $domainId and form_id = $formId
                             and received_at between ${since} and $createdAt limit ${limit}) as counted)`;
const sameContact = (condition: string): string =>
  ['email_key = $emailKey', 'phone_key = $phoneKey'].map((match) => latestWith(match + condition)).join(' union ');

const HISTORY = `
  select count(*) filter (where received_at between $dayBefore and $dayAfter) as repeats,
         count(distinct name_key) filter (where name_key <> $nameKey and label <> 'real') as "otherNames",
         coalesce((select label = 'fake' from (${sameContact(` and label <> 'unreviewed'`)}) as labelled
                    order by received_at desc, label limit 1), false) as "markedFake",
         ${onFormSince('$burstBegan', 200)} as "formRecent",
         ${onFormSince('$dayBefore', 20_000)} as "formToday"
    from (${sameContact('')}) as earlier`;

export async function historyOf(
  db: Sequelize,
  lead: ContactKeys & Pick<LeadRow, 'domainId' | 'formId' | 'createdAt'>,
): Promise<LeadHistory> {
  const [dayBefore, dayAfter, burstBegan] = [-DAY, DAY, -BURST_WINDOW].map((offset) => shift(lead.createdAt, offset));
  const [history = NO_HISTORY] = await select<LeadHistory>(db, HISTORY, { ...lead, dayBefore, dayAfter, burstBegan });
  return history;
}
