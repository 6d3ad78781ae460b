import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { joinFacts } from '@/components/ui/join-facts';
import { useAsOf } from '@/hooks/useAsOf';
import { useFreshness } from '@/hooks/useFreshness';
import { useTranslation } from '@/hooks/useTranslation';

/** Says that what is shown is old, how old, and how many changes wait to be sent. */
export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  const wordAsOf = useAsOf();
  const { isOffline, isStale, isSlow, asOf, waiting } = useFreshness();
  const hasFailed = isOffline || isStale;
  if (!hasFailed && !isSlow) return null;
  const message = joinFacts(
    hasFailed ? t(isOffline ? 'ui.offline' : 'ui.unreachable') : t('ui.refreshing'),
    asOf !== null && wordAsOf(asOf),
    waiting > 0 && t('ui.changesWaiting', { count: waiting }),
  );
  return <Notice tone="waiting" icon={hasFailed ? 'cloud-off' : 'clock'} message={message} />;
}
