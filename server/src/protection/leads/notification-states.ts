import { filter, keyBy, map } from 'lodash-es';
import type { TargetStateReader } from '../../accounts/notifications/model';
import { leads } from './model';

export const readLeadStates: TargetStateReader = async ({ db }, rows) => {
  const aboutLeads = filter(rows, { kind: 'lead' });
  if (aboutLeads.length === 0) return [];
  const found = await leads(db).findAll({
    attributes: ['id', 'formName', 'fraudScore', 'label'],
    where: { id: map(aboutLeads, 'targetId') },
    raw: true,
  });
  const byId = keyBy(found, 'id');
  return aboutLeads.map(({ id, targetId }) => {
    const lead = byId[targetId];
    return [id, { lead: lead && { form: lead.formName, score: lead.fraudScore, label: lead.label } }];
  });
};
