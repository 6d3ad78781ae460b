import type { MetaProtection, ProtectionState } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { joinFacts } from '@/components/ui/join-facts';
import { SettingsRow, type SettingsRowProps } from '@/components/ui/SettingsRow';
import { useTranslation } from '@/hooks/useTranslation';

export const PROTECTION_LOOKS: Record<ProtectionState, Pick<SettingsRowProps, 'icon' | 'tone'>> = {
  off: { icon: 'shield-off', tone: 'neutral' },
  starting: { icon: 'shield', tone: 'waiting' },
  on: { icon: 'shield-check', tone: 'good' },
  stopping: { icon: 'shield', tone: 'info' },
  needs_pixel: { icon: 'shield-alert', tone: 'waiting' },
  needs_terms: { icon: 'shield-alert', tone: 'waiting' },
  refused: { icon: 'shield-alert', tone: 'bad' },
};

/** How protection stands, and the way to its screen. */
export function ProtectionRow({ protection: { state, adSets } }: { protection: MetaProtection }): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsRow
      {...PROTECTION_LOOKS[state]}
      label={t('meta.protection.title')}
      hint={joinFacts(
        t(`meta.protection.states.${state}`),
        adSets.refused > 0 && t('meta.adSets.refusedCount', { count: adSets.refused }),
      )}
      onPress={() => router.push('/meta/protection')}
    />
  );
}
