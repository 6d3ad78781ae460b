import type { MetaProtection, ProtectionState } from '@clickweir/contract';
import sum from 'lodash/sum';
import { joinFacts } from '@/components/ui/join-facts';
import type { SettingsRowProps } from '@/components/ui/SettingsRow';
import type { Translate } from '@/i18n';

type Look = Pick<SettingsRowProps, 'icon' | 'tone' | 'hint'>;

const WARNING: Look = { icon: 'shield-alert', tone: 'waiting' };
const BROKEN: Look = { icon: 'shield-alert', tone: 'bad' };
const LOOKS: Record<ProtectionState, Look> = {
  off: { icon: 'shield-off', tone: 'neutral' },
  starting: { icon: 'shield', tone: 'waiting' },
  on: { icon: 'shield-check', tone: 'good' },
  stopping: { icon: 'shield', tone: 'info' },
  needs_pixel: WARNING,
  needs_terms: WARNING,
  needs_reconnect: WARNING,
  refused: BROKEN,
  unprotected: BROKEN,
  failed: BROKEN,
};

/** Protection's state, with how many ad sets it covers. It is green only when it covers them all. */
export function protectionLook({ enabled, state, adSets }: MetaProtection, t: Translate): Look {
  const [count, covered] = [sum(Object.values(adSets)), adSets.protected];
  const isLeftOver = !enabled && adSets.refused > 0;
  return {
    ...((state === 'on' && covered < count) || isLeftOver ? WARNING : LOOKS[state]),
    hint: joinFacts(
      t(`meta.protection.states.${state}`),
      enabled && count > 0 && t('meta.adSets.covered', { covered, count }),
      state === 'on' && count === 0 && t('meta.adSets.noneYet'),
      isLeftOver && t('meta.adSets.refusedCount', { count: adSets.refused }),
    ),
  };
}
