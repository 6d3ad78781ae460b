import { HOUR } from '../../core/clock';
import { findAccount } from '../../protection/connections/ad-accounts';
import { adaptersOf } from '../../protection/connections/adapters';
import type { Alert } from './alert';

export const quotaSpent: Alert = {
  kind: 'quotaSpent',
  // The quota frees up a little at a time, and is then at once spent again.
  calm: 12 * HOUR,
  async check(deps, { id }, troubles) {
    // An account's share can be spent while the server's quota is not.
    if (troubles.includes('quotaSpent')) return {};
    const account = await findAccount(deps, id, 'google');
    return account?.status === 'connected' && (await adaptersOf(deps).google.isQuotaSpent?.(deps)) ? {} : null;
  },
};
