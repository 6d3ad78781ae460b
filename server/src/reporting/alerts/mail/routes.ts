import type { MailTopic } from '@clickweir/contract';
import type { Sequelize } from 'sequelize';
import { handle } from '../../../accounts/handler';
import { users, type UserRow } from '../../../accounts/users/model';
import { noticePage } from '../../../core/http/notice-page';
import { ApiError } from '../../../core/http/problem';
import { hashToken } from '../../../core/secrets';
import { subscriptionTexts } from '../../mailings/texts';
import { alertMails } from './model';
import { alertMailTexts, listTopics } from './texts';
import { readChoices, saveChoices } from './topics';

interface Subscription {
  user: UserRow;
  topics: MailTopic[];
}

async function findSubscription(db: Sequelize, token: string): Promise<Subscription> {
  const mail = await alertMails(db).findOne({ where: { tokenHash: hashToken(token) } });
  const user = mail && (await users(db).findByPk(mail.userId, { raw: true }));
  if (!user) throw new ApiError('not_found', { detail: 'This link no longer works. Use Settings in the app.' });
  return { user, topics: mail.topics };
}

async function pageFor(db: Sequelize, { user: { id, locale }, topics }: Subscription): Promise<string> {
  const { askToStop, covers } = alertMailTexts[locale];
  const { unsubscribe, stopped } = subscriptionTexts[locale];
  const choices = await readChoices(db, id);
  const state = topics.some((topic) => choices[topic]) ? { title: askToStop, button: unsubscribe } : { title: stopped };
  return noticePage({ locale, text: covers(listTopics(topics, locale)), ...state });
}

export const alertMailHandlers = [
  handle('getMailChoices', ({ db }, { user }) => readChoices(db, user.id)),

  handle('updateMailChoices', async ({ db }, { user, body }) => {
    await saveChoices(db, user.id, body);
    return readChoices(db, user.id);
  }),

  handle('showAlertSubscription', async ({ db }, { query, response }) => {
    response.send(await pageFor(db, await findSubscription(db, query.token)));
  }),

  handle('unsubscribeFromAlerts', async ({ db }, { query, response }) => {
    const subscription = await findSubscription(db, query.token);
    await saveChoices(db, subscription.user.id, Object.fromEntries(subscription.topics.map((topic) => [topic, false])));
    response.send(await pageFor(db, subscription));
  }),
];
