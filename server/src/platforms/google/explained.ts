import { SECOND } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import type { ConnectionRow } from '../../protection/connections/model';
import { markIfBroken } from './access';
import { asGoogleFailure } from './failure';

/** Turns a failure of Google's into what the waiting user is told. */
export async function explained<Result>(
  deps: Dependencies,
  connection: ConnectionRow,
  work: Promise<Result>,
): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    const failure = asGoogleFailure(error);
    const { meaning } = failure;
    deps.log.warn({ err: error, connectionId: connection.id }, 'Google Ads failed a call that a user waited for');
    if (meaning.kind === 'fault') throw new ApiError('platform_refused', { platform: 'google', fault: meaning.fault });
    if (await markIfBroken(deps, connection, failure)) throw new ApiError('connection_expired');
    throw new ApiError('platform_unavailable', {
      retryAfterSeconds: meaning.kind === 'quota' ? Math.ceil(meaning.wait / SECOND) : 5,
    });
  }
}
