import type { NotificationKind, Trouble } from '@clickweir/contract';
import type { DomainRow } from '../../accounts/domains/model';
import type { Notice } from '../../accounts/notifications/notify';
import type { Dependencies } from '../../core/dependencies';

export type AlertFacts = Pick<Notice, 'count' | 'day' | 'rate' | 'usualRate' | 'drivers'>;

/** A failure that nobody would notice by themselves. */
export interface Alert {
  kind: NotificationKind & Trouble;
  /** An episode ends once the condition has not held for this long, so that one which flickers is told of once. */
  calm: number;
  /** Nobody is told until the condition has held for this long. */
  patience?: number;
  /** The facts for the notification while the condition holds, and otherwise null. */
  check(deps: Dependencies, domain: DomainRow, troubles: Trouble[]): Promise<AlertFacts | null>;
  /** Facts that take longer to find, and so are looked for only when an episode begins. */
  explain?(deps: Dependencies, domain: DomainRow, facts: AlertFacts): Promise<AlertFacts>;
}
