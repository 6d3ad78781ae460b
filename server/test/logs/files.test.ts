import { appendFile, copyFile, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { combinedLine } from '../../../dev/support/access-log';
import { FollowedFile } from '../../src/protection/logs/followed-file';
import { findLogFiles } from '../../src/protection/logs/log-files';

const folder = await mkdtemp(`${tmpdir()}/clickweir-logs-`);
afterAll(() => rm(folder, { recursive: true }));

async function follow(content: string) {
  const path = `${folder}/${crypto.randomUUID()}.log`;
  await writeFile(path, content);
  const file = new FollowedFile(path);
  onTestFinished(() => file.close());
  return { path, read: () => text(file.readNewLines()) };
}

it('waits for the end of a line', async () => {
  const { path, read } = await follow('one\ntw');
  expect(await read()).toBe('one\n');
  await appendFile(path, 'o\n');
  expect([await read(), await read()]).toEqual(['two\n', '']);
});

it('follows a rename, and the workers that still write to the old file', async () => {
  const { path, read } = await follow('one\n');
  await read();
  await rename(path, `${path}.1`);
  await appendFile(`${path}.1`, 'two\n');
  expect(await read()).toBe('two\n');
  await writeFile(path, 'three\n');
  expect(await read()).toBe('three\n');
  await Promise.all([appendFile(`${path}.1`, 'four\n'), appendFile(path, 'five\n')]);
  expect(await read()).toBe('four\nfive\n');
});

it.each(['3\n', 'longer than it was before\n'])('follows copytruncate to a file that holds %j', async (content) => {
  const { path, read } = await follow('one\n');
  await read();
  await appendFile(path, 'two\n');
  await copyFile(path, `${path}.1`);
  await writeFile(path, content);
  expect(await read()).toBe(`two\n${content}`);
});

it('orders rotated files by their times, and names the one that is no log', async () => {
  const lineOf = (day: number) => combinedLine({ at: new Date(2027, 2, day), ip: '73.20.30.40', target: '/' });
  const contents = {
    log: '',
    'log.1': lineOf(20),
    'log.10.gz': gzipSync(lineOf(10)),
    'log.2.gz': gzipSync(lineOf(19)),
  };
  for (const [name, content] of Object.entries(contents)) await writeFile(`${folder}/${name}`, content);
  const files = await findLogFiles(Object.keys(contents).map((name) => `${folder}/${name}`));
  expect(files.map(({ path }) => path.slice(folder.length + 1))).toEqual(['log.10.gz', 'log.2.gz', 'log.1', 'log']);

  await writeFile(`${folder}/error.log`, '2027/03/10 14:04:05 [error] 7#7: open() failed');
  await expect(findLogFiles([`${folder}/log.1`, `${folder}/error.log`])).rejects.toThrow('error.log: This is not');
});
