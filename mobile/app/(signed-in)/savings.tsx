import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { RangeChips } from '@/components/reports/RangeChips';
import { SavingsLead } from '@/components/savings/SavingsLead';
import { SavingsWorking } from '@/components/savings/SavingsWorking';
import { Disclosure } from '@/components/ui/Disclosure';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useDomainSwitch } from '@/hooks/useDomainSwitch';
import { useQuery } from '@/hooks/useQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';

export default function SavingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery('getSavings', { query: useReportScope() });
  const holdout = useDomainSwitch(useActiveDomain(), 'holdout');
  return (
    <Screen title={t('savings.title')} back="/dashboard" domainSwitcher>
      <RangeChips />
      <QueryView query={query} skeleton={<SkeletonCards count={1} />}>
        {(figures) =>
          figures.account ? (
            <>
              <SavingsLead figures={figures} />
              <Disclosure
                summary={
                  <Text variant="strong" color="accent">
                    {t('savings.working')}
                  </Text>
                }
              >
                <SavingsWorking figures={figures} />
              </Disclosure>
            </>
          ) : (
            <ConnectPrompt />
          )
        }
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
