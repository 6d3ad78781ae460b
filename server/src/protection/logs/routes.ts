import { MAX_LOG_BYTES } from '@clickweir/contract';
import type { Request } from 'express';
import { handle } from '../../accounts/handler';
import { readUpload } from '../../core/http/body-timeout';
import { ApiError } from '../../core/http/problem';
import { importRequests } from './import-requests';
import { LogReader } from './log-reader';
import { unpack } from './unpack';

function checkSize(bytes: number): void {
  if (bytes <= MAX_LOG_BYTES) return;
  throw new ApiError('too_large', {
    detail: `A log may have ${MAX_LOG_BYTES / 2 ** 30} GB. Gzip it, or send it in parts.`,
  });
}

async function* readBody(request: Request): AsyncGenerator<Buffer> {
  checkSize(Number(request.get('Content-Length') ?? 0));
  let size = 0;
  for await (const chunk of readUpload(request)) {
    checkSize((size += chunk.length));
    yield chunk;
  }
}

export const logHandlers = [
  handle('importLog', async (deps, { domain, request }) => {
    const reader = new LogReader();
    const imported = await importRequests(deps, domain, reader.readAll(unpack(readBody(request))));
    return { ...reader.counts, ...imported };
  }),
];
