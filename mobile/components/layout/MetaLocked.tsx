import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useTranslation } from '@/hooks/useTranslation';

/** Why Meta is locked. On a shared domain, the user's own plan has no say. */
export function useMetaLockWords(): { title: string; message: string } {
  const { t } = useTranslation();
  const { role, ownerEmail: owner } = useActiveDomain();
  return {
    title: t('ads.locked.title'),
    message: t(role === 'owner' ? 'ads.locked.message' : 'ads.locked.shared', { owner }),
  };
}

/** Stands in the place of Meta's data on plans that do not include it. */
export function MetaLocked(): ReactNode {
  const words = useMetaLockWords();
  return <EmptyState icon="lock" tone="manual" {...words} />;
}
