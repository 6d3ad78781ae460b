import { HOUR } from '../../core/clock';
import { isQuotaSpent } from '../../platforms/google/quota';
import { findAccount } from '../../protection/connections/ad-accounts';
import type { Alert } from './alert';

export const quotaSpent: Alert = {
  kind: 'quotaSpent',
  // The quota frees up a little at a time, and is then at once spent again.
  calm: 12 * HOUR,
  async check(parts, { id }) {
    const account = await findAccount(parts, id, 'google');
    return account?.status === 'connected' && (await isQuotaSpent(parts)) ? {} : null;
  },
};
