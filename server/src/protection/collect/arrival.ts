import type { IncomingHttpHeaders } from 'node:http';
import type { Hit } from '@clickweir/contract';

/** A hit as a source hands it to the pipeline. */
export interface Arrival {
  hit: Hit;
  /** Canonical, and without a port. */
  ip: string;
  headers: IncomingHttpHeaders;
  /** The hit is judged as of this time. */
  at: Date;
  /** For whom the sender says that it forwards, nearest first. */
  claimedClients?: string[];
  /** The request had proxy headers that our own proxies did not add. */
  proxied?: boolean;
}
