import type { ReactNode } from 'react';
import { AvoidedMoney } from '@/components/evidence/AvoidedMoney';
import { CountedMoney } from '@/components/evidence/CountedMoney';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { RangeChips } from '@/components/reports/RangeChips';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useDomainSwitch } from '@/hooks/useDomainSwitch';
import { useQuery } from '@/hooks/useQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';

export default function SavingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReportScope();
  const counted = useQuery('getSavings', { query });
  const estimated = useQuery('getAvoidedSpend', { query });
  const holdout = useDomainSwitch(useActiveDomain(), 'holdout');
  return (
    <Screen title={t('savings.title')} back="/dashboard" domainSwitcher>
      <RangeChips />
      <QueryView query={counted} skeleton={<SkeletonCards />}>
        {(savings) => (
          <>
            {savings.account ? <CountedMoney savings={savings} /> : <ConnectPrompt />}
            <QueryView query={estimated} skeleton={<SkeletonCards count={1} />}>
              {(avoided) => <AvoidedMoney avoided={avoided} />}
            </QueryView>
          </>
        )}
      </QueryView>
      <RowGroup>
        <SwitchRow
          icon="flask-conical"
          tone="manual"
          label={t('savings.holdout')}
          hint={t('savings.holdoutHint')}
          {...holdout}
        />
      </RowGroup>
    </Screen>
  );
}
