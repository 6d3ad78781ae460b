import type { Reason } from '@clickweir/contract';
import { reason, type Evidence, type Signal } from '../evidence';
import { hasForeignClock } from '../foreign-clock';

/** Only the most telling flag counts: a VPN is nearly always hosted too. Relays and satellite links cost nothing. */
export const hiddenNetwork = ({ network: { flags } }: Pick<Evidence, 'network'>): Reason | null => {
  if (flags.tor) return reason('tor', 55);
  if (flags.vpn) return reason('vpn', 25);
  if (flags.hosting) return reason('hosting', 45);
  return flags.proxy ? reason('proxy', 25) : null;
};

export const foreignClock: Signal = ({ timeZone = '', network }) =>
  hasForeignClock(timeZone, network) ? reason('foreign_clock', 15, { timeZone, country: network.country ?? '' }) : null;
