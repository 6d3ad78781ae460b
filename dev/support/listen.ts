import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Listening {
  port: number;
  url: string;
  stop(): Promise<void>;
}

/** Serves on loopback unless told otherwise; port 0 takes a free one. */
export async function listen(app: RequestListener, wantedPort = 0, host = '127.0.0.1'): Promise<Listening> {
  const server = createServer({ keepAliveTimeout: 65_000 }, app).listen(wantedPort, host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** A free port, the preferred one if possible, for a server that must know its address before it starts. */
export async function freePort(preferred?: number): Promise<number> {
  // Below the range that the system gives to outgoing connections, so that none takes it meanwhile.
  const candidate = preferred ?? 11_000 + Math.floor(Math.random() * 20_000);
  const probe = await listen(() => undefined, candidate).catch(() => null);
  await probe?.stop();
  return probe ? candidate : freePort();
}
