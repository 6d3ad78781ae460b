/** A fake click that a block rests on. Times are milliseconds since 1970. */
export interface Offence {
  sessionId: string;
  visitorId: string;
  ip: string;
  reason: string | null;
  at: number;
  /** When a log told us of it. Its block begins only then. */
  readAt?: number;
  until: number;
  /** Other people use the address too. */
  shared: boolean;
  /** An attacker who keeps changing addresses has used this one once. */
  usedOnce?: boolean;
}

const KEPT_FOR_ADDRESS = 4;
const KEPT_ADDRESSES = 4;

/**
 * The blocks that these offences call for, each with the offence that ends last. Two offending addresses become
 * `range` where one is given, unless they are shared.
 */
export function blocksFor(offences: Offence[], range: string | null): Map<string, Offence> {
  const merge = range !== null && new Set(offences.filter(({ shared }) => !shared).map(({ ip }) => ip)).size > 1;
  const blocks = new Map<string, Offence>();
  for (const offence of offences) {
    const value = merge ? range : offence.ip;
    if (offence.until >= (blocks.get(value)?.until ?? 0)) blocks.set(value, offence);
  }
  return blocks;
}

/** Bounds the record: the latest few addresses, each with its first offence and its latest few. */
export function trimOffences(offences: Offence[]): Offence[] {
  const addresses = [...new Set(offences.map(({ ip }) => ip).reverse())].slice(0, KEPT_ADDRESSES);
  const kept = addresses.flatMap((address) => {
    const [first, ...later] = offences.filter(({ ip }) => ip === address);
    return [first, ...later.slice(1 - KEPT_FOR_ADDRESS)];
  });
  return offences.filter((offence) => kept.includes(offence));
}
