import { HOUR } from '../../core/clock';
import { isQuotaSpent } from '../../platforms/google/quota';
import { findAccount } from '../../protection/connections/ad-accounts';
import type { Alert } from './alert';

export const quotaSpent: Alert = {
  kind: 'quotaSpent',
  // The quota frees up a little at a time, and is then at once spent again.
  calm: 12 * HOUR,
  async check(deps, { id }) {
    const account = await findAccount(deps, id, 'google');
    return account?.status === 'connected' && (await isQuotaSpent(deps)) ? {} : null;
  },
};
