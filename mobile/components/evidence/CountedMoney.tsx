import { costPerClick, type Savings } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { MoneyCard, type Working } from './MoneyCard';

const FIGURES = [
  { figure: 'savings', icon: 'wallet', tone: 'good' },
  { figure: 'fakeSpend', icon: 'flame', tone: 'bad' },
] as const;

/** The two amounts that rest on clicks which really happened, campaign by campaign. */
export function CountedMoney({ savings }: { savings: Savings }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (micros: number | null): string => format.money(micros, savings.currency);

  function workingOf(figure: 'savings' | 'fakeSpend'): Working {
    return savings.working
      .filter((line) => line[figure].clicks > 0)
      .map(({ name, [figure]: { clicks, micros } }) => [
        name ?? t('ads.noCampaign'),
        `${format.number(clicks)} × ${money(micros && costPerClick(micros, clicks))} ≈ ${money(micros)}`,
      ]);
  }

  return (
    <>
      <Grid minCell={size.panel} gap="md">
        {FIGURES.map(({ figure, ...look }) => (
          <MoneyCard
            key={figure}
            {...look}
            title={t(`savings.${figure}.title`)}
            basis={t('savings.clicksCounted', { count: savings[figure].clicks })}
            value={money(savings[figure].micros)}
            explanation={t(`savings.${figure}.explanation`)}
            working={workingOf(figure)}
          />
        ))}
      </Grid>
      {savings.unpricedClicks > 0 && <Notice message={t('savings.unpriced', { count: savings.unpricedClicks })} />}
      {savings.deniedClicks > 0 && <Notice message={t('savings.denied', { count: savings.deniedClicks })} />}
    </>
  );
}
