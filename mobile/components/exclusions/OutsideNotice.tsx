import type { RouteQuery } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

const MAX_NAMED = 3;

interface OutsideNoticeProps extends Pick<RouteQuery<'listExclusions'>, 'q' | 'value' | 'filter' | 'stored'> {
  /** Called as the user leaves for Google's list. */
  onLeave?: () => void;
  /** Shown when there is no such entry. */
  otherwise?: ReactNode;
}

/** Names the matching entries that were made outside Clickweir, which neither unblocking nor allowing removes. */
export function OutsideNotice({
  filter = 'foreign',
  stored = true,
  onLeave,
  otherwise,
  ...match
}: OutsideNoticeProps): ReactNode {
  const { t } = useTranslation();
  const domainId = useActiveDomain().id;
  const connections = useQuery('listConnections', { query: { domainId } }, { everyMs: null }).data?.items;
  const isConnected = connections?.some(({ platform, status }) => platform === 'google' && status === 'connected');
  const query = { domainId, ...match, filter, stored, limit: MAX_NAMED };
  const { data } = useQuery('listExclusions', isConnected ? { query } : null, { everyMs: null });
  if (!data?.items.length) return otherwise;
  const values = data.items.map(({ value }) => value);

  function open(): void {
    onLeave?.();
    router.push({ pathname: '/exclusions', params: { q: values.length === 1 ? values[0] : (match.q ?? match.value) } });
  }

  const named = { count: values.length, values: values.join(', ') + (data.nextCursor ? '…' : '') };
  return (
    <Notice
      tone="waiting"
      message={t('exclusions.outside.message', named)}
      action={{ label: t('exclusions.outside.action'), onPress: open }}
    />
  );
}
