import { put, type SagaGenerator } from 'typed-redux-saga';
import type { Failure } from '@/services/api';
import { waitUntil } from '../effects';
import { keyOfRead, readAsked, readUnwatched, readWatched } from '../reads/slice';
import { DOMAINS_READ } from '../selectors';

const key = keyOfRead(DOMAINS_READ);

export const domainsAsked = readAsked({ key, awaited: 'refresh' });

/** Such a refusal can mean that the user has lost the domain, or that their role or its plan was lowered. */
export const mayMeanLostAccess = ({ code }: Failure): boolean =>
  ['not_found', 'role_required', 'plan_required'].includes(code);

/** Reads the user's domains again, and waits for the answer or the failure. */
export function* refreshDomains(): SagaGenerator<void> {
  const watch = { ...DOMAINS_READ, key, everyMs: null };
  yield* put(readWatched(watch));
  yield* put(domainsAsked);
  yield* waitUntil(({ reads }) => !reads[key]?.awaited);
  yield* put(readUnwatched(watch));
}
