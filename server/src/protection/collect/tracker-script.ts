import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';
import { buildFolderOf } from '../../core/built-files';
import { perServer, type Dependencies } from '../../core/dependencies';

const ENCODINGS = ['br', 'gzip'] as const;

interface Script extends Record<(typeof ENCODINGS)[number] | 'plain', Buffer> {
  etag: string;
}

/** In the built tracker, this string stands where the server's own address for hits goes. */
const COLLECTOR_PLACEHOLDER = '"CLICKWEIR_COLLECTOR"';

const scriptOf = perServer(({ settings }): Script => {
  const built = readFileSync(path.join(buildFolderOf('tracker'), 't.js'), 'utf8');
  const plain = Buffer.from(built.replaceAll(COLLECTOR_PLACEHOLDER, () => JSON.stringify(`${settings.PUBLIC_URL}/t`)));
  return { plain, br: brotliCompressSync(plain), gzip: gzipSync(plain, { level: 9 }), etag: hash('sha1', plain) };
});

export function sendTrackerScript(deps: Dependencies, request: Request, response: Response): void {
  const script = scriptOf(deps);
  const encoding = ENCODINGS.find((offered) => request.acceptsEncodings(offered));
  response.set({
    'Content-Type': 'text/javascript; charset=utf-8',
    'Cache-Control': 'public, max-age=3600, stale-while-revalidate=86400',
    ETag: `W/"${script.etag}"`,
    Vary: 'Accept-Encoding',
    'Cross-Origin-Resource-Policy': 'cross-origin',
    'X-Content-Type-Options': 'nosniff',
    ...(encoding && { 'Content-Encoding': encoding }),
  });
  response.send(script[encoding ?? 'plain']);
}
