import { isNamedProxy } from '@clickweir/contract';
import { uniq } from 'lodash-es';
import { invalidField } from '../../core/http/problem';
import { trustProxies } from '../../core/http/trusted-proxies';

/** Gives a test of whether an address is in one of the ranges among a domain's proxies. */
export const inProxyRanges = (proxies: string[]): ((ip: string) => boolean) =>
  trustProxies(proxies.filter((entry) => !isNamedProxy(entry)));

/** A domain's proxies as they are stored. An entry that is no name, address or range is refused. */
export function cleanProxies(typed: string[]): string[] {
  const proxies = uniq(typed.map((entry) => entry.trim().toLowerCase()));
  try {
    inProxyRanges(proxies);
  } catch {
    throw invalidField('proxies');
  }
  return proxies;
}
