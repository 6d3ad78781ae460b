import type { RouteName, RouteResponse } from '@clickweir/contract';
import { call, delay, getContext, put, race, type SagaGenerator } from 'typed-redux-saga';
import { isAnswerTo } from '@/services/answer-checks';
import {
  failed,
  isUnreachable,
  type Api,
  type ApiRequest,
  type CallOptions,
  type Outcome,
  type Upload,
} from '@/services/api';
import { domainsAsked, mayMeanLostAccess } from './access/refresh-domains';
import { reachChanged } from './device';
import { read } from './effects';
import { tokenRefused } from './session/slice';

export const CALL_TIMEOUT_MS = 15_000;
/** As long as the server allows. */
const UPLOAD_TIMEOUT_MS = 2 * 3_600_000;

export function* callInTime(
  request: ApiRequest,
  options: Omit<CallOptions, 'signal'>,
): SagaGenerator<Outcome<unknown>> {
  const api = yield* getContext<Api>('api');
  const aborter = new AbortController();
  let answer: Outcome<unknown> | undefined;
  try {
    ({ answer } = yield* race({
      answer: call(() => api.call(request, { ...options, signal: aborter.signal })),
      late: delay(options.upload ? UPLOAD_TIMEOUT_MS : CALL_TIMEOUT_MS),
    }));
    return answer ?? failed('timeout');
  } finally {
    if (!answer) aborter.abort();
  }
}

/** Every call goes through here: the token, the timeout, the check of the answer, and what a failure tells us. */
export function* callApi<Name extends RouteName>(
  request: ApiRequest<Name>,
  idempotencyKey?: string,
  upload?: Upload,
): SagaGenerator<Outcome<RouteResponse<Name>>> {
  const token = yield* read(({ session }) => session.token);
  const outcome = yield* callInTime(request, { token, idempotencyKey, upload });

  const isOffline = !outcome.ok && isUnreachable(outcome.error);
  if (isOffline !== (yield* read(({ device }) => device.isOffline))) yield* put(reachChanged(!isOffline));

  if (outcome.ok)
    return isAnswerTo(request.name, outcome.data) ? { ok: true, data: outcome.data } : failed('bad_answer');
  if (outcome.error.code === 'unauthorized' && token) yield* put(tokenRefused(token));
  if (mayMeanLostAccess(outcome.error) && request.name !== 'listDomains') yield* put(domainsAsked);
  return outcome;
}
