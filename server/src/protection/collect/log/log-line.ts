/** One request to a domain's own hosts, as its web server recorded it. */
export interface LogLine {
  /** Milliseconds since 1970. */
  at: number;
  /** The visitor's address, without a port. It need not be canonical. */
  ip: string;
  /** The address is a proxy's or was anonymised, so it tells no visitors apart and is never blocked. */
  addressHidden?: boolean;
  method: string;
  /** The path with its query, still percent-encoded. */
  target: string;
  status: number;
  /** These two are empty when the request had none. */
  referrer: string;
  userAgent: string;
}
