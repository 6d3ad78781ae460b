import type { Trouble } from '@clickweir/contract';
import { severityOf } from '@clickweir/contract/light';
import type { Tone } from '@/constants/colors';

export const HEALTH_LOOKS = {
  trouble: { icon: 'shield-alert', tone: 'bad' },
  attention: { icon: 'shield', tone: 'waiting' },
  good: { icon: 'shield-check', tone: 'good' },
  unknown: { icon: 'globe', tone: 'neutral' },
} as const;

export const toneOfTrouble = (trouble: Trouble): Tone => HEALTH_LOOKS[severityOf(trouble)].tone;
