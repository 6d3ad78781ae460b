import { parseBlockValue } from '@clickweir/contract';
import type { Operation } from '../mutate-outcomes';

export function createOperation(value: string): Operation {
  const ipAddress = value.includes('/') ? value : `${value}/${value.includes(':') ? 128 : 32}`;
  return { create: { ipBlock: { ipAddress } } };
}

/** An entry in the notation of blocks. One that no block could hold, such as a /48, stays as Google wrote it. */
export function valueOfEntry(ipAddress: string): string {
  const parsed = parseBlockValue('ip', ipAddress);
  return 'value' in parsed ? parsed.value : ipAddress;
}
