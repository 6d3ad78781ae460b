import type { Domain } from '@clickweir/contract';
import { allows } from '@clickweir/contract/light';
import { put, type SagaGenerator } from 'typed-redux-saga';
import { clearAnswerCache } from '@/services/answer-cache';
import { onChange, read } from '../effects';
import { keyOfRead, readsForgotten, readsOutdated } from '../reads/slice';
import { DOMAINS_READ, selectDomains } from '../selectors';
import { accessChanged, type AccessChange } from './slice';

function changesBetween(known: Domain[], domains: Domain[]): AccessChange[] {
  const roles = new Map(domains.map(({ id, role }) => [id, role]));
  return known
    .map(({ id, hostname, role }) => ({ domainId: id, hostname, before: role, after: roles.get(id) ?? null }))
    .filter(({ before, after }) => before !== after);
}

const isLowered = ({ before, after }: AccessChange): boolean => after === null || !allows(after, before);

/**
 * Forgets all that may hold these domains' data. Notifications, the overview and a record read by its id name no
 * domain, so only the answers that name one of the others are kept.
 */
function* forget(userId: string, domainIds: string[], domains: Domain[]): SagaGenerator<void> {
  const others = domains.filter(({ id }) => !domainIds.includes(id));
  const isKept = (key: string): boolean => key === keyOfRead(DOMAINS_READ) || others.some(({ id }) => key.includes(id));
  // Started first, so that it takes its turn before the answers that are fetched again.
  void clearAnswerCache(userId, isKept);
  yield* put(readsForgotten(yield* read(({ reads }) => Object.keys(reads).filter((key) => !isKept(key)))));
  yield* put(readsOutdated());
}

/** Compares each list of domains with the one before it, to carry a removal or a new role through the app. */
export function* followAccess(userId: string): SagaGenerator<void> {
  let known = (yield* read(selectDomains)) ?? [];
  yield* onChange(selectDomains, function* (domains) {
    if (!domains) return;
    const changes = changesBetween(known, domains);
    known = domains;
    if (changes.length > 0) yield* put(accessChanged(changes));
    const loweredIds = changes.filter(isLowered).map(({ domainId }) => domainId);
    if (loweredIds.length > 0) yield* forget(userId, loweredIds, domains);
  });
}
