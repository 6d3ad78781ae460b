import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { MemberRow } from '@/components/team/MemberRow';
import { MemberSheet } from '@/components/team/MemberSheet';
import { Memberships } from '@/components/team/Memberships';
import { MyInvitations } from '@/components/team/MyInvitations';
import { useOwnDomains } from '@/components/team/useOwnDomains';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { REFRESH_EVERY_MS } from '@/store/reads/saga';

export default function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const isOwner = useOwnDomains().length > 0;
  const members = usePagedQuery('listMembers', { query: {} });
  const [openedId, setOpenedId] = useState<string>();
  const opened = members.items.find(({ id }) => id === openedId);

  return (
    <Screen
      title={t('team.title')}
      back="/settings"
      scroll={false}
      footer={
        isOwner && <Button icon="plus" label={t('team.invite.title')} onPress={() => router.push('/team/invite')} />
      }
    >
      <PagedList
        query={members}
        header={
          <>
            <MyInvitations everyMs={REFRESH_EVERY_MS} />
            <Memberships />
            {members.items.length > 0 && <Heading title={t('team.members')} />}
          </>
        }
        renderItem={(member) => <MemberRow member={member} onPress={() => setOpenedId(member.id)} />}
        empty={
          isOwner ? (
            <EmptyState icon="users" title={t('team.empty.title')} message={t('team.empty.message')} />
          ) : (
            <Text variant="small">{t('team.noOwnDomains')}</Text>
          )
        }
      />
      {opened && <MemberSheet member={opened} onClose={() => setOpenedId(undefined)} />}
    </Screen>
  );
}
