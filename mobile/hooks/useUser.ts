import type { User } from '@clickweir/contract';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/selectors';
import { useLastKnown } from './useLastKnown';

export function useUser(): User {
  // A screen can be drawn once more on its way out, after signing out.
  const user = useLastKnown(useAppSelector(selectUser) ?? undefined);
  if (!user) throw new Error('useUser works only on signed-in screens.');
  return user;
}
