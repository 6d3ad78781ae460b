import type { Member } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { useDomainNames } from '@/components/integrations/useDomainNames';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { rolePill } from './team-words';

/** A member or an invitation: who, as what, where, and how long an invitation stays open. */
export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactNode {
  const { email, role, domainIds, status, expiresAt } = member;
  const { t } = useTranslation();
  const format = useFormat();
  const namesOf = useDomainNames();
  const pills = [rolePill(role, t)];
  if (status !== 'active')
    pills.push({ tone: status === 'expired' ? 'bad' : 'waiting', label: t(`team.status.${status}`) });

  return (
    <ListRow
      testID="member"
      icon={status === 'active' ? 'user' : 'mail'}
      tone={status === 'active' ? 'accent' : 'neutral'}
      title={email}
      subtitle={namesOf(domainIds)}
      pills={pills}

      onPress={onPress}
    >
      {status === 'invited' && <Text variant="caption">{t('team.expires', { when: format.relative(expiresAt) })}</Text>}
    </ListRow>
  );
}
