import { MAX_OTHER_HOSTNAMES, type RouteBody } from '@clickweir/contract';
import { difference, union, without } from 'lodash-es';
import { invalidField } from '../../core/http/problem';
import { bareHostname } from './hostname';
import type { DomainRow } from './model';

function cleanHostname(typed: string): string {
  const hostname = bareHostname(typed);
  if (!hostname) throw invalidField('otherHostnames', 'invalid_hostname');
  return hostname;
}

/** A domain's other hostnames once this change is saved. Its own hostname is never among them. */
export function otherHostnamesAfter(saved: DomainRow, change: RouteBody<'updateDomain'>): string[] {
  const { hostname = saved.hostname, previousHostnames: seen = saved.otherHostnames } = change;
  const wanted = change.otherHostnames?.map(cleanHostname) ?? seen;
  const kept = difference(saved.otherHostnames, difference(seen, wanted));
  const hostnames = without(union(kept, difference(wanted, seen)), hostname);
  if (hostnames.length > MAX_OTHER_HOSTNAMES) throw invalidField('otherHostnames', 'too_many_hostnames');
  return hostnames;
}
