import type { Savings, SavingsDay } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { FactRow } from '@/components/ui/FactRow';
import { Figure } from '@/components/ui/Figure';
import { joinFacts } from '@/components/ui/join-facts';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { CountRow, type CountRowProps } from './CountRow';
import { WorkingLines } from './WorkingLines';

const CLICKS_OF_DAY = {
  fakeSpend: ({ spentClicks }: SavingsDay): number => spentClicks,
  savings: ({ seenClicks, expectedClicks }: SavingsDay): number => seenClicks + expectedClicks,
};

interface MoneyCardProps {
  figures: Savings;
  amount: keyof typeof CLICKS_OF_DAY;
  /** The kinds of click that make it up. */
  kinds?: CountRowProps[];
}

/** One amount, by campaign. Each campaign opens to its days: clicks times that day's price. */
export function MoneyCard({ figures, amount, kinds = [] }: MoneyCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (micros: number | null): string => format.money(micros, figures.currency);
  const clicksOf = CLICKS_OF_DAY[amount];
  const title = t(`savings.${amount}.title`);

  function sumOf(day: SavingsDay): string {
    const [count, price] = [clicksOf(day), day.cpcMicros];
    if (price === null) return t('savings.noPrice', { count });
    return `${format.number(count)} × ${money(price)} ≈ ${money(count * price)}`;
  }

  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      action={<Pill quiet label={t('savings.clicksCounted', { count: figures[amount].clicks })} />}
    >
      <Figure variant="hero" value={money(figures[amount].micros)} />
      <Text variant="small">{t(`savings.${amount}.explanation`)}</Text>
      <WorkingLines>
        {kinds.map((kind) => (
          <CountRow key={kind.label} {...kind} />
        ))}
        {figures.working
          .filter((line) => line[amount].clicks > 0)
          .map(({ externalId, name, days, [amount]: { clicks, micros } }) => (
            <Disclosure
              key={String(externalId)}
              summary={
                <FactRow
                  label={name ?? t('ads.noCampaign')}
                  value={joinFacts(t('savings.clicksCounted', { count: clicks }), money(micros))}
                />
              }
            >
              <View style={styles.days}>
                {days.filter(clicksOf).map((day) => (
                  <FactRow key={day.date} label={format.day(day.date)} value={sumOf(day)} color="secondary" />
                ))}
              </View>
            </Disclosure>
          ))}
      </WorkingLines>
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { paddingLeft: space.md },
});
