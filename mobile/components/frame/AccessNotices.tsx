import type { ReactNode } from 'react';
import { wordHostnames } from '@/components/team/team-words';
import { Notice } from '@/components/ui/Notice';
import { ROLES } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';
import type { AccessChange } from '@/store/access/slice';

/** One notice for the domains that the user has lost, and one for each new role. */
export function AccessNotices({ changes }: { changes: AccessChange[] }): ReactNode {
  const { t } = useTranslation();
  return [null, ...ROLES].map((role) => {
    const hostnames = changes.flatMap(({ after, hostname }) => (after === role ? hostname : []));
    if (hostnames.length === 0) return null;
    const message = t(`access.changed.${role ?? 'ended'}`, { hostnames: wordHostnames(hostnames, t) });
    return <Notice key={message} tone={role ? 'info' : 'waiting'} message={message} />;
  });
}
