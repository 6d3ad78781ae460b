import { parse } from 'tldts';
import type { DomainRow } from './model';

const LABEL = /^(?!-)[a-z0-9-]{1,63}(?<!-)$/;

/** The bare ASCII host of a name or address as someone typed it, or null when it names no site. */
export function bareHostname(typed: string): string | null {
  const text = typed.trim();
  const address = /^https?:\/\//i.test(text) ? text : `https://${text.replace(/^\/\//, '')}`;
  if (!URL.canParse(address)) return null;
  const url = new URL(address);
  // `owner@shop.example` is a mail address typed into the wrong field.
  if (url.username) return null;
  const host = url.hostname.replace(/\.$/, '').replace(/^(www|\*)\./, '');
  const { domain, isIp } = parse(host);
  const isSite = domain !== null && !isIp && host.length <= 253 && host.split('.').every((label) => LABEL.test(label));
  return isSite ? host : null;
}

/** Whether a page on `host` belongs to the domain. Each of its hostnames covers its subdomains. */
export function coversHost(domain: Pick<DomainRow, 'hostname' | 'otherHostnames'>, host: string): boolean {
  const bare = host.endsWith('.') ? host.slice(0, -1) : host;
  const covers = (hostname: string): boolean => bare === hostname || bare.endsWith(`.${hostname}`);
  return covers(domain.hostname) || domain.otherHostnames.some(covers);
}
