import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { enterpriseOnly } from '@/components/meta/enterprise-only';
import { PageSwitch } from '@/components/meta/PageSwitch';
import { useMetaStatus } from '@/components/meta/useMetaStatus';
import { ConnectPrompt } from '@/components/reports/ConnectPrompt';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';

function PagesScreen(): ReactNode {
  const { t } = useTranslation();
  const domainId = useActiveDomain().id;
  const status = useMetaStatus();
  // Each read is a call to Meta, so the states come from the status instead.
  const offered = usePagedQuery('listMetaPages', status.data ? { query: { domainId } } : null, { everyMs: null });
  const { run, isPending } = useAnnouncedMutation('chooseMetaPages');
  const chosen = status.data?.pages ?? [];
  const chosenIds = chosen.map(({ id }) => id);
  const others = offered.items.map((page) => ({ ...page, state: 'off' as const, message: null }));
  const pages = sortBy(unionBy(chosen, others, 'id'), 'name', 'id');

  return (
    <Screen
      title={t('meta.pages.title')}
      back="/connect"
      domainSwitcher
      onRefresh={offered.refresh}
      refreshing={offered.isRefreshing}
    >
      <Text color="secondary">{t('meta.pages.explanation')}</Text>
      <Column gap="sm">
        {pages.map((page) => (
          <PageSwitch
            key={page.id}
            page={page}
            disabled={isPending}
            onChange={() => run({ body: { domainId, pageIds: xor(chosenIds, [page.id]) } })}
          />
        ))}
      </Column>
      {status.connection === null ? (
        <ConnectPrompt platform="meta" />
      ) : (
        <QueryView<unknown> query={status.data ? offered : status} skeleton={<SkeletonRows count={2} />}>
          {() =>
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
