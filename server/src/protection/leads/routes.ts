import { pick } from 'lodash-es';
import { handle } from '../../accounts/handler';
import { pageByCreation } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { campaigns } from '../connections/figure-models';
import { eraseLead } from './erase';
import { labelLead } from './label';
import { leads } from './model';
import { findUnread, presentLead } from './present';

export const leadHandlers = [
  handle('listLeads', async ({ db }, { actor, domain, query }) => {
    const wanted = { domainId: domain.id, ...pick(query, 'label', 'formId') };
    const { items, nextCursor } = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
      leads(db).findAll({ where: { ...after, ...wanted }, ...slice, raw: true }),
    );
    const unread = await findUnread(db, actor.id, items);
    return { items: items.map((lead) => presentLead(lead, unread)), nextCursor };
  }),

  handle('getLead', async ({ db }, { actor, params: { id } }) => {
    const lead = await leads(db).findByPk(id, { raw: true });
    if (!lead) throw new ApiError('not_found');
    const where = { domainId: lead.domainId, platform: 'meta', externalId: lead.campaignId ?? '' };
    const campaign = await campaigns(db).findOne({ where });
    return { ...presentLead(lead, await findUnread(db, actor.id, [lead])), campaignName: campaign?.name ?? null };
  }),

  handle('labelLead', async (deps, { actor, params: { id }, body }) => {
    const lead = await labelLead(deps, actor, id, body.label);
    return presentLead(lead, await findUnread(deps.db, actor.id, [lead]));
  }),

  handle('eraseLead', (deps, { actor, params: { id } }) => eraseLead(deps, actor, id)),
];
