import { router } from 'expo-router';
import { useDomains } from '@/hooks/useDomains';

export function useOpenLogImport(domainId: string): () => void {
  const { activate } = useDomains();
  return () => {
    activate(domainId);
    router.push('/server-log');
  };
}
