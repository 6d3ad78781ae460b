import type { ReasonCode } from '@clickweir/contract';
import { isDataCentre } from './address';
import type { Assessment } from './assess';
import { countDistinct } from './signals/statistics';

/** On an address's first click, these reasons can only rest on clicks from other addresses. */
export const SIGNS_OF_ROTATION: string[] = [
  'rotating_addresses',
  'repeat_hidden',
  'click_farm',
  'alike_visits',
  'clockwork',
  'suspect_placement',
] satisfies ReasonCode[];

/**
 * Whether an attacker who keeps changing addresses has come by this one for the first time. Tor's exits are few and a
 * rented range stays rented, so those do come again.
 */
export function isUsedOnce({
  evidence: { own, histories, network },
  verdict,
}: Pick<Assessment, 'evidence' | 'verdict'>): boolean {
  const { address, device, range } = histories;
  // Where homes share an address, the neighbours' clicks are no sign that the attacker has been there.
  const cameBefore = address.records.some(({ traits, hidden }) => hidden || traits === own.traits);
  if (cameBefore || network.flags.tor || (isDataCentre(network) && range?.records.length)) return false;
  // One other address may be its office.
  const hasMovedOften = countDistinct(device?.records ?? [], 'address') > 1;
  return hasMovedOften || verdict.reasons.some(({ code }) => SIGNS_OF_ROTATION.includes(code));
}
