import Handlebars from 'handlebars';
import { users, type UserRow } from '../../accounts/model';
import { handle } from '../../http/handler';
import { ApiError } from '../../http/problem';
import type { Parts } from '../../parts';
import { hashToken } from '../../secrets';
import { digests } from './model';
import { digestTexts } from './texts';

const page = Handlebars.compile<{ locale: string; title: string; text: string; button?: string }>(`<!doctype html>
<html lang="{{locale}}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<body style="margin:0;padding:24px;background:#112044;font:16px/1.5 system-ui,sans-serif;color:#fff">
<main style="max-width:420px;margin:12vh auto;padding:24px;border:1px solid #1e3a5f;border-radius:14px;background:#0d1e3a">
<p style="margin:0;font-weight:700;color:#60a5fa">Clickweir</p>
<h1 style="font-size:22px">{{title}}</h1>
<p style="color:#94a3b8">{{text}}</p>
{{#if button}}<form method="post"><button style="width:100%;height:50px;border:0;border-radius:10px;background:#1a56db;color:#fff;font:inherit;font-weight:700">{{button}}</button></form>{{/if}}
</main>
</html>`);

function pageFor({ locale, weeklyDigest }: UserRow): string {
  const texts = digestTexts[locale];
  const state = weeklyDigest ? { title: texts.askToStop, button: texts.unsubscribe } : { title: texts.stopped };
  return page({ locale, text: texts.canResume, ...state });
}

async function findRecipient({ db }: Parts, token: string): Promise<UserRow> {
  const digest = await digests(db).findOne({ where: { tokenHash: hashToken(token) } });
  const user = digest && (await users(db).findByPk(digest.userId, { raw: true }));
  if (!user) throw new ApiError('not_found', { detail: 'This link no longer works. Use Settings in the app.' });
  return user;
}

export const unsubscribeHandlers = [
  // Mail scanners open links, so only a POST unsubscribes.
  handle('showUnsubscribe', async (parts, { query, response }) => {
    response.send(pageFor(await findRecipient(parts, query.token)));
  }),

  handle('unsubscribe', async (parts, { query, response }) => {
    const user = await findRecipient(parts, query.token);
    await users(parts.db).update({ weeklyDigest: false }, { where: { id: user.id } });
    response.send(pageFor({ ...user, weeklyDigest: false }));
  }),
];
