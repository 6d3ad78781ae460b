/** Caddy and Cloudflare Logpush write one JSON object a line. */
import { attempt, isPlainObject } from 'lodash-es';
import { textOf, type LineParser, type LoggedRequest } from './request';
import { readJsonTime } from './time';

type Fields = Record<string, unknown>;

const fieldsOf = (value: unknown): Fields => (isPlainObject(value) ? (value as Fields) : {});
const headerOf = (values: unknown): string => (Array.isArray(values) ? values.map(textOf).join(', ') : '');

function fromCaddy(entry: Fields): LoggedRequest | null {
  const request = fieldsOf(entry.request);
  if (typeof request.uri !== 'string' || !request.headers) return null;
  const headers = fieldsOf(request.headers);
  return {
    at: readJsonTime(entry.ts),
    // `client_ip` differs from the peer only behind the proxies that Caddy itself was told to trust.
    peer: textOf(request.client_ip ?? request.remote_ip ?? request.remote_addr),
    forwardedFor: headerOf(headers['X-Forwarded-For']),
    host: textOf(request.host),
    method: textOf(request.method),
    target: request.uri,
    status: typeof entry.status === 'number' ? entry.status : 0,
    referrer: headerOf(headers.Referer),
    userAgent: headerOf(headers['User-Agent']),
  };
}

function fromLogpush(entry: Fields): LoggedRequest | null {
  const { ClientIP, ClientRequestURI, ClientRequestUserAgent, EdgeResponseStatus } = entry;
  if ([ClientIP, ClientRequestURI, ClientRequestUserAgent].some((field) => typeof field !== 'string')) return null;
  return {
    at: readJsonTime(entry.EdgeStartTimestamp ?? entry.EdgeEndTimestamp),
    peer: textOf(ClientIP),
    forwardedFor: '',
    host: textOf(entry.ClientRequestHost),
    method: textOf(entry.ClientRequestMethod) || 'GET',
    target: textOf(ClientRequestURI),
    status: typeof EdgeResponseStatus === 'number' ? EdgeResponseStatus : 200,
    referrer: textOf(entry.ClientRequestReferer),
    userAgent: textOf(ClientRequestUserAgent),
  };
}

export const parseJsonLine: LineParser = (line) => {
  if (!line.startsWith('{')) return null;
  const entry = fieldsOf(attempt(JSON.parse, line));
  return fromCaddy(entry) ?? fromLogpush(entry);
};
