import { router } from 'expo-router';
import { useDomains } from '@/hooks/useDomains';
import { useMay } from '@/hooks/useMay';

/** Undefined for someone who may not import a log. */
export function useOpenLogImport(domainId: string): (() => void) | undefined {
  const { activate } = useDomains();
  if (!useMay('importLog', domainId)) return undefined;
  return () => {
    activate(domainId);
    router.push('/server-log');
  };
}
