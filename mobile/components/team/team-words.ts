import type { Domain } from '@clickweir/contract';
import type { PillProps } from '@/components/ui/Pill';
import type { Translate } from '@/i18n';
import { readableHostname } from '@/i18n/hostname';

const MAX_NAMED = 3;

/** Names the first few, and counts the rest. */
export function wordHostnames(hostnames: string[], t: Translate): string {
  const names = hostnames.slice(0, MAX_NAMED).map(readableHostname).join(', ');
  const more = hostnames.length - MAX_NAMED;
  return more > 0 ? t('team.andMore', { names, more }) : names || t('domains.count', { count: 0 });
}

export const rolePill = (role: Domain['role'], t: Translate): PillProps => ({
  tone: role === 'viewer' ? 'info' : 'manual',
  label: t(`roles.${role}`),
});
