import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnreadCount } from '@/hooks/useUnreadCount';

/** Opens Notifications, and shows how many are unread. */
export function Bell(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const label = count > 0 ? t('ui.unreadNotifications', { count }) : t('notifications.title');
  return <IconButton icon="bell" label={label} badge={count} onPress={() => router.push('/notifications')} />;
}
