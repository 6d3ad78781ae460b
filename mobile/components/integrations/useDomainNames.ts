import { wordHostnames } from '@/components/team/team-words';
import { useOwnDomains } from '@/components/team/useOwnDomains';
import { useTranslation } from '@/hooks/useTranslation';

/** Words the domains that a key or a webhook is for. */
export function useDomainNames(): (domainIds: string[] | null) => string {
  const { t } = useTranslation();
  const own = useOwnDomains();
  return (domainIds) => {
    const hostnames = own.filter(({ id }) => domainIds?.includes(id)).map(({ hostname }) => hostname);
    return domainIds ? wordHostnames(hostnames, t) : t('team.allDomains');
  };
}
