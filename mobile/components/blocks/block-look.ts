import type { BlockKind, SyncReason, SyncState } from '@clickweir/contract';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';

export const KIND_ICONS: Record<BlockKind, IconName> = { ip: 'globe', range: 'network', device: 'smartphone' };

export const SYNC_TONES: Record<SyncState, Tone> = {
  pending: 'waiting',
  synced: 'good',
  failed: 'bad',
  removing: 'info',
};

export const MENDED_BY_CONNECTING: (SyncReason | null)[] = ['not_connected', 'connection_expired', 'account_problem'];
