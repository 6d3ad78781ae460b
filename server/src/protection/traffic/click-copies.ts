import { reasonGroup } from '@clickweir/contract';
import type { ClickRow, SessionWithClick } from './clicks';
import type { SessionRow, VisitorRow } from './model';

type Copies = Pick<ClickRow, Extract<keyof ClickRow, `visitor${string}`> | 'reasonCodes'>;

/** Most honest visits earn a reason in their favour later on, and their click would be written a second time for it. */
export const isCopiedReason = (code: string): boolean => reasonGroup(code) !== 'favour';

/** What a click copies from its session and its visitor. */
export function copiesFor(session: SessionRow, isp: string | null): Copies {
  const codes = session.reasons.map(({ code }) => code).filter(isCopiedReason);
  return {
    visitorIp: session.ip,
    visitorCountry: session.country,
    visitorDevice: session.deviceType,
    visitorIsp: isp,
    visitorDenied: session.denied,
    reasonCodes: codes.join(' ') || null,
  };
}

/** Must follow each change to a session. The click is replaced, and so written again, only if a copy differs. */
export function refreshCopies(session: SessionWithClick, visitor: VisitorRow | undefined): void {
  const { click } = session;
  if (!click) return;
  const copies = copiesFor(session, visitor ? visitor.isp : click.visitorIsp);
  const names = Object.keys(copies) as (keyof Copies)[];
  if (names.some((name) => click[name] !== copies[name])) session.click = { ...click, ...copies };
}
