import { Session, type Visitor } from '@clickweir/contract';
import { pick } from 'lodash-es';
import type { SessionRow } from './model';
import type { ListedVisitor } from './search';

const SESSION_FIELDS = Object.keys(Session.properties) as (keyof Session)[];

export function presentVisitor({
  lastSessionId,
  recentSessions,
  firstSeen,
  lastSeen,
  ...shown
}: ListedVisitor): Visitor {
  return { ...shown, firstSeen: firstSeen.toISOString(), lastSeen: lastSeen.toISOString() };
}

export function presentSession(row: SessionRow): Session {
  return { ...pick(row, SESSION_FIELDS), startedAt: row.startedAt.toISOString() };
}
