import { DAY } from '../../core/clock';
import { isAdClick, type SessionWithClick } from './clicks';
import { timeOfId } from './ids';
import type { VisitorRow } from './model';

const RECENT_SESSIONS = 20;
const RECENT_TIME = 30 * DAY;

/** Adds a session to its visitor's counts and score, or with a sign of -1 takes it out. */
export function tally(visitor: VisitorRow, session: SessionWithClick, sign: 1 | -1): void {
  visitor.sessionCount += sign;
  visitor.pageViews += sign * session.pageViews;
  if (isAdClick(session)) visitor.adClicks += sign;
  if (isAdClick(session) && session.click?.fake) visitor.fakeClicks += sign;
  if (session.durationSec !== null) visitor.durationSec = (visitor.durationSec ?? 0) + sign * session.durationSec;

  const recent = visitor.recentSessions.filter(
    ([id]) => id !== session.id && timeOfId(id) > visitor.lastSeen.getTime() - RECENT_TIME,
  );
  if (sign > 0) recent.push([session.id, session.riskScore]);
  visitor.recentSessions = recent.sort(([a], [b]) => (a < b ? 1 : -1)).slice(0, RECENT_SESSIONS);
  visitor.riskScore = Math.max(0, ...visitor.recentSessions.map(([, score]) => score));
}
