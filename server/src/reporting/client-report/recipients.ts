import { MAX_REPORT_RECIPIENTS, type ReportRecipient } from '@clickweir/contract';
import { lockDomain } from '../../accounts/domains/model';
import { handle } from '../../accounts/handler';
import { canonicalEmail } from '../../accounts/users/model';
import { pageOfList } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { reportRecipients, type RecipientRow } from './model';

function present({ id, email, locale, unsubscribed, createdAt }: RecipientRow): ReportRecipient {
  return { id, email, locale, unsubscribed, createdAt: createdAt.toISOString() };
}

export const recipientHandlers = [
  handle('listReportRecipients', async ({ db }, { domain, query }) => {
    const where = { domainId: domain.id, removed: false };
    const rows = await reportRecipients(db).findAll({ where, order: ['email'], raw: true });
    return pageOfList(rows.map(present), query);
  }),

  handle('createReportRecipient', ({ db, clock }, { actor, domain, body }) =>
    db.transaction(async (transaction) => {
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
      return present(await recipient.save({ transaction }));
    }),
  ),

  handle('deleteReportRecipient', async ({ db }, { domain, params }) => {
    const where = { id: params.id, domainId: domain.id, removed: false };
    const deleted = await reportRecipients(db).destroy({ where: { ...where, unsubscribed: false } });
    const [hidden] = await reportRecipients(db).update({ removed: true }, { where });
    if (deleted + hidden === 0) throw new ApiError('not_found');
  }),
];
