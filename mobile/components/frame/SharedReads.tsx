import { useQuery } from '@/hooks/useQuery';
import { DOMAINS_READ, UNREAD_READ } from '@/store/selectors';

const PLAN_CHECK_MS = 60_000;

/** Keeps fresh what every screen shows: the domains, the unread count and the user. */
export function SharedReads(): null {
  useQuery(DOMAINS_READ.name, DOMAINS_READ.input);
  useQuery(UNREAD_READ.name, UNREAD_READ.input);
  useQuery('getMe', {}, { everyMs: PLAN_CHECK_MS });
  return null;
}
