/** Whether a click's visitor read the page: in code for the collector, and in SQL for a rebuild. A test holds both equal. */
import { IDLE_SECONDS, isShallow, outcomeOf, READING_SECONDS } from '../scoring/outcome';
import type { SessionWithClick } from './clicks';

/** Null is unknown. A form that was sent is no reading, as spammers send them too, and a fake click is no reader. */
export function didRead(session: SessionWithClick): boolean | null {
  const isReal = !session.click?.fake;
  const { logOnly } = session.evidence;
  if (logOnly) {
    if (logOnly.pages.length > 0) return isReal;
    return logOnly.waiting || logOnly.assets ? null : false;
  }
  const outcome = outcomeOf({ ...session, converted: false });
  if (outcome === 'read') return isReal;
  return isShallow(outcome) ? false : null;
}

const observed = (path: string): string => `((evidence #>> '{${path}}')::boolean is true)`;

export const DID_READ = `case
  when evidence #> '{logOnly,pages,0}' is not null then not fake
  when evidence -> 'logOnly' is not null then nullif(${observed('logOnly,waiting')} or ${observed('logOnly,assets')}, true)
  when duration_sec is null or (interactions = 0 and ${observed('unseenInput')}) then null
  when interactions = 0 and duration_sec >= ${IDLE_SECONDS} then false
  when duration_sec >= ${READING_SECONDS} then case when interactions is not null then not fake end
  when ${observed('left')} and page_views <= 1 then false end`;

/** A person who bounces runs the script and is gone in seconds. A program may run none, or sit on the untouched page. */
export function looksUnattended({ evidence, interactions, durationSec }: SessionWithClick): boolean {
  return evidence.logOnly !== undefined || (interactions === 0 && (durationSec ?? 0) >= IDLE_SECONDS);
}

export const LOOKS_UNATTENDED = `(evidence -> 'logOnly' is not null
  or (interactions = 0 and duration_sec >= ${IDLE_SECONDS}) is true)`;
