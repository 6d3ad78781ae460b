import { sortByName } from '@clickweir/contract/light';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { enterpriseOnly } from '@/components/meta/enterprise-only';
import { PageSwitch } from '@/components/meta/PageSwitch';
import { useMetaStatus } from '@/components/meta/useMetaStatus';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { AskOwner } from '@/components/team/AskOwner';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useMay } from '@/hooks/useMay';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';

function PagesScreen(): ReactNode {
  const { t } = useTranslation();
  const domainId = useActiveDomain().id;
  const status = useMetaStatus();
  const mayChoose = useMay('switchMetaPage');
  // Each read is a call to Meta, so the states come from the status instead.
  const offered = usePagedQuery('listMetaPages', mayChoose && status.data ? { query: { domainId } } : null, {
    everyMs: null,
  });
  const chosen = status.data?.pages ?? [];
  const others = offered.items.map((page) => ({ ...page, state: 'off' as const, message: null }));
  const pages = sortByName(sortBy(unionBy(chosen, others, 'id'), 'id'));

  return (
    <Screen title={t('meta.pages.title')} back="/connect" domainSwitcher>
      <Text color="secondary">{t('meta.pages.explanation')}</Text>
      <Column gap="sm">
        {pages.map((page) => (
          <PageSwitch key={page.id} page={page} domainId={domainId} />
        ))}
      </Column>
      {!mayChoose && status.connection && <AskOwner />}
      {status.connection === null ? (
        <ConnectPrompt platform="meta" />
      ) : (
        <QueryView<unknown> query={mayChoose && status.data ? offered : status} skeleton={<SkeletonRows count={2} />}>
          {() =>
            mayChoose &&
            pages.length === 0 && (
              <EmptyState icon="building" title={t('meta.pages.none.title')} message={t('meta.pages.none.message')} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}

export default enterpriseOnly(PagesScreen);
