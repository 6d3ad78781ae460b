import { pathOf, type Locale, type RouteName } from '@clickweir/contract';
import { inBatches } from '../../core/db/batches';
import { select, type Bind } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type AnyJob } from '../../core/jobs/job';
import { composeMail, type Letter } from '../../core/mail/compose';
import { hashToken, randomToken } from '../../core/secrets';
import { subscriptionTexts } from './texts';

export const DAYS_A_LINK_WORKS = 371;
export const MAILS_PER_BATCH = 100;

/** The stored record of one mail to one subscriber. */
interface MailingRecord {
  update(values: { tokenHash?: string; sent?: boolean }): Promise<unknown>;
}

interface Mailing {
  to: { email: string; locale: Locale };
  unsubscribeRoute: RouteName;
  /** `linkTo` gives a route's address with this mail's token. */
  write(linkTo: (route: RouteName) => string): Promise<Letter>;
}

/** Sends a recurring mail with its unsubscribe link and one-click headers, and notes that it went. */
export async function sendMailing(
  { mailer, settings }: Dependencies,
  record: MailingRecord,
  { to, unsubscribeRoute, write }: Mailing,
): Promise<void> {
  const token = randomToken();
  await record.update({ tokenHash: hashToken(token) });
  const linkTo = (route: RouteName): string => `${settings.PUBLIC_URL}/api${pathOf(route, { query: { token } })}`;
  const footerLink = { label: subscriptionTexts[to.locale].unsubscribe, url: linkTo(unsubscribeRoute) };
  await mailer.send({
    ...composeMail(to.email, { ...(await write(linkTo)), footerLink }),
    headers: { 'List-Unsubscribe': `<${footerLink.url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  });
  await record.update({ sent: true });
}

/** Repeats a statement that records a batch of mails, and queues `send` for each row. False when time ran out first. */
export function queueMailings(deps: Dependencies, send: AnyJob, sql: string, bind: Bind): Promise<boolean> {
  return inBatches(() =>
    deps.db.transaction(async (transaction) => {
      const due = await select<never>(deps.db, sql, bind, transaction);
      for (const payload of due) await enqueue(deps, send, payload, { transaction });
      return due.length === MAILS_PER_BATCH;
    }),
  );
}
