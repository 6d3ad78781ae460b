import type { Invitation } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Column';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { rolePill, wordHostnames } from './team-words';

/** What an invitation gives, and until when it can be accepted. */
export function InvitationTerms({ invitation }: { invitation: Invitation }): ReactNode {
  const { role, hostnames, expiresAt } = invitation;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="xs">
      <Text variant="strong">{wordHostnames(hostnames, t)}</Text>
      <Pill {...rolePill(role, t)} />
      <Text variant="small">{t(`roles.hints.${role}`)}</Text>
      <Text variant="caption">{t('team.expires', { when: format.relative(expiresAt) })}</Text>
    </Column>
  );
}
