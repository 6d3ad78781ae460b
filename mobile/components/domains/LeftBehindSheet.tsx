import type { LeftBehind } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/useTranslation';

interface LeftBehindSheetProps {
  leftBehind: LeftBehind[] | undefined;
  forceLabel: string;
  loading: boolean;
  onForce: () => void;
  onReconnect: () => void;
  onClose: () => void;
}

/** Shows what would stay on an ad account that we can no longer reach, and offers to reconnect or to go ahead. */
export function LeftBehindSheet({
  leftBehind,
  forceLabel,
  loading,
  onForce,
  onReconnect,
  onClose,
}: LeftBehindSheetProps): ReactNode {
  const { t } = useTranslation();
  const choices = (
    <>
      <Button label={t('ui.reconnect')} onPress={onReconnect} />
      <Button variant="danger" label={forceLabel} loading={loading} onPress={onForce} />
    </>
  );
  return (
    <Sheet visible={leftBehind !== undefined} title={t('domains.leftBehind.title')} footer={choices} onClose={onClose}>
      <Text color="secondary">{t('domains.leftBehind.message')}</Text>
      {leftBehind?.map(({ platform, externalAccountId, entries }) => (
        <Card key={externalAccountId}>
          <Text variant="label">{t(`domains.leftBehind.${platform}`, { account: externalAccountId })}</Text>
          <Text selectable>{entries.join('\n')}</Text>
        </Card>
      ))}
    </Sheet>
  );
}
