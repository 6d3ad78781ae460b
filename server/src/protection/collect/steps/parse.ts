import type { IncomingHttpHeaders } from 'node:http';
import type { Arrival } from '../arrival';
import { readDevice, type Device } from '../device';
import { readLanding, referrerHost, type Landing } from '../landing';
import type { Outcome } from '../outcomes';
import { siteHostOf } from '../site-host';

export interface ParsedHit extends Arrival {
  /** Null for a conversion from a sandboxed frame, which may be on anyone's page. */
  originHost: string | null;
  landing: Landing;
  referrer: string | null;
  device: Device;
}

function isPrefetch(headers: IncomingHttpHeaders): boolean {
  return /pre(fetch|render|view)/.test(String(headers['sec-purpose'] ?? headers.purpose ?? headers['x-purpose']));
}

/** Reads the page's address, its origin and the user agent. Drops a page that nobody chose to see. */
export function parse(arrival: Arrival): ParsedHit | Outcome {
  const { hit, headers } = arrival;
  const url = URL.parse(hit.url);
  if (!url) return 'invalid_input';
  const isSandboxedConversion = headers.origin === 'null' && hit.type === 'conversion';
  const originHost = isSandboxedConversion ? null : siteHostOf(headers.origin ?? '');
  if (originHost === '') return 'wrong_origin';
  if (isPrefetch(headers)) return 'prefetch';
  if (hit.framed && !isSandboxedConversion) return 'framed';

  return {
    originHost,
    landing: readLanding(url),
    referrer: referrerHost(hit.referrer),
    device: readDevice(headers['user-agent'], hit.browser),
    ...arrival,
  };
}
