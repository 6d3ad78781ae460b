import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Listening {
  port: number;
  url: string;
  stop(): Promise<void>;
}

// A fixed step gives the same addresses at the next start, and Metro's cache is kept for each address.
export const PORT_STEP = 10;

/** Serves on loopback unless told otherwise. Port 0 takes any port, and one that is taken gives way to a higher one. */
export async function listen(app: RequestListener, wantedPort = 0, host = '127.0.0.1'): Promise<Listening> {
  const server = createServer({ keepAliveTimeout: 65_000 }, app);
  try {
    await once(server.listen(wantedPort, host), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE' || wantedPort === 0) throw error;
    return listen(app, wantedPort + PORT_STEP, host);
  }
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
