import ipaddr from 'ipaddr.js';

export type ServerAddressFault = 'invalid' | 'credentials' | 'needsHttps';

// A carrier's shared range is not among them: traffic to it can cross the carrier's network.
const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];
const HOST = /^(\[[\da-f:.]+\]|[\w-]+(\.[\w-]+)*)$/;

function isLocalHost(hostname: string): boolean {
  const bare = hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(bare)) return LOCAL_RANGES.includes(ipaddr.process(bare).range());
  return /^[\w-]+$|\.(local|localhost)$/.test(hostname);
}

/** Drops what pasting and a phone's keyboard add: quotes, invisible marks, a full stop, and spaces after punctuation. */
function tidied(typed: string): string {
  return typed
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .split(/([.:/])/)
    .map((part) => part.trim())
    .join('')
    .replace(/^["'<“(]+/, '')
    .replace(/["'>”).,;]{1,3}$/, '');
}

function urlOf(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/**
 * The origins at which to look for the server that someone typed or pasted, the safest first. Plain HTTP is among them
 * only on a local network.
 */
export function parseServerAddress(typed: string): { origins: string[] } | { fault: ServerAddressFault } {
  const [, scheme, authority = ''] = /^(?:(https?):\/*|\/\/)?([^/?#]*)/.exec(tidied(typed).toLowerCase()) ?? [];
  // In `localhost@evil.example`, the host is not what it seems.
  if (authority.includes('@')) return { fault: 'credentials' };
  if (/[\s\\%]|:$/.test(authority)) return { fault: 'invalid' };

  const host = ipaddr.IPv6.isValid(authority) ? `[${authority}]` : authority.replace(/\.(?=:|$)/, '');
  const [secure, plain] = [urlOf(`https://${host}`), urlOf(`http://${host}`)];
  if (!secure || !plain || !HOST.test(secure.hostname)) return { fault: 'invalid' };

  const isLocal = isLocalHost(secure.hostname);
  if (scheme === 'http') return isLocal ? { origins: [plain.origin] } : { fault: 'needsHttps' };
  return { origins: isLocal && !scheme ? [secure.origin, plain.origin] : [secure.origin] };
}
