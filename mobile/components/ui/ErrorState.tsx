import type { ReactNode } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

/** What a screen shows when its data failed and nothing is cached. */
export function ErrorState({ message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: onRetry };
  return <EmptyState icon="circle-alert" tone="bad" title={t('ui.failed')} message={message} action={retry} />;
}
