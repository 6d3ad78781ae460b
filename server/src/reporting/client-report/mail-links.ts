import { pathOf } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { noticePage } from '../../core/http/notice-page';
import { ApiError } from '../../core/http/problem';
import { hashToken } from '../../core/secrets';
import { subscriptionTexts } from '../mailings/texts';
import { reportMailings, reportRecipients, type RecipientRow } from './model';
import { findSubscription, readMonth } from './monthly';
import { siteOf, writeClientReport } from './report';
import { clientTexts } from './texts';

interface Mailed {
  recipient: RecipientRow;
  domain: DomainRow;
  lastDay: string;
}

const deadLink = (): ApiError => new ApiError('not_found', { detail: 'This link no longer works.' });

async function findMailed(deps: Dependencies, token: string): Promise<Mailed> {
  const mailing = await reportMailings(deps.db).findOne({ where: { tokenHash: hashToken(token) } });
  const subscription = mailing && (await findSubscription(deps, mailing.recipientId));
  if (!subscription) throw deadLink();
  return { ...subscription, lastDay: mailing.lastDay };
}

function subscriptionPage(
  { recipient: { email, locale, unsubscribed, removed }, domain }: Mailed,
  token: string,
): string {
  const [texts, { unsubscribe, stopped }, site] = [clientTexts[locale], subscriptionTexts[locale], siteOf(domain)];
  const postTo = `/api${pathOf(unsubscribed ? 'resubscribeToReport' : 'unsubscribeFromReport', { query: { token } })}`;
  const state = unsubscribed
    ? { title: stopped, text: texts.unsubscribed(email, site), button: removed ? undefined : texts.resubscribe }
    : { title: texts.askToStop, text: texts.subscribed(email, site), button: unsubscribe };
  return noticePage({ locale, postTo, ...state });
}

async function setUnsubscribed(deps: Dependencies, token: string, unsubscribed: boolean): Promise<string> {
  const { recipient } = await findMailed(deps, token);
  await reportRecipients(deps.db).update({ unsubscribed }, { where: { id: recipient.id, removed: false } });
  return subscriptionPage(await findMailed(deps, token), token);
}

export const mailLinkHandlers = [
  handle('showMailedReport', async (deps, { query, response }) => {
    const { recipient, domain, lastDay } = await findMailed(deps, query.token);
    if (recipient.removed) throw deadLink();
    response.send(writeClientReport(await readMonth(deps, domain, lastDay), recipient.locale, deps.clock.now()));
  }),

  // Mail scanners open links, so only a POST changes anything.
  handle('showReportSubscription', async (deps, { query: { token }, response }) => {
    response.send(subscriptionPage(await findMailed(deps, token), token));
  }),

  handle('unsubscribeFromReport', async (deps, { query, response }) => {
    response.send(await setUnsubscribed(deps, query.token, true));
  }),

  handle('resubscribeToReport', async (deps, { query, response }) => {
    response.send(await setUnsubscribed(deps, query.token, false));
  }),
];
