import type { Dashboard } from '@clickweir/contract';
import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { AdTrafficCard } from '@/components/charts/AdTrafficCard';
import { DashboardSkeleton } from '@/components/dashboard/DashboardSkeleton';
import { MetricTiles } from '@/components/dashboard/MetricTiles';
import { ProtectionStatus } from '@/components/dashboard/ProtectionStatus';
import { RefusedVisits } from '@/components/dashboard/RefusedVisits';
import { TopFive } from '@/components/dashboard/TopFive';
import { WorstPlacements } from '@/components/dashboard/WorstPlacements';
import { WouldHaveBlocked } from '@/components/dashboard/WouldHaveBlocked';
import { hasTraffic } from '@/components/domains/has-traffic';
import { InstallInstructions } from '@/components/late/parts';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { StartFromLog } from '@/components/logs/StartFromLog';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { RangeChips } from '@/components/reports/RangeChips';
import { installScreen } from '@/components/setup/install-address';
import { MyInvitations } from '@/components/team/MyInvitations';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { SideBySide } from '@/components/ui/SideBySide';
import { size } from '@/constants/theme';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';

const Figures = memo(function Figures({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { account, currency, wouldHaveBlocked, series, topKeywords, topCountries, topDevices } = dashboard;
  // The tiles are drawn first, without waiting for what lies below them.
  const hasDrawnTiles = useDeferredValue(true, false);
  return (
    <>
      <ProtectionStatus dashboard={dashboard} />
      {wouldHaveBlocked && <WouldHaveBlocked {...wouldHaveBlocked} account={account} currency={currency} />}
      <SideBySide
        left={
          <>
            <MetricTiles dashboard={dashboard} />
            {hasDrawnTiles && <RefusedVisits />}
            {hasDrawnTiles && !account && <ConnectPrompt />}
          </>
        }
        right={hasDrawnTiles && <AdTrafficCard points={series.points} />}
      />
      {hasDrawnTiles && (
        <>
          <WorstPlacements />
          <Grid minCell={size.panel} gap="md">
            <TopFive list="keyword" rows={topKeywords.map((row) => ({ ...row, value: row.keyword }))} />
            <TopFive list="country" rows={topCountries} />
            <TopFive list="device" rows={topDevices} />
          </Grid>
        </>
      )}
    </>
  );
});

export default function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const domain = useActiveDomain();
  const query = useQuery('getDashboard', { query: useReportScope() });
  // An ad account has figures to show even before the tracker is installed.
  const hasFigures = hasTraffic(domain) || !!query.data?.account;
  return (
    <Screen fill title={t('tabs.dashboard')} domainSwitcher bell>
      <MyInvitations />
      {!hasTraffic(domain) && (
        <>
          <Notice
            tone="waiting"
            icon="code"
            title={t('dashboard.install.title')}
            message={t('dashboard.install.message', { hostname: domain.hostname })}
          />
          <InstallInstructions domain={domain} />
          <StartFromLog domainId={domain.id} />
        </>
      )}
      {hasTraffic(domain) && !domain.verified && (
        <Notice
          icon="code"
          message={t('dashboard.logOnly')}
          action={{ label: t('dashboard.install.action'), onPress: () => router.push(installScreen(domain.id)) }}
        />
      )}
      {hasFigures && (
        <>
          <RangeChips />
          <QueryView query={query} skeleton={<DashboardSkeleton />}>
            {(dashboard) => <Figures dashboard={dashboard} />}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
