import type { AdConnection, MetaStatus } from '@clickweir/contract';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery, type Query, type QueryOptions } from '@/hooks/useQuery';

export const WHILE_META_WORKS: QueryOptions = { everyMs: 1500 };

interface MetaStatusQuery extends Query<MetaStatus> {
  /** Null when the domain has none, and undefined until that is known. */
  connection: AdConnection | null | undefined;
  /** How often to read what changes along with the status. */
  pace: QueryOptions;
}

function isUnderWay({ pages, protection }: MetaStatus): boolean {
  const isSwitching = ['starting', 'stopping'].includes(protection.state) && !protection.pausedUntil;
  return isSwitching || pages.some(({ state }) => state === 'starting');
}

/** The active domain's Meta connection, Pages and protection. They are read more often while a change is under way. */
export function useMetaStatus(): MetaStatusQuery {
  const input = { query: { domainId: useActiveDomain().id } };
  const connections = useQuery('listConnections', input);
  const connection =
    connections.data &&
    (connections.data.items.find((item) => item.platform === 'meta' && !item.disconnecting) ?? null);
  const status = useQuery('getMetaStatus', connection ? input : null);
  const isBusy = connection?.status === 'connected' && status.data && isUnderWay(status.data);
  useQuery('getMetaStatus', isBusy ? input : null, WHILE_META_WORKS);
  const query = connection === undefined ? { ...connections, data: undefined } : status;
  return { ...query, connection, pace: isBusy ? WHILE_META_WORKS : {} };
}
