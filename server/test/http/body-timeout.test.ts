import { EventEmitter, once } from 'node:events';
import { createServer, request } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { limitBodyTime, readUpload } from '../../src/core/http/body-timeout';

const LIMIT = 30_000;

/** Sends a byte before each pause, and gives the answer's status. */
async function sendSlowly(read, pauses: number[], isFinished: boolean) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const chunks = new EventEmitter();
  const server = createServer(async (incoming, response) => {
    try {
      for await (const chunk of read(incoming)) setImmediate(() => chunks.emit('read', chunk));
      response.end();
    } catch {
      response.destroy();
    }
  });
  limitBodyTime(server, LIMIT);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
    vi.useRealTimers();
  });

  const outgoing = request({ host: '127.0.0.1', port: server.address().port, method: 'POST' });
  for (const pause of pauses) {
    outgoing.write('a');
    await once(chunks, 'read');
    vi.advanceTimersByTime(pause);
  }
  if (isFinished) outgoing.end();
  const [response] = await once(outgoing, 'response');
  return response.statusCode;
}

it.each([
  ['an ordinary body that trickles in', (incoming) => incoming, [20_000, 20_000], 408],
  ['an upload that keeps coming', readUpload, [20_000, 20_000, 20_000], 200],
  ['an upload that stalls', readUpload, [20_000, LIMIT], 408],
])('times %s', async (_name, read, pauses, status) => {
  expect(await sendSlowly(read, pauses, status === 200)).toBe(status);
});
