import type { ActivityEntry } from '@clickweir/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { lookOf } from '@/components/activity/activity-look';
import { wordAction, wordActor, wordDetail } from '@/components/activity/activity-words';
import { ActivityRow } from '@/components/activity/ActivityRow';
import { ActivitySheet } from '@/components/activity/ActivitySheet';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { NameCell } from '@/components/table/cells';
import type { TableColumn } from '@/components/table/columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconBubble } from '@/components/ui/IconBubble';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';

export default function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const about = useLocalSearchParams().about?.toString() || undefined;
  const query = usePagedQuery('listActivity', { query: { domainId: useActiveDomain().id, about } });
  const [opened, setOpened] = useState<ActivityEntry>();
  const columns: TableColumn<ActivityEntry>[] = [
    {
      title: t('activity.what'),
      kind: 'words',
      cell: (entry) => <NameCell leading={<IconBubble {...lookOf(entry.action)} />} name={wordAction(entry, t)} />,
    },
    { title: t('activity.values'), kind: 'words', cell: (entry) => wordDetail(entry, t, format) },
    { title: t('activity.who'), kind: 'words', cell: (entry) => wordActor(entry, t) },
    { title: t('activity.when'), kind: 'time', cell: ({ at }) => format.dateTime(at) },
  ];
  const showAll = { label: t('activity.showAll'), onPress: () => router.setParams({ about: undefined }) };

  return (
    <Screen fill title={t('activity.title')} back="/settings" domainSwitcher scroll={false}>
      <PagedList
        query={query}
        header={
          about ? (
            <Notice message={t('activity.only', { value: about.replace(/,.*/, '') })} action={showAll} />
          ) : (
            <Text variant="small">{t('activity.lead')}</Text>
          )
        }
        renderItem={(entry) => <ActivityRow entry={entry} onPress={() => setOpened(entry)} />}
        table={{ label: t('activity.title'), columns, rowTestID: 'activity', onOpen: setOpened }}
        empty={<EmptyState icon="clock" title={t('activity.empty.title')} message={t('activity.empty.message')} />}
      />
      {opened && <ActivitySheet entry={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
