import type { Domain } from '@clickweir/contract';

/** Whether the tracker or a server log has reported on the domain. */
export const hasTraffic = ({ verified, lastLogAt }: Domain): boolean => verified || Boolean(lastLogAt);
