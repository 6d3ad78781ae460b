import type { MetaProtection } from '@clickweir/contract';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

/** What protection is waiting for, and the way to try again. */
export function ProtectionNotices({ protection }: { protection: MetaProtection }): ReactNode {
  const { enabled, state, message, termsUrl, pausedUntil, adSets } = protection;
  const { t } = useTranslation();
  const format = useFormat();
  const domainId = useActiveDomain().id;
  const retry = useAnnouncedMutation('retryMetaProtection');
  const isWaiting = state === 'starting' || state === 'stopping' || adSets.pending > 0;

  return (
    <>
      {state === 'needs_pixel' && <Notice tone="waiting" message={t('meta.protection.needsPixel')} />}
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
      {(!!termsUrl || message !== null || adSets.refused > 0) && (
        <Button
          variant="secondary"
          icon="refresh-cw"
          label={t('meta.protection.retry')}
          loading={retry.isPending}
          onPress={() => retry.run({ body: { domainId } })}
        />
      )}
    </>
  );
}
