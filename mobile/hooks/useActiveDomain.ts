import type { Domain } from '@clickweir/contract';
import { useAppSelector } from '@/store/hooks';
import { selectActiveDomain } from '@/store/selectors';
import { useLastKnown } from './useLastKnown';

/** The domain that the screens are about. The signed-in layout shows no such screen until there is one. */
export function useActiveDomain(): Domain {
  const domain = useLastKnown(useAppSelector(selectActiveDomain));
  if (!domain) throw new Error('useActiveDomain works only on screens that need a domain.');
  return domain;
}
