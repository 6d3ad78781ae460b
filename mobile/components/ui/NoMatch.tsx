import type { ReactNode } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { EmptyState } from './EmptyState';

/** What a list shows when a search or a filter leaves nothing. */
export function NoMatch(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon="search" tone="neutral" title={t('ui.noMatch')} message={t('ui.noMatchHint')} />;
}
