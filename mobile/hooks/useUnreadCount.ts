import { useAppSelector } from '@/store/hooks';
import { selectUnreadCount } from '@/store/selectors';

export function useUnreadCount(): number {
  return useAppSelector(selectUnreadCount) ?? 0;
}
