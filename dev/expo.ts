import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { PORT_STEP } from './support/listen';

// Without the last, Expo downloads React Native's desktop debugger even when offline.
const NO_OUTSIDE_CALLS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const APP_FOLDER = fileURLToPath(new URL('../mobile', import.meta.url));
const MAX_STARTS = 3;

export interface Expo {
  url: string;
  process: ChildProcess;
}

async function isTaken(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Waits until the address answers or Expo has ended, and tells whether it is this Expo that answers. */
async function comesUp({ url, process: child }: Expo): Promise<boolean> {
  while (child.exitCode === null && child.signalCode === null) {
    const status = await fetch(`${url}/status`, { signal: AbortSignal.timeout(5000) }).catch(() => null);
    if (status) return status.headers.get('X-React-Native-Project-Root') === encodeURI(APP_FOLDER);
    await sleep(200);
  }
  return false;
}

/**
 * Expo's own server, for the web and for a phone on this network. It shares the terminal, for its QR code and keys,
 * and ends with this process. It needs seconds to open its port, so it is started again if it loses the port meanwhile.
 */
export async function startExpo(wantedPort: number, apiUrl: string): Promise<Expo> {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  let port = wantedPort;
  for (let starts = 0; starts < MAX_STARTS; starts += 1) {
    while (await isTaken(port)) port += PORT_STEP;
    const child = spawn(process.execPath, [cli, 'start', '--port', String(port)], {
      cwd: APP_FOLDER,
      env: { ...NO_OUTSIDE_CALLS, ...process.env, CLICKWEIR_API_URL: apiUrl },
      stdio: 'inherit',
    });
    process.on('exit', () => child.kill());
    console.log(`Starting Expo on port ${port}…`);
    const expo = { url: `http://localhost:${port}`, process: child };
    if (await comesUp(expo)) return expo;
    child.kill();
  }
  throw new Error('Expo did not start. Its messages are above.');
}

/** Has Expo bundle the web app once, so that the first page opens quickly. */
export async function warmUp({ url }: Expo): Promise<void> {
  const bundle = /<script src="([^"]+)"/.exec(await (await fetch(url)).text())?.[1];
  if (bundle) await (await fetch(new URL(bundle, url))).arrayBuffer();
}
