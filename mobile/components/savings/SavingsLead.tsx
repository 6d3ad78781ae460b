import type { Savings } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { AccountLine } from '@/components/reports/AccountLine';
import { Card } from '@/components/ui/Card';
import { IconBubble } from '@/components/ui/IconBubble';
import { Notice } from '@/components/ui/Notice';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

/** What fake clicks cost and what was saved, in two sentences, and what those leave out. */
export function SavingsLead({ figures }: { figures: Savings }): ReactNode {
  const { account, currency, savings, fakeSpend, unpricedClicks, deniedClicks, deniedMicros, otherSpend } = figures;
  const { t } = useTranslation();
  const { money } = useFormat();
  const say = (sentence: 'cost' | 'saved', micros: number | null): string =>
    micros === null
      ? t(`savings.lead.${sentence}Unknown`)
      : t(`savings.lead.${sentence}`, { amount: money(micros, currency) });
  return (
    <>
      <Card>
        <RowContent leading={<IconBubble icon="flame" tone="bad" />}>
          <Text variant="heading">{say('cost', fakeSpend.micros)}</Text>
        </RowContent>
        <RowContent leading={<IconBubble icon="wallet" tone="good" />}>
          <Text variant="heading">{say('saved', savings.micros)}</Text>
          {savings.clicks === 0 && (
            <Text variant="small">
              {t(account?.platform === 'meta' ? 'savings.lead.onlyGoogle' : 'savings.lead.savedNothing')}
            </Text>
          )}
        </RowContent>
        {account && <AccountLine {...account} />}
      </Card>
      {unpricedClicks > 0 && <Notice message={t('savings.unpriced', { count: unpricedClicks })} />}
      {deniedClicks > 0 && (
        <Notice message={t('savings.deniedCost', { count: deniedClicks, amount: money(deniedMicros, currency) })} />
      )}
      {otherSpend
        .filter(({ clicks }) => clicks > 0)
        .map((other) => (
          <Notice
            key={other.platform}
            message={t('savings.otherSpend', {
              count: other.clicks,
              platform: t(`ads.${other.platform}`),
              amount: money(other.micros, other.currency),
            })}
          />
        ))}
    </>
  );
}
