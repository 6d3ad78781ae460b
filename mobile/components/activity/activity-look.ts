import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';

type Look = { icon: IconName; tone: Tone };

/** By the action, or by the part before its dot. */
const LOOKS: Partial<Record<string, Look>> = {
  block: { icon: 'ban', tone: 'bad' },
  'block.removed': { icon: 'lock-open', tone: 'waiting' },
  'block.importUndone': { icon: 'lock-open', tone: 'waiting' },
  'block.noteChanged': { icon: 'pencil', tone: 'neutral' },
  exclusion: { icon: 'lock-open', tone: 'waiting' },
  allowlist: { icon: 'user-check', tone: 'good' },
  'allowlist.removed': { icon: 'user-x', tone: 'waiting' },
  placement: { icon: 'tv', tone: 'info' },
  rule: { icon: 'sliders-horizontal', tone: 'manual' },
  domain: { icon: 'globe', tone: 'accent' },
  connection: { icon: 'plug', tone: 'accent' },
  'connection.ended': { icon: 'unplug', tone: 'waiting' },
  lead: { icon: 'inbox', tone: 'info' },
  conversion: { icon: 'shopping-cart', tone: 'info' },
  visitor: { icon: 'trash', tone: 'neutral' },
  file: { icon: 'download', tone: 'neutral' },
  log: { icon: 'upload', tone: 'neutral' },
  recipient: { icon: 'mail', tone: 'info' },
  member: { icon: 'users', tone: 'accent' },
  invitation: { icon: 'users', tone: 'accent' },
  serverKey: { icon: 'key-round', tone: 'waiting' },
  key: { icon: 'key-round', tone: 'waiting' },
  webhook: { icon: 'link', tone: 'info' },
};

export const lookOf = (action: string): Look =>
  LOOKS[action] ?? LOOKS[action.replace(/\..*/, '')] ?? { icon: 'settings', tone: 'manual' };
