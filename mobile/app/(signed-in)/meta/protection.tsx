import type { ReactNode } from 'react';
import { PagedList } from '@/components/layout/PagedList';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { AdSetRow } from '@/components/meta/AdSetRow';
import { enterpriseOnly } from '@/components/meta/enterprise-only';
import { ProtectionSummary } from '@/components/meta/ProtectionSummary';
import { useMetaStatus } from '@/components/meta/useMetaStatus';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { Notice } from '@/components/ui/Notice';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';

function ProtectionScreen(): ReactNode {
  const { t } = useTranslation();
  const domainId = useActiveDomain().id;
  const status = useMetaStatus();
  const lacksAccount = status.connection !== undefined && !status.connection?.externalAccountId;
  const isListed = !!status.data && !lacksAccount;
  const adSets = usePagedQuery('listMetaAdSets', isListed ? { query: { domainId } } : null, status.pace);

  return (
    <Screen title={t('meta.protection.title')} back="/ads" domainSwitcher scroll={!isListed}>
      {lacksAccount ? (
        <ConnectPrompt platform="meta" />
      ) : (
        <QueryView query={status} skeleton={<SkeletonCards />}>
          {({ protection }) => (
            <PagedList
              query={adSets}
              header={<ProtectionSummary protection={protection} />}
              renderItem={(adSet) => <AdSetRow adSet={adSet} />}
              empty={protection.state === 'on' && <Notice message={t('meta.adSets.none')} />}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

export default enterpriseOnly(ProtectionScreen);
