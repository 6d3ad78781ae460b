import { openDashboard } from '@/components/frame/navigation';
import { useDomains } from '@/hooks/useDomains';

/** Makes a domain the active one, and shows its Dashboard. */
export function useOpenDomain(): (id: string) => void {
  const { activate } = useDomains();
  return (id) => {
    activate(id);
    openDashboard();
  };
}
