import type { IncomingMessage } from 'node:http';
import { fieldErrorsOf, Hit, MAX_HIT_BYTES } from '@clickweir/contract';
import { Ajv } from 'ajv';
import readBody from 'raw-body';
import { toStorable } from '../../core/db/storable';
import { ApiError } from '../../core/http/problem';

const MEDIA_TYPE = /^(text\/plain|application\/json)\s*(;|$)/i;

const isHit = new Ajv({ removeAdditional: 'all' }).compile<Hit>(Hit);

function parse(text: string): unknown {
  // Only an escape can bring in what PostgreSQL cannot store. A page's own text is no reason to lose its click.
  const clean = text.includes('\\u')
    ? (_key: string, value: unknown) => (typeof value === 'string' ? toStorable(value) : value)
    : undefined;
  return JSON.parse(text, clean);
}

/** Throws an `ApiError` for anything but one valid hit. */
export async function readHit(request: IncomingMessage): Promise<Hit> {
  const { 'content-type': type = 'text/plain', 'content-length': length } = request.headers;
  if (!MEDIA_TYPE.test(type)) throw new ApiError('unsupported_media_type');
  let hit: unknown;
  try {
    hit = parse(String(await readBody(request, { limit: MAX_HIT_BYTES, length })));
  } catch (error) {
    // The rest of the body is discarded, so that a sender who is still writing gets to read the answer.
    request.resume();
    throw (error as { status?: number }).status === 413
      ? new ApiError('too_large', { detail: `A hit holds at most ${MAX_HIT_BYTES} bytes.` })
      : new ApiError('malformed_request', { detail: 'The body is not JSON.' });
  }
  if (!isHit(hit)) throw new ApiError('invalid_input', { errors: fieldErrorsOf(isHit.errors ?? [], 'body') });
  return hit;
}
