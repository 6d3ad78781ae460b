import type { IncomingHttpHeaders } from 'node:http';
import type { Hit } from '@clickweir/contract';
import type { Fetched } from '../scoring/observations';

/** What a web server's log adds to a landing. */
export interface Logged extends Fetched {
  /** When we learnt of it, which may be weeks after it happened. */
  readAt: Date;
  /** Set when the landing is known to be stored. */
  sessionId?: string;
  /** The address is a proxy's, or was anonymised. */
  addressHidden?: boolean;
  /** The addresses of the landings that were read together with this one. */
  readWith?: ReadonlySet<string>;
}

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
  /** Set when a log is the source, and not the tracker. */
  logged?: Logged;
}
