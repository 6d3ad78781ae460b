import { appendFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { RequestHandler } from 'express';
import { domains } from '../../server/src/accounts/domains/model';
import type { Dependencies } from '../../server/src/core/dependencies';
import { importRequests } from '../../server/src/protection/logs/import-requests';
import { findLogFiles, readLogFiles } from '../../server/src/protection/logs/log-files';
import { combinedLine } from '../support/access-log';
import type { Disguise } from './visitor-proxy';

async function follow(deps: Dependencies, domainId: string, file: string): Promise<void> {
  const domain = await domains(deps.db).findByPk(domainId, { raw: true, rejectOnEmpty: true });
  const groups = readLogFiles(await findLogFiles([file]), { followUntil: new AbortController().signal });
  await importRequests(deps, domain, groups);
}

/** Writes the shop's requests to an access log, which is followed as `admin logs:import --follow` would. */
export function followedAccessLog(deps: Dependencies, domainId: string, disguise: Disguise): RequestHandler {
  const folder = mkdtempSync(path.join(tmpdir(), 'clickweir-shop-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'access.log');
  writeFileSync(file, '');
  follow(deps, domainId, file).catch((error: unknown) => deps.log.warn({ err: error }, "the shop's log is not read"));

  return ({ method, originalUrl: target, headers }, response, next) => {
    const sent = {
      ip: disguise.ip,
      method,
      target,
      referrer: headers.referer,
      userAgent: headers['user-agent'] ?? '-',
    };
    response.on('finish', () => {
      appendFileSync(file, `${combinedLine({ ...sent, at: new Date(), status: response.statusCode })}\n`);
    });
    next();
  };
}
