import type { Dependencies } from '../../../core/dependencies';
import { ApiError } from '../../../core/http/problem';
import { accessAccount, markIfBroken } from '../access';
import { findList } from '../exclusions/entries';
import { explained } from '../explained';
import { asGoogleFailure, STOPS_ONLY_CHANGES } from '../failure';
import type { Link } from '../links';
import { readWholeList, type Entry } from './read';

export interface ShownList {
  entries: Entry[];
  checkedAt: string | null;
  /** Google was asked in vain, so this is the last reading. */
  outdated: boolean;
}

/** Other domains keep the stored list current, so a login that can no longer read the account is not shown it. */
export function requireReadAccess({ connection: { status, fault } }: Link): void {
  if (status === 'expired' || status === 'revoked') throw new ApiError('connection_expired');
  if (fault && !STOPS_ONLY_CHANGES.includes(fault))
    throw new ApiError('platform_refused', { platform: 'google', fault });
}

/** Null when Google is away. Looking is booked with imports, so that it never takes the quota of a block. */
async function tryGoogle(deps: Dependencies, link: Link): Promise<Entry[] | null> {
  try {
    return await readWholeList(deps, link, accessAccount(deps, link.connection, link, 'imports'));
  } catch (error) {
    if (await markIfBroken(deps, link.connection, asGoogleFailure(error))) throw error;
    return null;
  }
}

/** The list as a user may see it. It throws when the domain's login has no access. */
export async function lookAtList(
  deps: Dependencies,
  link: Link,
  { asksGoogle }: { asksGoogle: boolean },
): Promise<ShownList> {
  requireReadAccess(link);
  const current = asksGoogle ? await explained(deps, link.connection, tryGoogle(deps, link)) : null;
  return {
    entries: current ?? (await readWholeList(deps, link)),
    checkedAt: (await findList(deps.db, link.customerId)).readAt?.toISOString() ?? null,
    outdated: asksGoogle && !current,
  };
}
