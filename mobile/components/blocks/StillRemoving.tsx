import type { AllowlistEntry, Block } from '@clickweir/contract';
import { networkHolds } from '@clickweir/contract/light';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useSyncWatch } from './useSyncWatch';

const overlap = (entry: AllowlistEntry, block: Block): boolean =>
  ![entry.kind, block.kind].includes('device') &&
  (networkHolds(entry.value, block.value) || networkHolds(block.value, entry.value));

/** Says so while Google has yet to remove a block that made way for one of these entries. */
export function StillRemoving({ domainId, entries }: { domainId: string; entries: AllowlistEntry[] }): ReactNode {
  const { t } = useTranslation();
  const input = { query: { domainId, syncState: 'removing', limit: 200 } } as const;
  const leaving = useQuery('listBlocks', input).data?.items ?? [];
  const inTheWay = leaving.filter((block) => entries.some((entry) => overlap(entry, block)));
  useSyncWatch('listBlocks', input, inTheWay);
  if (!inTheWay[0]) return null;
  return (
    <Notice
      tone="waiting"
      message={t('allowlist.stillRemoving', { count: inTheWay.length, value: inTheWay[0].value })}
      action={{ label: t('ui.viewAll'), onPress: () => router.push('/blocked?state=removing') }}
    />
  );
}
