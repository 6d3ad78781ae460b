/** The W3C extended format, whose `#Fields` lines name the columns. IIS separates them by spaces, CloudFront by tabs. */
import { unescape } from 'node:querystring';
import { textOf, type LineParser } from './request';
import { readIsoTime } from './time';

type Columns = Map<string, number>;

function columnsOf(header: string): Columns {
  const names = header.trim().toLowerCase().split(/\s+/);
  return new Map(names.map((name, place) => [name, place]));
}

// Lines that are shipped as they are written come without their header.
const IIS_DEFAULT = columnsOf(`date time s-ip cs-method cs-uri-stem cs-uri-query s-port cs-username c-ip cs(User-Agent)
  cs(Referer) sc-status sc-substatus sc-win32-status time-taken`);
const CLOUDFRONT_DEFAULT = columnsOf(`date time x-edge-location sc-bytes c-ip cs-method cs(Host) cs-uri-stem sc-status
  cs(Referer) cs(User-Agent) cs-uri-query cs(Cookie) x-edge-result-type x-edge-request-id x-host-header cs-protocol
  cs-bytes time-taken x-forwarded-for`);

const NEEDED = ['date', 'time', 'c-ip', 'cs-uri-stem', 'cs-uri-query', 'sc-status', 'cs(user-agent)'];

/** CloudFront encodes the percent sign of what was encoded already. */
const decodePercent = (text: string): string => text.replace(/%25(?=[\da-f]{2})/gi, '%');

/** IIS writes a space as a plus, but its add-ons put such a value in quotes. */
function splitAtSpaces(line: string, expected: number): string[] {
  const values = line.split(' ');
  if (!line.includes('"')) return values;
  const whole = values.length === expected ? values : (line.match(/"[^"]*"|\S+/g) ?? []);
  return whole.map((value) => value.replace(/^"(.*)"$/, '$1'));
}

export function w3cParser(): LineParser {
  let declared: Columns | null | undefined;
  return (line) => {
    if (line.startsWith('#Fields:')) {
      const named = columnsOf(line.slice('#Fields:'.length));
      declared = NEEDED.every((name) => named.has(name)) ? named : null;
    }
    if (line.startsWith('#') || declared === null) return null;
    const hasTabs = line.includes('\t');
    const columns = declared ?? (hasTabs ? CLOUDFRONT_DEFAULT : IIS_DEFAULT);
    const values = hasTabs ? line.split('\t') : splitAtSpaces(line, columns.size);
    const isCloudFront = hasTabs || columns.has('x-edge-location');
    const read = (name: string): string => textOf(values[columns.get(name) ?? values.length]);
    // CloudFront has added columns at the end over the years.
    const fits = isCloudFront ? values.length >= columns.size : values.length === columns.size;
    if (!fits || !/^\d{3}$/.test(read('sc-status'))) return null;

    const [query, referrer, userAgent] = [read('cs-uri-query'), read('cs(referer)'), read('cs(user-agent)')];
    const target = read('cs-uri-stem') + (query && `?${query}`);
    return {
      at: readIsoTime(`${read('date')} ${read('time')}`),
      peer: read('c-ip'),
      forwardedFor: (read('x-forwarded-for') || read('cs(x-forwarded-for)')).replace(/\+|%20|\\x20/g, ''),
      // CloudFront's `cs(Host)` is the distribution's own name.
      host: isCloudFront ? read('x-host-header') : read('cs-host') || read('cs(host)'),
      method: read('cs-method') || 'GET',
      target: isCloudFront ? decodePercent(target) : target,
      status: Number(read('sc-status')),
      referrer: isCloudFront ? decodePercent(referrer) : referrer,
      userAgent: isCloudFront ? unescape(decodePercent(userAgent)) : userAgent.replaceAll('+', ' '),
    };
  };
}
