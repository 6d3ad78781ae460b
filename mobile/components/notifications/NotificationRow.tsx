import type { Notification, NotificationKind } from '@clickweir/contract';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { useFormat } from '@/hooks/useFormat';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useTranslation } from '@/hooks/useTranslation';

const LOOKS: Record<NotificationKind, [IconName, Tone]> = {
  lead: ['inbox', 'accent'],
  blockAdded: ['shield', 'accent'],
  blocksRotated: ['repeat', 'info'],
  syncFailed: ['circle-alert', 'bad'],
  connectionExpired: ['unplug', 'bad'],
  connectionExpiring: ['clock', 'waiting'],
  trackerQuiet: ['activity', 'bad'],
  logQuiet: ['file-text', 'bad'],
  fraudSpike: ['trending-up', 'bad'],
  quotaSpent: ['gauge', 'waiting'],
  listFull: ['shield-alert', 'bad'],
  stillExcluded: ['ban', 'waiting'],
  removalFailed: ['circle-alert', 'bad'],
  disconnectHeld: ['unplug', 'waiting'],
  leftBehind: ['unplug', 'waiting'],
  accountProblem: ['circle-alert', 'bad'],
  leadsStopped: ['inbox', 'bad'],
  suspectPlacement: ['shield-alert', 'bad'],
  placementSyncFailed: ['circle-alert', 'bad'],
  placementStillExcluded: ['ban', 'waiting'],
  workerDown: ['cloud-off', 'bad'],
  googleFailing: ['circle-alert', 'bad'],
  proxyMisconfigured: ['network', 'bad'],
  metaUnprotected: ['shield-off', 'bad'],
  serverKeyExposed: ['key-round', 'waiting'],
  webhookGone: ['unplug', 'waiting'],
  webhookFailing: ['unplug', 'waiting'],
};

/** One notification. A tap opens what it is about and marks it read. */
export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { id, kind, title, body, read, createdAt } = notification;
  const { t } = useTranslation();
  const { relative } = useFormat();
  const open = useOpenNotification();
  const [icon, tone] = LOOKS[kind];
  return (
    <ListRow
      icon={icon}
      tone={read ? 'neutral' : tone}
      title={title}
      onPress={() => open({ ...notification, notificationId: id })}
    >
      <Text variant="small">{body}</Text>
      <Inline spread wrap>
        <Text variant="caption" color="faint">
          {relative(createdAt)}
        </Text>
        {!read && <Pill tone="accent" label={t('notifications.new')} />}
      </Inline>
    </ListRow>
  );
}
