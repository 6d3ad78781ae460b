import type { AdConnection, Platform } from '@clickweir/contract';
import type { Tone } from '@/constants/colors';

export const TONE_OF_STAGE = {
  none: 'neutral',
  unfinished: 'waiting',
  connected: 'good',
  expiring: 'waiting',
  expired: 'bad',
  error: 'bad',
  disconnecting: 'info',
} as const satisfies Record<string, Tone>;
export type Stage = keyof typeof TONE_OF_STAGE;

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export function stageOf(connection: AdConnection | undefined): Stage {
  if (!connection) return 'none';
  const { disconnecting, status, externalAccountId, tokenExpiresAt } = connection;
  if (disconnecting) return 'disconnecting';
  if (status !== 'connected') return status === 'error' ? 'error' : 'expired';
  if (tokenExpiresAt && Date.parse(tokenExpiresAt) - Date.now() <= WEEK_MS) return 'expiring';
  return externalAccountId ? 'connected' : 'unfinished';
}

/** An account's id as its platform shows it. */
export function accountNumber(platform: Platform, id: string): string {
  return platform === 'google' ? id.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1-$2-$3') : id.replace(/^act_/, '');
}

/** Someone has to change something in the ad account, and then have it checked again. */
export const needsMending = ({ fault, warnings }: AdConnection): boolean =>
  fault !== null || warnings.includes('auto_tagging_off');
