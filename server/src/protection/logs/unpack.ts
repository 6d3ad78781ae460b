import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { noop } from 'lodash-es';
import { ApiError } from '../../core/http/problem';

/** Real logs shrink to between a tenth and a fortieth. */
const MAX_EXPANSION = 200;
const ALWAYS_ALLOWED_BYTES = 32 * 2 ** 20;
/** Enough for gzip's signature, or for a byte-order mark. */
const HEAD_BYTES = 3;

async function* gunzip(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  // The pipeline hands a failure of the source on to the loop below.
  const unpacked = pipeline(chunks, createGunzip({ chunkSize: 64 * 1024 }), noop);
  let size = 0;
  try {
    for await (const chunk of unpacked as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > Math.max(ALWAYS_ALLOWED_BYTES, MAX_EXPANSION * unpacked.bytesWritten)) {
        throw new ApiError('too_large', { detail: `A gzipped log may unpack to ${MAX_EXPANSION} times its size.` });
      }
      yield chunk;
    }
  } catch (error) {
    if (!String((error as NodeJS.ErrnoException).code).startsWith('Z_')) throw error;
    throw new ApiError('broken_gzip', { detail: 'The gzipped file is cut off or damaged. Import a whole copy of it.' });
  }
}

/** A log's bytes, unpacked if they are gzipped. */
export async function* unpack(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const source = chunks[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < HEAD_BYTES) {
    const next = await source.next();
    if (next.done) break;
    head = Buffer.concat([head, next.value]);
  }
  async function* whole(): AsyncGenerator<Buffer> {
    try {
      yield head;
      yield* { [Symbol.asyncIterator]: () => source };
    } finally {
      await source.return?.();
    }
  }
  yield* isGzip(head) ? gunzip(whole()) : whole();
}

export const isGzip = (head: Uint8Array): boolean => head[0] === 0x1f && head[1] === 0x8b;
