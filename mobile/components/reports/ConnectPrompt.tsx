import type { Platform } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AskOwner } from '@/components/team/AskOwner';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBubble } from '@/components/ui/IconBubble';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';

/** Stands where an ad account's figures would be. */
export function ConnectPrompt({ platform = 'google' }: { platform?: Platform }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <RowContent leading={<IconBubble icon="plug" />}>
        <Text variant="heading">{t('ads.noAccount')}</Text>
        <Text variant="small">{t(`ads.connectHint.${platform}`)}</Text>
      </RowContent>
      <May route="startGoogleConnection" otherwise={<AskOwner />}>
        <Button label={t('ads.connect', { platform: t(`ads.${platform}`) })} onPress={() => router.push('/connect')} />
      </May>
    </Card>
  );
}
