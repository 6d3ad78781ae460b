import { eraseFromActivity } from '../../accounts/activity/forget';
import { recordActivity } from '../../accounts/activity/record';
import { forgetAnswersAbout } from '../../accounts/api/idempotency';
import { notifications } from '../../accounts/notifications/model';
import type { Actor } from '../../accounts/users/actor';
import type { Dependencies } from '../../core/dependencies';
import { leadErased } from './events';
import { erasedLeads, leads } from './model';

/** Deletes a lead and every copy of its answers. */
export function eraseLead(deps: Dependencies, actor: Actor, id: string): Promise<void> {
  const { db, clock } = deps;
  return db.transaction(async (transaction) => {
    const lead = await leads(db).findByPk(id, { lock: true, transaction });
    if (!lead) return;
    const { domainId, externalId } = lead;
    await erasedLeads(db).upsert({ domainId, externalId, erasedAt: clock.now() }, { transaction });
    await lead.destroy({ transaction });
    await notifications(db).destroy({ where: { domainId, kind: 'lead', targetId: id }, transaction });
    await forgetAnswersAbout(deps, domainId, id, transaction);
    await eraseFromActivity(db, { domainId, value: lead.id }, transaction);
    await recordActivity(deps, actor, { domainId, action: 'lead.erased' }, transaction);
    await leadErased.publish(deps, { domainId, id }, transaction);
  });
}
