import { HOUR } from '../../../core/clock';
import { isDataCentre } from '../../scoring/address';
import type { Assessment } from '../../scoring/assess';
import { countDistinct } from '../../scoring/signals/statistics';

export const USED_ONCE_BLOCK = 12 * HOUR;

/** On an address's first click, these reasons can only rest on clicks from other addresses. */
const FROM_ELSEWHERE = new Set(['rotating_addresses', 'repeat_hidden', 'click_farm', 'alike_visits', 'clockwork']);

/**
 * Whether an attacker who keeps changing addresses has come by this one for the first time. Tor's exits are few and a
 * rented range stays rented, so those do come again.
 */
export function isUsedOnce({ evidence: { histories, network }, verdict }: Assessment): boolean {
  const { address, device, range } = histories;
  if (address.records.length > 0 || network.flags.tor || (isDataCentre(network) && range?.records.length)) return false;
  // One other address may be its office.
  const hasMovedOften = countDistinct(device?.records ?? [], 'address') > 1;
  return hasMovedOften || verdict.reasons.some(({ code }) => FROM_ELSEWHERE.has(code));
}
