import { planIncludes } from '@clickweir/contract';
import { domainHandedOver } from '../../accounts/domains/events';
import { users } from '../../accounts/users/model';
import { ApiError } from '../../core/http/problem';
import { connections } from '../../protection/connections/model';

/** A hand-over must not switch off a domain's leads and Meta protection unasked. */
export const refuseHandOverWithoutMeta = domainHandedOver.subscribe(
  async ({ db }, { domainId, toUserId }, transaction) => {
    const { plan } = await users(db).findByPk(toUserId, { rejectOnEmpty: true, transaction });
    if (planIncludes(plan, 'meta')) return;
    const where = { domainId, platform: 'meta', disconnectingSince: null };
    if ((await connections(db).count({ where, transaction })) > 0) throw new ApiError('new_owner_lacks_plan');
  },
);
