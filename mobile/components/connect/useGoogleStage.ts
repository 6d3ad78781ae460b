import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { stageOf, type Stage } from './connection-look';

/** How far the active domain's Google Ads connection has got, once that is known. */
export function useGoogleStage(): Stage | undefined {
  const { data } = useQuery('listConnections', { query: { domainId: useActiveDomain().id } });
  return data && stageOf(data.items.find(({ platform }) => platform === 'google'));
}
