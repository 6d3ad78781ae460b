import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands between a server and PostgreSQL, and fails as a network does. */
export async function startTcpProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'open' | 'stalled' | 'down' = 'open';

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from.setNoDelay().on('data', (chunk) => to.write(chunk));
    from.on('error', () => undefined).on('close', () => sockets.delete(from) && to.destroy());
    if (state === 'stalled') from.pause();
  }
  const server = createServer((client) => {
    if (state === 'down') return client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function become(next: typeof state) {
    state = next;
    const action = ({ open: 'resume', stalled: 'pause', down: 'destroy' } as const)[next];
    for (const socket of sockets) socket[action]();
  }
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    become,
    /** The connections that are open never pass anything on again. New ones work. */
    silenceOpenConnections() {
      for (const socket of sockets) socket.removeAllListeners('data');
    },
    stop() {
      become('down');
      server.close();
    },
  };
}
