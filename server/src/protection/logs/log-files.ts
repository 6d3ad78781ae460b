import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { sortBy, uniq } from 'lodash-es';
import { ApiError } from '../../core/http/problem';
import { FollowedFile } from './followed-file';
import type { LoggedRequest } from './formats/request';
import { LogReader } from './log-reader';
import { isGzip, unpack } from './unpack';

const POLL_MILLISECONDS = 250;

export interface LogFile {
  path: string;
  size: number;
  isPacked: boolean;
  /** Infinity for an empty file. */
  firstAt: number;
  reader: LogReader;
}

export interface ReadOptions {
  /** Goes on reading what is added to the plain files, until this is aborted. */
  followUntil?: AbortSignal;
  onBytes?: (count: number) => void;
  /** Everything that the files held at the start has been read. */
  onCaughtUp?: () => void;
}

/** Among several files, a refusal has to say which it means. */
async function* naming<Item>(path: string, items: AsyncIterable<Item>): AsyncGenerator<Item> {
  try {
    yield* items;
  } catch (error) {
    throw error instanceof ApiError ? new Error(`${path}: ${error.message}`) : error;
  }
}

async function readFirstTime(path: string): Promise<number> {
  const groups = new LogReader().readAll(unpack(createReadStream(path)));
  for await (const [first] of naming(path, groups)) if (first) return first.at;
  return Infinity;
}

/** Checks that each file is a log, and puts them in the order of their times, whatever their names. */
export async function findLogFiles(paths: string[]): Promise<LogFile[]> {
  const files: LogFile[] = [];
  for (const path of uniq(paths)) {
    const stats = await stat(path);
    if (!stats.isFile()) throw new Error(`${path} is not a file.`);
    const isPacked = isGzip(await buffer(createReadStream(path, { end: 1 })));
    files.push({ path, size: stats.size, isPacked, firstAt: await readFirstTime(path), reader: new LogReader() });
  }
  return sortBy(files, 'firstAt');
}

export async function* readLogFiles(
  files: LogFile[],
  { followUntil, onBytes, onCaughtUp }: ReadOptions = {},
): AsyncGenerator<LoggedRequest[]> {
  async function* counted(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      onBytes?.(chunk.length);
      yield chunk;
    }
  }
  const growing = followUntil ? files.filter(({ isPacked }) => !isPacked) : [];
  const followed = new Map(growing.map((file) => [file, new FollowedFile(file.path)]));

  function readOn(file: LogFile): AsyncIterable<LoggedRequest[]> {
    const { path, reader } = file;
    const added = followed.get(file)?.readNewLines();
    return naming(
      path,
      added ? reader.readMore(counted(added)) : reader.readAll(unpack(counted(createReadStream(path)))),
    );
  }

  try {
    for (const file of files) yield* readOn(file);
    onCaughtUp?.();
    while (growing.length > 0 && !followUntil?.aborted) {
      await sleep(POLL_MILLISECONDS);
      for (const file of growing) yield* readOn(file);
    }
  } finally {
    await Promise.all([...followed.values()].map((file) => file.close()));
  }
}
