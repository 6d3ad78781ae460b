import type { Member } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { rolePill, wordHostnames } from './team-words';
import { useOwnDomains } from './useOwnDomains';

/** A member or an invitation: who, as what, where, and how long an invitation stays open. */
export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactNode {
  const { email, role, domainIds, status, expiresAt } = member;
  const { t } = useTranslation();
  const format = useFormat();
  const hostnames = useOwnDomains().flatMap(({ id, hostname }) => (domainIds?.includes(id) ? hostname : []));
  const pills = [rolePill(role, t)];
  if (status !== 'active')
    pills.push({ tone: status === 'expired' ? 'bad' : 'waiting', label: t(`team.status.${status}`) });

  return (
    <ListRow
      testID="member"
      icon={status === 'active' ? 'user' : 'mail'}
      tone={status === 'active' ? 'accent' : 'neutral'}
      title={email}
      subtitle={domainIds ? wordHostnames(hostnames, t) : t('team.allDomains')}
      pills={pills}

      onPress={onPress}
    >
      {status === 'invited' && <Text variant="caption">{t('team.expires', { when: format.relative(expiresAt) })}</Text>}
    </ListRow>
  );
}
