import type { Savings } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Grid } from '@/components/ui/Grid';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { size } from '@/constants/theme';
import { useQuery } from '@/hooks/useQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';
import { ExpectedCard } from './ExpectedCard';
import { MoneyCard } from './MoneyCard';

/** Every sum behind the two amounts. */
export function SavingsWorking({ figures }: { figures: Savings }): ReactNode {
  const { t } = useTranslation();
  const estimate = useQuery('getAvoidedSpend', { query: useReportScope() });
  const { clicks, expectedClicks } = figures.savings;
  if (figures.account?.platform === 'meta') return <MoneyCard figures={figures} amount="fakeSpend" />;
  return (
    <Grid minCell={size.panel} gap="md">
      <MoneyCard figures={figures} amount="fakeSpend" />
      <MoneyCard
        figures={figures}
        amount="savings"
        kinds={[
          { label: t('savings.savings.seenLabel'), hint: t('savings.savings.seen'), count: clicks - expectedClicks },
          { label: t('savings.savings.expectedLabel'), hint: t('savings.savings.expected'), count: expectedClicks },
        ]}
      />
      <QueryView query={estimate} skeleton={<SkeletonCards count={1} />}>
        {(avoided) => <ExpectedCard avoided={avoided} />}
      </QueryView>
    </Grid>
  );
}
