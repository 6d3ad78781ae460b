import { parseBlockValue, type BlockValue } from '@clickweir/contract';
import ipaddr from 'ipaddr.js';
import { ValueIndex } from '../../../protection/blocks/value-index';
import type { Operation } from '../mutate-outcomes';
import type { ListedEntry } from './entries';

export function createOperation(value: string): Operation {
  const ipAddress = value.includes('/') ? value : `${value}/${value.includes(':') ? 128 : 32}`;
  return { create: { ipBlock: { ipAddress } } };
}

/** An entry in the notation of blocks. One that no block could hold, such as a /48, stays as Google wrote it. */
export function valueOfEntry(ipAddress: string): string {
  const parsed = parseBlockValue('ip', ipAddress);
  return 'value' in parsed ? parsed.value : ipAddress;
}

/** None for an entry in a notation that we cannot read. */
export function rangesOf(value: string): BlockValue[] {
  return ipaddr.isValid(value) || ipaddr.isValidCIDR(value) ? [{ kind: 'range', value }] : [];
}

export function entriesOverlapping<Entry extends ListedEntry>(entries: Entry[], values: BlockValue[]): Entry[] {
  const index = new ValueIndex(values);
  return entries.filter((entry) => rangesOf(entry.value).some((range) => index.overlapping(range)));
}

export function valuesHeldBy<Value extends BlockValue>(entries: ListedEntry[], values: Value[]): Value[] {
  if (values.length === 0) return [];
  const index = new ValueIndex(entries.flatMap(({ value }) => rangesOf(value)));
  return values.filter((value) => index.holding(value));
}
