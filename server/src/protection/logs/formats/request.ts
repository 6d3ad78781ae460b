/** One request, as any of the formats records it. A text that the line lacks is empty. */
export interface LoggedRequest {
  /** Milliseconds since 1970, or NaN. */
  at: number;
  /** Whoever connected to the server, as it was logged: perhaps with a port, masked or hashed. */
  peer: string;
  /** The `X-Forwarded-For` header, which anyone can make up. */
  forwardedFor: string;
  /** It may have a port. */
  host: string;
  method: string;
  /** A path or a whole URL. It is empty for a connection that sent no request. */
  target: string;
  status: number;
  referrer: string;
  userAgent: string;
}

/** Gives null for a line that is not in its format. It may remember the file's earlier lines. */
export type LineParser = (line: string) => LoggedRequest | null;

/** Logs write a dash for what a request did not have. */
export const textOf = (value: unknown): string => (typeof value === 'string' && value !== '-' ? value : '');

/** The pattern of a field in quotes, within which a backslash escapes. */
export const QUOTED = String.raw`"([^"\\]*(?:\\.[^"\\]*)*)"`;

/** Undoes the escapes of nginx, Apache and AWS: `\"`, `\\`, and bytes as `\xC3\xA9`. */
export function unquote(field = ''): string {
  if (!field.includes('\\')) return textOf(field);
  return field.replace(/(?:\\x[\da-f]{2})+|\\(["\\])/gi, (bytes, character?: string) => {
    return character ?? Buffer.from(bytes.replace(/\\x/gi, ''), 'hex').toString();
  });
}

/** Splits `GET /path HTTP/1.1`. */
export function readRequestLine(text: string): [method: string, target: string] {
  const start = text.indexOf(' ');
  if (start < 0) return ['', ''];
  const end = text.lastIndexOf(' HTTP/');
  return [text.slice(0, start), text.slice(start + 1, end > start ? end : undefined)];
}
