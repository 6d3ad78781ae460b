import type { MetaProtection } from '@clickweir/contract';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { RetryButton } from './RetryButton';

/** What protection is waiting for, and the way to try again. */
export function ProtectionNotices({ protection }: { protection: MetaProtection }): ReactNode {
  const { enabled, state, message, termsUrl, pausedUntil, adSets } = protection;
  const { t } = useTranslation();
  const format = useFormat();
  const isWaiting = state === 'starting' || state === 'stopping' || adSets.pending > 0;

  return (
    <>
      {state === 'needs_pixel' && <Notice tone="waiting" message={t('meta.protection.needsPixel')} />}
      {state === 'failed' && <Notice tone="bad" message={t('meta.protection.failed')} />}
      {!!termsUrl && (
        <Notice
          tone="waiting"
          message={t('meta.protection.needsTerms')}
          action={{ label: t('meta.protection.openTerms'), onPress: () => Linking.openURL(termsUrl) }}
        />
      )}
      {!!message && <Notice tone="bad" message={t('meta.says', { message })} />}
      {!enabled && adSets.refused > 0 && <Notice tone="waiting" message={t('meta.protection.leftOver')} />}
      {isWaiting && !!pausedUntil && (
        <Notice icon="clock" message={t('meta.protection.paced', { time: format.time(pausedUntil) })} />
      )}
      {(state === 'failed' || !!termsUrl || message !== null || adSets.refused > 0) && (
        <RetryButton label={t('meta.protection.retry')} />
      )}
      {adSets.removed > 1 && <RetryButton label={t('meta.adSets.protectAllAgain')} restore="all" />}
    </>
  );
}
