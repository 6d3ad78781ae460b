import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AccountPicker } from '@/components/connect/AccountPicker';
import { originOf } from '@/components/connect/origin';
import { goBack } from '@/components/layout/go-back';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

export default function AdAccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const { provider = 'google', from } = useLocalSearchParams<{ provider?: string; from?: string }>();
  const { id: domainId, hostname } = useActiveDomain();
  const query = useQuery('listConnections', { query: { domainId } });
  const connection = query.data?.items.find((item) => item.platform === provider);
  // A list from before this screen opened may be older than the connection.
  const [openedAt] = useState(Date.now);
  const origin = originOf(from, domainId);

  if (!connection && (query.asOf ?? 0) > openedAt) return <Redirect href={origin} />;
  return (
    <Screen title={t('connect.picker.title')} subtitle={hostname} back={origin} scroll={!connection}>
      <QueryView query={{ ...query, data: connection }}>
        {(found) => <AccountPicker connection={found} onDone={() => goBack(origin)} />}
      </QueryView>
    </Screen>
  );
}
