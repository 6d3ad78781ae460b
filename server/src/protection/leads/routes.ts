import { LIKELY_FAKE_LEAD, type LeadForm } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { handle } from '../../accounts/handler';
import { select } from '../../core/db/sql';
import { pageByCreation } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { campaigns } from '../connections/figure-models';
import { eraseLead } from './erase';
import { leads } from './model';
import { findUnread, presentLead } from './present';

// Forms that are open but empty are listed too, and so are forms of a Page that was dropped, while their leads last.
const FORMS = `
  with counted as (
    select form_id as id, count(*) as leads, count(*) filter (where label = 'unreviewed') as unreviewed,
           count(*) filter (where label = 'fake' or (label = 'unreviewed' and fraud_score >= ${LIKELY_FAKE_LEAD})) as fake
      from leads where domain_id = $domainId and form_id is not null group by form_id
  ), open as (
    select distinct id, name from lead_forms join meta_setups using (connection_id) where domain_id = $domainId and active
  )
  select id, coalesce(leads, 0) as leads, coalesce(unreviewed, 0) as unreviewed, coalesce(fake, 0) as fake,
         coalesce(name, (select form_name from leads where domain_id = $domainId and form_id = counted.id
                          order by received_at desc limit 1)) as name
    from counted full join open using (id)
   order by leads desc, name`;

export const leadHandlers = [
  handle('listLeadForms', async ({ db }, { domain }) => ({
    items: await select<LeadForm>(db, FORMS, { domainId: domain.id }),
    nextCursor: null,
  })),

  handle('listLeads', async ({ db }, { domain, query }) => {
    const wanted = { domainId: domain.id, ...pick(query, 'label', 'formId') };
    const { items, nextCursor } = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
      leads(db).findAll({ where: { ...after, ...wanted }, ...slice, raw: true }),
    );
    const unread = await findUnread(db, domain.userId, items);
    return { items: items.map((lead) => presentLead(lead, unread)), nextCursor };
  }),

  handle('getLead', async ({ db }, { user, params: { id } }) => {
    const lead = await leads(db).findByPk(id, { raw: true });
    if (!lead) throw new ApiError('not_found');
    const where = { domainId: lead.domainId, platform: 'meta', externalId: lead.campaignId ?? '' };
    const campaign = await campaigns(db).findOne({ where });
    return { ...presentLead(lead, await findUnread(db, user.id, [lead])), campaignName: campaign?.name ?? null };
  }),

  handle('labelLead', async ({ db }, { user, params: { id }, body }) => {
    const [, [lead]] = await leads(db).update(body, { where: { id }, returning: true });
    if (!lead) throw new ApiError('not_found');
    return presentLead(lead.get(), await findUnread(db, user.id, [lead]));
  }),

  handle('eraseLead', (deps, { params: { id } }) => eraseLead(deps, id)),
];
