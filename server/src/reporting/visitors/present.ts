import { Session, type Visitor } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { isAdClick, type SessionWithClick } from '../../protection/traffic/clicks';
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

export function presentSession(row: SessionWithClick): Session {
  const { fake = false, platform = null, keyword = null, gclid = null } = row.click ?? {};
  const click = { adClick: isAdClick(row), fake, platform, keyword, gclid };
  return pick({ ...row, ...click, startedAt: row.startedAt.toISOString() }, SESSION_FIELDS);
}
