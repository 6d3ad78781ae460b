import type { Domain } from '@clickweir/contract';
import { useFormat } from '@/hooks/useFormat';
import { useQuery, type Query } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

/** Whether a verified domain's tracker has gone quiet, and its last visit in words. */
export function useTrackerStatus({ id, verified }: Domain): Query<{ isQuiet: boolean; lastVisit: string }> {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { data, ...query } = useQuery('getDomainHealth', verified ? { params: { id } } : null);
  const lastVisit = data?.lastVisitAt
    ? t('setup.verify.lastVisit', { time: dateTime(data.lastVisitAt) })
    : t('setup.verify.noRecentVisit');
  return { ...query, data: data && { isQuiet: data.troubles.includes('trackerQuiet'), lastVisit } };
}
