import { useState, type ReactNode } from 'react';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnreadCount } from '@/hooks/useUnreadCount';

const FILTERS = ['all', 'unread'] as const;

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const notifications = usePagedQuery('listNotifications', { query: { filter } });
  const { run, isPending } = useAnnouncedMutation('readAllNotifications');
  const filters = FILTERS.map((value) => ({ value, label: t(`notifications.${value}`) }));

  return (
    <Screen
      back
      scroll={false}
      title={t('notifications.title')}
      subtitle={count > 0 ? t('notifications.unreadCount', { count }) : undefined}
      actions={
        count > 0 && (
          <IconButton
            icon="check-check"
            label={t('notifications.readAll')}
            disabled={isPending}
            onPress={() => run({})}
          />
        )
      }
    >
      <PagedList
        query={notifications}
        header={<Chips label={t('notifications.filter')} options={filters} value={filter} onChange={setFilter} />}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="bell"
            title={t(`notifications.empty.${filter}`)}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
}
