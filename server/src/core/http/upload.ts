import type { IncomingMessage } from 'node:http';
import { readUpload } from './body-timeout';
import { ApiError } from './problem';

/** The body of an upload, refused with `detail` as soon as it is known to pass `maxBytes`. */
export async function* readUploadUpTo(
  request: IncomingMessage,
  maxBytes: number,
  detail: string,
): AsyncGenerator<Buffer> {
  const check = (bytes: number): void => {
    if (bytes > maxBytes) throw new ApiError('too_large', { detail });
  };
  check(Number(request.headers['content-length'] ?? 0));
  let size = 0;
  for await (const chunk of readUpload(request)) {
    check((size += chunk.length));
    yield chunk;
  }
}
