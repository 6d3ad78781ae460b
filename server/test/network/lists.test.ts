import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Command } from 'commander';
import { times } from 'lodash-es';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { listen } from '../../../dev/support/listen';
import { HOUR, MINUTE } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import type { Dependencies } from '../../src/core/dependencies';
import { addressDataOf, createNetworkDirectory } from '../../src/protection/network/directory';
import { networkCommands } from '../../src/protection/network/lists/command';
import { refreshLists, refreshService } from '../../src/protection/network/lists/refresh';
import { sourceNamed } from '../../src/protection/network/lists/sources';
import { networkFiles, storeFile } from '../../src/protection/network/lists/store';
import { takeUpLists, takeUpService } from '../../src/protection/network/lists/take-up';
import { useStack } from '../support/use-stack';

const TOR = 'tor_exits.ipset';
const stack = await useStack();
const { deps, clock } = stack;
const refreshing: Dependencies = { ...deps, settings: { ...deps.settings, NETWORK_LISTS_REFRESH: 'on' } };

let published: { status?: number; body: string; isCutOff?: boolean };
let downloads = 0;
const publisher = await listen((_request, response) => {
  downloads += 1;
  response.writeHead(published.status ?? 200);
  response.write(published.body, () => (published.isCutOff ? response.destroy() : response.end()));
});
afterAll(() => publisher.stop());

const sources = [{ ...sourceNamed(TOR)!, url: publisher.url }];
const exits = (count: number, network = '198.51.100') => times(count, (n) => `${network}.${n * 2}\n`).join('');

async function isTorInNewProcess(ip: string) {
  const other = { ...deps, handedIn: new Map(deps.handedIn) };
  addressDataOf.handIn(other, createNetworkDirectory());
  await (await takeUpService.start(other)).stop();
  return addressDataOf(other).lookup(ip).flags.tor;
}

beforeEach(async () => {
  await networkFiles(deps.db).destroy({ where: {} });
  published = { body: exits(10) };
  downloads = 0;
});

test('nothing is downloaded until the operator switches it on', async () => {
  await refreshLists(deps, sources);
  expect(downloads).toBe(0);
  expect(await isTorInNewProcess('198.51.100.2')).toBeNull();
});

test('a list is downloaded when it is due, and a running process takes up each new copy', async () => {
  await refreshLists(refreshing, sources);
  await takeUpLists(deps);
  expect(addressDataOf(deps).lookup('198.51.100.2').flags.tor).toBe(true);

  published = { body: exits(12, '192.0.2') };
  clock.advance(10 * MINUTE);
  await refreshLists(refreshing, sources);
  expect(downloads).toBe(1);

  clock.advance(49 * MINUTE);
  await refreshLists(refreshing, sources);
  await expect.poll(() => addressDataOf(deps).lookup('192.0.2.2').flags.tor).toBe(true);
  expect(addressDataOf(deps).lookup('198.51.100.2').flags.tor).toBe(false);
});

test('a starting worker queues a refresh, and a stopping one gives up a stalled download', async () => {
  const sql = "select id from graphile_worker.jobs where task_identifier = 'refreshNetworkLists'";
  await refreshService.start({ ...deps });
  expect(await select(deps.db, sql)).toEqual([]);

  const worker = { ...refreshing };
  const running = await refreshService.start(worker);
  expect(await select(deps.db, sql)).toHaveLength(1);

  const stalled = await listen(() => void running.stop());
  onTestFinished(() => stalled.stop());
  await refreshLists(worker, [{ ...sources[0]!, url: stalled.url }, ...sources]);
  expect(downloads).toBe(0);
});

test.each([
  ['fails', { status: 500, body: exits(10, '192.0.2') }, 'answered 500'],
  ['is cut off', { body: exits(10, '192.0.2'), isCutOff: true }, 'terminated'],
  ['is empty', { body: '# no exits today\n' }, 'holds no addresses'],
  ['is a web page', { body: '<html>\n<p>Too many requests\n</html>' }, 'are not addresses'],
  ['is much smaller', { body: exits(4, '192.0.2') }, 'has 4 entries where the last good copy has 10'],
  ['is much larger', { body: exits(21, '192.0.2') }, 'has 21 entries'],
  ['covers far more', { body: `${exits(9)}192.0.0.0/8` }, 'IPv4 addresses where'],
  ['has no end', { body: ' '.repeat(21 * 2 ** 20) }, 'larger than 20 MB'],
])('a download that %s keeps the last good copy', async (_name, answer, cause) => {
  await refreshLists(refreshing, sources);
  const goodAt = clock.now();
  published = answer;
  clock.advance(HOUR);
  stack.logLines.length = 0;
  await refreshLists(refreshing, sources);

  expect(stack.logLines.join()).toContain(cause);
  expect([await isTorInNewProcess('198.51.100.2'), await isTorInNewProcess('192.0.2.2')]).toEqual([true, false]);
  expect((await networkFiles(deps.db).findByPk(TOR))?.updatedAt).toEqual(goodAt);
});

test.each([
  ['ipverse-crawlers.json', '{"services":{"Googlebot":{"ipv4":[],"ipv6":[]}}}', 'Googlebot is empty'],
  ['ipverse-crawlers.json', '{"message":"moved"}', 'another shape'],
  ['origin-asn-ipv4-num.csv', '1.0.0.0,1.0.0.255,13335,Cloudflare', 'holds no addresses'],
  ['dbip-city-ipv4.mmdb', 'Not Found', /./],
])('%s is refused as %s', async (name, text, cause) => {
  await expect(storeFile(deps, sourceNamed(name)!, Buffer.from(text))).rejects.toThrow(cause);
  expect(await networkFiles(deps.db).count()).toBe(0);
});

test('a file of several megabytes comes back whole', async () => {
  await storeFile(deps, sourceNamed(TOR)!, Buffer.from(`#${'é'.repeat(1_200_000)}\n198.51.100.2`));
  expect(await isTorInNewProcess('198.51.100.2')).toBe(true);
});

test('the app is told the age of the oldest list', async () => {
  const user = await stack.addUser();
  const builtIn = { builtInAt: '2026-06-05T00:00:00.000Z', refresh: false };
  expect(await user.call('getNetworkData')).toEqual({ ...builtIn, listsUpdatedAt: null, lists: [] });

  const first = clock.now().toISOString();
  await refreshLists(refreshing, sources);
  clock.advance(HOUR);
  await storeFile(deps, sourceNamed('x4b-vpn-ipv4.txt')!, Buffer.from('192.0.2.0/24'));
  expect(await user.call('getNetworkData')).toEqual({
    ...builtIn,
    listsUpdatedAt: first,
    lists: [
      { name: TOR, entries: 10, updatedAt: first },
      { name: 'x4b-vpn-ipv4.txt', entries: 1, updatedAt: clock.now().toISOString() },
    ],
  });
});

test('network:load takes folders and files, and an implausible file only by force', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'clickweir-lists-'));
  const printed: string[] = [];
  for (const stream of ['log', 'error'] as const)
    vi.spyOn(console, stream).mockImplementation((line) => printed.push(line));
  onTestFinished(async () => {
    vi.restoreAllMocks();
    await rm(folder, { recursive: true });
  });
  const load = (...args: string[]) => {
    const program = new Command();
    networkCommands(program, (work) => work(deps));
    return program.parseAsync(['network:load', ...args], { from: 'user' });
  };

  const renamed = path.join(folder, 'exits.txt');
  await writeFile(renamed, exits(2, '192.0.2'));
  await expect(load(folder)).rejects.toThrow('holds no list');
  await expect(load(renamed)).rejects.toThrow('Say with --as');

  await writeFile(path.join(folder, TOR), exits(10));
  await load(folder);
  await expect(load(renamed, '--as', TOR)).rejects.toThrow('1 of 1 files were refused');
  expect(printed).toEqual([`Loaded ${TOR}: 10 entries.`, expect.stringContaining('has 2 entries')]);

  await load(renamed, '--as', TOR, '--force');
  expect(await isTorInNewProcess('192.0.2.2')).toBe(true);
});
