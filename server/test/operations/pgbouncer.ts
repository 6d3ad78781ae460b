import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { afterAll, vi } from 'vitest';
import { findProgram } from '../../../dev/support/find-program';
import { listen } from '../../../dev/support/listen';

export const [PGBOUNCER, OPENSSL] = [findProgram('pgbouncer'), findProgram('openssl')];

/** Starts real PgBouncers before the tests' PostgreSQL, and stops them after the file. */
export function usePgBouncers() {
  const folder = mkdtempSync(`${tmpdir()}/clickweir-pgbouncer-`);
  chmodSync(folder, 0o755);
  const stops: (() => Promise<unknown>)[] = [];
  afterAll(async () => {
    await Promise.all(stops.map((stop) => stop()));
    rmSync(folder, { recursive: true });
  });

  /** Gives the same database's address through a PgBouncer that has its defaults, but for these settings. */
  async function start(databaseUrl: string, settings: Record<string, string | number> = {}) {
    const { hostname, port: serverPort, username, password } = new URL(databaseUrl);
    const { port, stop: freePort } = await listen(() => undefined);
    const own = { listen_addr: '127.0.0.1', listen_port: port, unix_socket_dir: '', auth_file: `${port}.users` };
    const lines = Object.entries({ ...own, ...(!password && { auth_type: 'trust' }), ...settings });
    writeFileSync(`${folder}/${port}.users`, `"${decodeURIComponent(username)}" "${decodeURIComponent(password)}"\n`);
    writeFileSync(
      `${folder}/${port}.ini`,
      `[databases]\n* = host=${hostname} port=${serverPort || 5432}\n[pgbouncer]\n${lines.map((line) => line.join(' = ')).join('\n')}\n`,
    );
    await freePort();
    // It refuses to run as root.
    const asUser = process.getuid?.() === 0 ? ['--user', 'nobody'] : [];
    const child = spawn(PGBOUNCER!, [...asUser, `${port}.ini`], { cwd: folder });
    const exited = once(child, 'exit');
    stops.push(() => (child.kill('SIGKILL'), exited));
    let log = '';
    child.stderr.on('data', (chunk) => (log += chunk));
    await vi.waitUntil(() => log.includes('process up') || child.exitCode !== null, 30_000);
    if (child.exitCode !== null) throw new Error(log);
    return Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}`, search: '' }).href;
  }

  /** Makes a certificate, signed by `issuer` or else by itself, and gives its files. */
  function certify(name: string, issuer?: { cert: string; key: string }) {
    const files = { cert: `${folder}/${name}.crt`, key: `${folder}/${name}.key` };
    const signed = issuer ? ['-CA', issuer.cert, '-CAkey', issuer.key, '-addext', `subjectAltName=DNS:${name}`] : [];
    const request = 'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256'.split(' ');
    const named = ['-subj', `/CN=${name}`, '-out', files.cert, '-keyout', files.key];
    execFileSync(OPENSSL!, [...request, ...named, ...signed], { stdio: 'pipe' });
    chmodSync(files.key, 0o644);
    return files;
  }

  return { start, certify };
}
