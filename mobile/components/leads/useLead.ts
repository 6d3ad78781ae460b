import type { LeadDetail } from '@clickweir/contract';
import { useEffect, useMemo } from 'react';
import { useQuery, type Query } from '@/hooks/useQuery';
import { useQueue } from '@/hooks/useQueue';
import { useAppSelector } from '@/store/hooks';
import { knownLeads } from './known-leads';

/** A list holds each of its leads whole, so one opens at once, and offline too. */
function useListedLead(id: string): LeadDetail | undefined {
  const listed = useAppSelector(useMemo(() => knownLeads.selectorOf(id), [id]));
  return listed && { ...listed, campaignName: null };
}

/** Reads a lead. Its notification is then read too, however the lead was reached. */
export function useLead(id: string): Query<LeadDetail> {
  const query = useQuery('getLead', { params: { id } });
  const listed = useListedLead(id);
  const { readNotification } = useQueue();
  const isRefused = query.error?.code === 'not_found' || query.error?.code === 'plan_required';
  const data = query.data ?? (isRefused ? undefined : listed);
  const unread = data?.unreadNotificationId;

  useEffect(() => {
    if (unread) readNotification(unread);
  }, [unread, readNotification]);

  return { ...query, data };
}
