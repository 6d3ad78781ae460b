import { open, stat, type FileHandle } from 'node:fs/promises';
import { MINUTE } from '../../core/clock';

const CHUNK_BYTES = 128 * 1024;
const COMPARED_BYTES = 1024;
const NEWLINE = 10;
/** A server's old workers go on writing to the renamed file until their requests end. */
const KEEP_RENAMED_FOR = 5 * MINUTE;

function unlessMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** How far an open file has been read. */
class Cursor {
  constructor(
    readonly file: FileHandle,
    private position = 0,
    private lastRead = Buffer.alloc(0),
  ) {}

  /** The same place in a copy of the file. */
  in(copy: FileHandle): Cursor {
    return new Cursor(copy, this.position, this.lastRead);
  }

  /** The size alone would miss a file that was emptied and has grown past the position again. */
  async isIntact(): Promise<boolean> {
    const { length } = this.lastRead;
    return this.lastRead.equals(await this.readAt(this.position - length, length));
  }

  /** Gives whole lines only, so that those of two files can take turns. */
  async *readNewLines(): AsyncGenerator<Buffer> {
    for (;;) {
      const bytes = await this.readAt(this.position, CHUNK_BYTES);
      const end = bytes.lastIndexOf(NEWLINE) + 1 || (bytes.length === CHUNK_BYTES ? CHUNK_BYTES : 0);
      if (end === 0) return;
      this.position += end;
      this.lastRead = Buffer.from(bytes.subarray(Math.max(0, end - COMPARED_BYTES), end));
      yield bytes.subarray(0, end);
    }
  }

  private async readAt(position: number, length: number): Promise<Buffer> {
    const { buffer, bytesRead } = await this.file.read(Buffer.allocUnsafe(length), 0, length, position);
    return buffer.subarray(0, bytesRead);
  }
}

/** A log that is still being written, and that may be rotated by renaming it or by copying and emptying it. */
export class FollowedFile {
  private current?: Cursor;
  private renamed?: { cursor: Cursor; until: number };

  constructor(private readonly path: string) {}

  /** The lines that were written since the last call, or all of them at the first. */
  async *readNewLines(): AsyncGenerator<Buffer> {
    if (this.renamed) {
      yield* this.renamed.cursor.readNewLines();
      if (performance.now() > this.renamed.until) await this.closeRenamed();
    }
    this.current ??= new Cursor(await open(this.path));
    if (!(await this.current.isIntact())) {
      yield* this.readRestOfCopy(this.current);
      this.current = new Cursor(this.current.file);
    }
    yield* this.current.readNewLines();

    const named = await stat(this.path).catch(unlessMissing);
    // logrotate hands the new file to its owner only after making it, so an empty one may not be ours to open yet.
    if (!named?.size || named.ino === (await this.current.file.stat()).ino) return;
    const next = new Cursor(await open(this.path));
    await this.closeRenamed();
    this.renamed = { cursor: this.current, until: performance.now() + KEEP_RENAMED_FOR };
    this.current = next;
    yield* next.readNewLines();
  }

  async close(): Promise<void> {
    await Promise.all([this.current?.file.close(), this.closeRenamed()]);
  }

  /** What was written just before the file was emptied is now only in logrotate's copy. */
  private async *readRestOfCopy(cursor: Cursor): AsyncGenerator<Buffer> {
    const file = await open(`${this.path}.1`).catch(unlessMissing);
    if (!file) return;
    try {
      const inCopy = cursor.in(file);
      if (await inCopy.isIntact()) yield* inCopy.readNewLines();
    } finally {
      await file.close();
    }
  }

  private async closeRenamed(): Promise<void> {
    await this.renamed?.cursor.file.close();
    this.renamed = undefined;
  }
}
