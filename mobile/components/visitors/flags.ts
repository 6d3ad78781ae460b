import type { Flag, Flags } from '@clickweir/contract';
import type { PillProps } from '@/components/ui/Pill';
import { FLAGS } from '@/generated/constants';
import type { Translate } from '@/i18n';

/** Honest people use these every day, so they inform and do not warn. */
const HARMLESS: Flag[] = ['relay', 'satellite'];

export function raisedFlags(flags: Flags, t: Translate): PillProps[] {
  return FLAGS.filter((flag) => flags[flag]).map((flag) => ({
    label: t(`flags.${flag}`),
    tone: HARMLESS.includes(flag) ? 'info' : 'waiting',
  }));
}

export function otherFlags(flags: Flags, t: Translate): PillProps[] {
  return FLAGS.filter((flag) => !flags[flag]).map((flag) => ({
    label: t(flags[flag] === null ? 'flags.isUnknown' : 'flags.isAbsent', { flag: t(`flags.${flag}`) }),
    quiet: true,
  }));
}
