import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { IconBubble } from '@/components/ui/IconBubble';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useQuery, type QueryOptions } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { InvitationButtons } from './InvitationButtons';
import { InvitationTerms } from './InvitationTerms';

const CHECK_EVERY_MS = 60_000;

/** The invitations that wait for the user's answer, if any. */
export function MyInvitations({ everyMs = CHECK_EVERY_MS }: Pick<QueryOptions, 'everyMs'>): ReactNode {
  const { t } = useTranslation();
  const { data } = useQuery('listInvitations', { query: {} }, { everyMs });
  return data?.items.map((invitation) => (
    <Card key={invitation.id} role="group" aria-label={t('invitation.title')}>
      <RowContent leading={<IconBubble icon="mail" />}>
        <Text variant="heading">{t('invitation.title')}</Text>
        <Text variant="small">{t('invitation.from', { owner: invitation.ownerEmail })}</Text>
      </RowContent>
      <InvitationTerms invitation={invitation} />
      <InvitationButtons invitation={invitation} />
    </Card>
  ));
}
