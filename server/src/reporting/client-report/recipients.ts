import { MAX_REPORT_RECIPIENTS, type ReportRecipient } from '@clickweir/contract';
import type { Sequelize, Transaction, WhereAttributeHash } from 'sequelize';
import { changesOfEach } from '../../accounts/activity/changes';
import { recordActivity } from '../../accounts/activity/record';
import { accessLost } from '../../accounts/domains/events';
import { lockDomain } from '../../accounts/domains/model';
import { handle } from '../../accounts/handler';
import { canonicalEmail, users } from '../../accounts/users/model';
import { pageOfList } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { reportRecipients, type RecipientRow } from './model';

function present({ id, email, locale, unsubscribed, createdAt }: RecipientRow): ReportRecipient {
  return { id, email, locale, unsubscribed, createdAt: createdAt.toISOString() };
}

/** Gives how many there were. One who has unsubscribed is only hidden, so that adding them again sends nothing. */
async function removeRecipients(
  db: Sequelize,
  which: WhereAttributeHash<RecipientRow>,
  transaction?: Transaction,
): Promise<number> {
  const where = { ...which, removed: false };
  const deleted = await reportRecipients(db).destroy({ where: { ...where, unsubscribed: false }, transaction });
  const [hidden] = await reportRecipients(db).update({ removed: true }, { where, transaction });
  return deleted + hidden;
}

export const recipientHandlers = [
  handle('listReportRecipients', async ({ db }, { domain, query }) => {
    const where = { domainId: domain.id, removed: false };
    const rows = await reportRecipients(db).findAll({ where, order: ['email'], raw: true });
    return pageOfList(rows.map(present), query);
  }),

  handle('createReportRecipient', (deps, { actor, domain, body }) =>
    deps.db.transaction(async (transaction) => {
      const { db, clock } = deps;
      const [domainId, email] = [domain.id, canonicalEmail(body.email)];
      if (!(await lockDomain(db, domainId, transaction))) throw new ApiError('not_found');
      const known = await reportRecipients(db).findOne({ where: { domainId, email }, transaction });
      if (known && !known.removed) throw new ApiError('duplicate_recipient');
      const listed = await reportRecipients(db).count({ where: { domainId, removed: false }, transaction });
      if (listed >= MAX_REPORT_RECIPIENTS) throw new ApiError('too_many_recipients');

      const added = {
        domainId,
        email,
        locale: body.locale ?? actor.account.locale,
        removed: false,
        createdAt: clock.now(),
      };
      const recipient = known?.set(added) ?? reportRecipients(db).build(added);
      await recordActivity(deps, actor, changesOfEach(domainId, 'recipient.added', [{ value: email }]), transaction);
      return present(await recipient.save({ transaction }));
    }),
  ),

  handle('deleteReportRecipient', (deps, { actor, domain: { id: domainId }, params: { id } }) =>
    deps.db.transaction(async (transaction) => {
      const where = { id, domainId };
      const recipient = await reportRecipients(deps.db).findOne({ where, transaction });
      if (!recipient || !(await removeRecipients(deps.db, where, transaction))) throw new ApiError('not_found');
      const changes = changesOfEach(domainId, 'recipient.removed', [{ value: recipient.email }]);
      await recordActivity(deps, actor, changes, transaction);
    }),
  ),
];

/** Someone who has lost a domain gets its report no longer, and the links in their old mails stop working. */
export const stopReportsOfLostDomains = accessLost.subscribe(async ({ db }, { userId, domainIds }, transaction) => {
  const { email } = await users(db).findByPk(userId, { rejectOnEmpty: true, transaction });
  await removeRecipients(db, { email, domainId: domainIds }, transaction);
});
