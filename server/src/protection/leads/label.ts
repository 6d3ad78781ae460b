import type { LeadLabel } from '@clickweir/contract';
import { recordActivity } from '../../accounts/activity/record';
import type { Actor } from '../../accounts/users/actor';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { leads, type LeadRow } from './model';
import { nameOf } from './present';

export function labelLead(deps: Dependencies, actor: Actor, id: string, label: LeadLabel): Promise<LeadRow> {
  return deps.db.transaction(async (transaction) => {
    const lead = await leads(deps.db).findByPk(id, { lock: true, transaction });
    if (!lead) throw new ApiError('not_found');
    if (lead.label === label) return lead.get();

    const about = { domainId: lead.domainId, target: nameOf(lead), subjects: [{ value: lead.id }] };
    await recordActivity(
      deps,
      actor,
      { ...about, action: 'lead.labelled', before: lead.label, after: label },
      transaction,
    );
    return (await lead.update({ label }, { transaction })).get();
  });
}
