import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';
import { buildFolderOf } from '../built-files';

const ENCODINGS = ['br', 'gzip'] as const;

interface Script extends Record<(typeof ENCODINGS)[number] | 'plain', Buffer> {
  etag: string;
}

let script: Script | undefined;

function loadScript(): Script {
  const plain = readFileSync(path.join(buildFolderOf('tracker'), 't.js'));
  return { plain, br: brotliCompressSync(plain), gzip: gzipSync(plain, { level: 9 }), etag: hash('sha1', plain) };
}

export function sendTrackerScript(request: Request, response: Response): void {
  script ??= loadScript();
  const encoding = ENCODINGS.find((offered) => request.acceptsEncodings(offered));
  response.set({
    'Content-Type': 'text/javascript; charset=utf-8',
    'Cache-Control': 'public, max-age=3600, stale-while-revalidate=86400',
    ETag: `W/"${script.etag}"`,
    Vary: 'Accept-Encoding',
    'Access-Control-Allow-Origin': '*',
    'Cross-Origin-Resource-Policy': 'cross-origin',
    'X-Content-Type-Options': 'nosniff',
    ...(encoding && { 'Content-Encoding': encoding }),
  });
  response.send(script[encoding ?? 'plain']);
}
