import type { ConnectionFault, NotificationKind } from '@clickweir/contract';
import type { SpikeDriver, TargetState } from '../model';

/** A notification's details, written out in the reader's language. */
export interface Facts extends Pick<TargetState, 'lead'> {
  none: boolean;
  one: boolean;
  count: string;
  site: string;
  value: string;
  /** The block of `value` is on Google's list now, or is still to get there. Neither holds once it has ended. */
  isExcluded: boolean;
  isWaiting: boolean;
  platform: string;
  account: string;
  cause: string;
  day: string;
  rate: string;
  usualRate: string;
  /** Where most of a spike came from, as one list, and the reason that most of it shares. Either can be empty. */
  sources: string;
  reason: string;
}

/** `tap` says what a tap on it opens. Mail and webhooks leave that out. */
export type Message = [title: string, body: string, tap?: string];

export interface NotificationTexts {
  wordings: Record<NotificationKind, (facts: Facts) => Message>;
  /** What is wrong with a connection, and its remedy. */
  causes: Record<ConnectionFault, string>;
  /** What goes before a source's name. */
  sourceKinds: Record<Exclude<SpikeDriver['kind'], 'reason'>, string>;
  testPush: Message;
}
