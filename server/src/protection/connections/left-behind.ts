import type { LeftBehind, Locale } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { domains } from '../../accounts/domains/model';
import { notify } from '../../accounts/notifications/notify';
import { users } from '../../accounts/users/model';
import { DAY, shift } from '../../core/clock';
import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { composeMail } from '../../core/mail/compose';
import { leftBehindLetter } from './left-behind-letter';

/** A mail that is still to be sent. It stands alone, since its domain and its user may be gone by then. */
const leftBehindMails = defineModel('left_behind_mails', {
  id: column.randomId,
  email: column.text,
  locale: column.text.of<Locale>(),
  hostname: column.text,
  platform: column.text.of<LeftBehind['platform']>(),
  externalAccountId: column.text,
  entries: column.texts,
  createdAt: column.timestamp,
});

const GIVE_UP_AFTER = DAY;
const NAMED_IN_THE_APP = 10;

export const sendLeftBehindMail: Job<{ id: string }> = {
  name: 'sendLeftBehindMail',
  queue: 'mail',
  async run({ db, clock, mailer }, { id }) {
    const mail = await leftBehindMails(db).findByPk(id);
    if (!mail) return;
    await mailer.send(composeMail(mail.email, leftBehindLetter(mail.get()))).catch((error: unknown) => {
      if (shift(mail.createdAt, GIVE_UP_AFTER) > clock.now()) throw error;
    });
    await mail.destroy();
  },
};

/** Tells the domain's owner what stays on an ad account that we have left: by mail, and in the app while the domain exists. */
export async function reportLeftBehind(
  deps: Dependencies,
  domainId: string,
  leftBehind: LeftBehind,
  transaction: Transaction,
): Promise<void> {
  const { db, clock } = deps;
  const { platform, externalAccountId: account, entries } = leftBehind;
  if (entries.length === 0) return;
  const { userId, hostname } = await domains(db).findByPk(domainId, { rejectOnEmpty: true, transaction });
  const { email, locale } = await users(db).findByPk(userId, { rejectOnEmpty: true, transaction });
  const mail = { ...leftBehind, email, locale, hostname, createdAt: clock.now() };
  const { id } = await leftBehindMails(db).create(mail, { transaction });
  await enqueue(deps, sendLeftBehindMail, { id }, { transaction });

  const details = { platform, account, value: entries.slice(0, NAMED_IN_THE_APP).join(', '), count: entries.length };
  await notify(deps, { domainId, kind: 'leftBehind', targetId: domainId, ...details }, transaction);
}
