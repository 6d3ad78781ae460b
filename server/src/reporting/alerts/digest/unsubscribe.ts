import { handle } from '../../../accounts/handler';
import { users, type UserRow } from '../../../accounts/users/model';
import type { Dependencies } from '../../../core/dependencies';
import { noticePage } from '../../../core/http/notice-page';
import { ApiError } from '../../../core/http/problem';
import { hashToken } from '../../../core/secrets';
import { subscriptionTexts } from '../../mailings/texts';
import { digests } from './model';
import { digestTexts } from './texts';

function pageFor({ locale, weeklyDigest }: UserRow): string {
  const texts = { ...digestTexts[locale], ...subscriptionTexts[locale] };
  const state = weeklyDigest ? { title: texts.askToStop, button: texts.unsubscribe } : { title: texts.stopped };
  return noticePage({ locale, text: texts.canResume, ...state });
}

async function findRecipient({ db }: Dependencies, token: string): Promise<UserRow> {
  const digest = await digests(db).findOne({ where: { tokenHash: hashToken(token) } });
  const user = digest && (await users(db).findByPk(digest.userId, { raw: true }));
  if (!user) throw new ApiError('not_found', { detail: 'This link no longer works. Use Settings in the app.' });
  return user;
}

export const unsubscribeHandlers = [
  // Mail scanners open links, so only a POST unsubscribes.
  handle('showUnsubscribe', async (deps, { query, response }) => {
    response.send(pageFor(await findRecipient(deps, query.token)));
  }),

  handle('unsubscribe', async (deps, { query, response }) => {
    const user = await findRecipient(deps, query.token);
    await users(deps.db).update({ weeklyDigest: false }, { where: { id: user.id } });
    response.send(pageFor({ ...user, weeklyDigest: false }));
  }),
];
