import { MAX_LOG_BYTES } from '@clickweir/contract';
import { handle } from '../../accounts/handler';
import { readUploadUpTo } from '../../core/http/upload';
import { importRequests } from './import-requests';
import { LogReader } from './log-reader';
import { recordImport } from './record-import';
import { unpack } from './unpack';

const TOO_LARGE = `A log may have ${MAX_LOG_BYTES / 2 ** 30} GB. Gzip it, or send it in parts.`;

export const logHandlers = [
  handle('importLog', async (deps, { actor, domain, request }) => {
    const body = readUploadUpTo(request, MAX_LOG_BYTES, TOO_LARGE);
    const reader = new LogReader();
    const imported = await importRequests(deps, domain, reader.readAll(unpack(body)));
    await recordImport(deps, actor, domain.id, imported.newClicks);
    return { ...reader.counts, ...imported };
  }),
];
