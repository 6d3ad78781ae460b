import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ApiError } from '../../core/http/problem';
import { anyFormatParser, FORMAT_NAMES } from './formats';
import type { LoggedRequest } from './formats/request';

export const MAX_LINE_LENGTH = 65_536;
const LISTED_LINES = 10;
/** A file that begins with so many lines in no known format, or with so much text, is no log. */
const PATIENCE = { lines: 1000, characters: 64 * 2 ** 20 };
/** Enough to tell how a site's visitors reach it, and few enough that other requests hardly wait. */
const GROUP_SIZE = 1000;

/** Turns one file's bytes into requests, and counts its lines. */
export class LogReader {
  readonly counts = { lines: 0, unreadable: 0, unreadableLines: [] as number[] };
  private readonly parse = anyFormatParser();
  private decoder?: InstanceType<typeof TextDecoder>;
  private unfinishedLine = '';
  private endedInReturn = false;
  private lineNumber = 0;
  private characters = 0;
  private requests: LoggedRequest[] = [];

  /** Reads a file to its end. */
  async *readAll(chunks: AsyncIterable<Buffer>): AsyncGenerator<LoggedRequest[]> {
    yield* this.readFullGroups(chunks);
    this.readLine(this.unfinishedLine);
    if (this.counts.lines > 0) this.requireKnownFormat();
    yield this.requests.splice(0);
  }

  /** Reads the next part of a file that is still being written. */
  async *readMore(chunks: AsyncIterable<Buffer>): AsyncGenerator<LoggedRequest[]> {
    yield* this.readFullGroups(chunks);
    if (this.requests.length > 0) yield this.requests.splice(0);
  }

  private async *readFullGroups(chunks: AsyncIterable<Buffer>): AsyncGenerator<LoggedRequest[]> {
    for await (const chunk of chunks) {
      this.decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8');
      const text = this.decoder.decode(chunk, { stream: true });
      for (const line of this.splitLines(text)) this.readLine(line);
      this.characters += text.length;
      if (this.counts.lines >= PATIENCE.lines || this.characters >= PATIENCE.characters) this.requireKnownFormat();
      if (this.requests.length >= GROUP_SIZE) yield this.requests.splice(0);
    }
  }

  /** Unlike `readline`, it keeps no more of a line than the limit. */
  private splitLines(chunk: string): string[] {
    if (chunk === '') return [];
    const text = this.endedInReturn ? chunk.replace(/^\n/, '') : chunk;
    this.endedInReturn = text.endsWith('\r');
    const lines = text.split(text.includes('\r') ? /\r\n?|\n/ : '\n');
    lines[0] = this.unfinishedLine + lines[0];
    this.unfinishedLine = lines.pop()?.slice(0, MAX_LINE_LENGTH + 1) ?? '';
    return lines;
  }

  private readLine(text: string): void {
    this.lineNumber += 1;
    const line = text.trim();
    if (line === '') return;
    const request = text.length > MAX_LINE_LENGTH ? null : this.parse(line);
    if (line.startsWith('#')) return;
    this.counts.lines += 1;
    if (request) return void this.requests.push(request);
    this.counts.unreadable += 1;
    if (this.counts.unreadable <= LISTED_LINES) this.counts.unreadableLines.push(this.lineNumber);
  }

  private requireKnownFormat(): void {
    if (this.counts.unreadable < this.counts.lines) return;
    throw new ApiError('unknown_log_format', {
      detail:
        `This is not an access log in a known format. These are read, plain or gzipped: ${FORMAT_NAMES}. ` +
        'Each line needs the address, the time, the path with its query, and the user agent.',
      errors: [{ field: 'body', code: 'invalid' }],
    });
  }
}
