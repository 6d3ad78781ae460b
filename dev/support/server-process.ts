import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import manifest from '../../package.json' with { type: 'json' };

const NODE_FLAGS = manifest.scripts.start.split(' ').filter((word) => word.startsWith('--'));
const REPORT_PORT = new URL('report-port.js', import.meta.url).href;

export interface ServerProcess {
  url: string;
  process: ChildProcess;
  /** Resolves with the exit code once the process has ended. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

/** Starts a file of the production build with these settings alone: it runs where no `.env` lies. */
export function spawnBuilt(
  file: 'main' | 'admin',
  environment: Record<string, string>,
  args: string[] = [],
  stdio: 'pipe' | 'inherit' = 'inherit',
): ChildProcess {
  const path = fileURLToPath(new URL(`../../server/dist/${file}.js`, import.meta.url));
  return spawn(process.execPath, [...NODE_FLAGS, '--import', REPORT_PORT, path, ...args], {
    env: { LOG_LEVEL: 'error', ...environment },
    cwd: tmpdir(),
    stdio: [stdio, stdio, stdio, 'ipc'],
  });
}

/** The production build in a process of its own, on a free port. Needs `npm run build`. */
export async function startServerProcess(environment: Record<string, string>): Promise<ServerProcess> {
  const child = spawnBuilt('main', { ...environment, PORT: '0' });
  const exited = once(child, 'exit');
  const listening = await Promise.race([once(child, 'message'), exited.then(() => null)]);
  if (!listening) throw new Error('The server stopped while starting.');
  const url = `http://127.0.0.1:${Number(listening[0])}`;
  // Once it answers, it also handles signals.
  await (await fetch(`${url}/healthz`)).text();
  return {
    url,
    process: child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

export async function runAdmin(
  environment: Record<string, string>,
  args: string[],
  input = '',
): Promise<{ code: number | null; output: string }> {
  const child = spawnBuilt('admin', environment, args, 'pipe');
  child.stdin?.end(input);
  const printed = Promise.all([child.stdout, child.stderr].map((stream) => (stream ? text(stream) : '')));
  await once(child, 'close');
  return { code: child.exitCode, output: (await printed).join('') };
}
