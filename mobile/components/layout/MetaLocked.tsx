import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';

/** Stands in the place of Meta's data on plans that do not include it. */
export function MetaLocked(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon="lock" tone="manual" title={t('ads.locked.title')} message={t('ads.locked.message')} />;
}
