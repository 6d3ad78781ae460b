import type { RouteName, RouteResponse } from '@clickweir/contract';
import { put, type SagaGenerator } from 'typed-redux-saga';
import type { ApiRequest, Outcome, Upload } from '@/services/api';
import { callApi } from './call-api';
import { changeAccepted } from './reads/slice';

/** Sends a change at once. When it is accepted, every visible read is fetched again. */
export function* mutate<Name extends RouteName>(
  request: ApiRequest<Name>,
  idempotencyKey?: string,
  upload?: Upload,
): SagaGenerator<Outcome<RouteResponse<Name>>> {
  const outcome = yield* callApi(request, idempotencyKey, upload);
  if (outcome.ok) yield* put(changeAccepted({ ...request, answer: outcome.data }));
  return outcome;
}
