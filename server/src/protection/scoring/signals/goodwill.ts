import { reason, type Evidence, type Signal } from '../evidence';

export function isCustomer({ histories: { device }, own, conversionDoubts }: Evidence): boolean {
  return device?.purchase !== undefined && device.purchase.click !== own.click && conversionDoubts.length === 0;
}

export function isForgiven({ histories: { address, device } }: Evidence): boolean {
  return Boolean(address.forgivenAt ?? device?.forgivenAt);
}

export const customer: Signal = (evidence) => (isCustomer(evidence) ? reason('customer', -40) : null);

/** Enough that the network and one bounce do not bring a lifted block back. */
export const forgiven: Signal = (evidence) => (isForgiven(evidence) ? reason('forgiven', -25) : null);
