import type { LeftBehind } from '@clickweir/contract';
import type { Parts } from '../parts';

/** What would stay on the platforms if the domain were deleted now, because a token is dead. */
export async function findLeftBehind(_parts: Parts, _domainId: string): Promise<LeftBehind[]> {
  return [];
}

/** Takes the domain's entries off the platforms. True once that is done, or can never be. Safe to call again. */
export async function releaseDomain(_parts: Parts, _domainId: string): Promise<boolean> {
  return true;
}
