import type { Dashboard, PricedClicks } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { AskOwner } from '@/components/team/AskOwner';
import { May } from '@/components/team/May';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBubble } from '@/components/ui/IconBubble';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

type WouldHaveBlockedProps = PricedClicks & Pick<Dashboard, 'account' | 'currency'>;

/** With auto-block off: what it would have done in the range, and a button to turn it on. */
export function WouldHaveBlocked({ clicks, micros, account, currency }: WouldHaveBlockedProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useActiveDomain();
  const update = useAnnouncedMutation('updateDomain');
  const turnOn = (): void =>
    void update.run({ params: { id }, body: { autoBlock: true } }, t('dashboard.autoBlock.turnedOn'));
  return (
    <Card>
      <RowContent leading={<IconBubble icon="shield-off" tone="waiting" />}>
        <Text variant="heading">{t('dashboard.autoBlock.off')}</Text>
        <Text variant="small">
          {clicks === 0
            ? t('dashboard.autoBlock.nothing')
            : t('dashboard.autoBlock.wouldHaveBlocked', { count: clicks })}
          {account &&
            !!micros &&
            ` ${t('dashboard.autoBlock.costOn', { cost: format.money(micros, currency), platform: t(`ads.${account.platform}`) })}`}
        </Text>
      </RowContent>
      <May route="updateDomain" otherwise={<AskOwner />}>
        <Button compact label={t('dashboard.autoBlock.turnOn')} loading={update.isPending} onPress={turnOn} />
      </May>
    </Card>
  );
}
