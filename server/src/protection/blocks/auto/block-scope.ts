import { covers, type BlockSource } from '@clickweir/contract';
import { isMatch, partition, sortBy } from 'lodash-es';
import { CLOCK_SLACK } from '../../../core/clock';
import { lineOf } from '../../scoring/address';
import type { BlockRow } from '../model';
import type { BlockPeriodRow } from './block-periods';
import { blocksFor, trimOffences, type Offence } from './offences';
import { SHARED_BLOCK } from './sharing';

/** A block in force. Times are milliseconds since 1970. */
interface LiveBlock {
  source: BlockSource;
  since: number;
  until: number;
  /** It is on Google's list. */
  listed: boolean;
  /** An imported block without a slot. Its first offence counts as a new auto block, which gets it a slot. */
  awaitsOffence: boolean;
}

interface Stored {
  /** The ranges that overlap the scope, and the blocks of the batch's own addresses in it. */
  blocks: BlockRow[];
  /** The values of the allowlist entries that overlap it. */
  allowed: string[];
  period?: BlockPeriodRow;
}

function liveBlockOf(block: BlockRow): LiveBlock {
  const { source, createdAt, expiresAt, syncState } = block;
  const awaitsOffence = Boolean(block.importId) && block.syncReason === 'no_slots' && !block.lastOffenceAt;
  return {
    source: awaitsOffence ? 'auto' : source,
    awaitsOffence,
    since: createdAt.getTime(),
    until: expiresAt?.getTime() ?? Infinity,
    listed: syncState === 'synced',
  };
}

/** What is to happen to the auto block of one value. */
export type BlockChange =
  | { action: 'add' | 'extend'; offence: Offence }
  /** `withdraw` takes it out of the count of blocks too. */
  | { action: 'merge' | 'withdraw' };

/** One address, or one range in which blocks merge, with its blocks and its offences. Changes stay in memory. */
export class BlockScope {
  private readonly blocks: Map<string, LiveBlock>;
  private readonly allowed: string[];
  period: BlockPeriodRow | null;
  readonly changedPeriods = new Set<BlockPeriodRow>();
  readonly changes = new Map<string, BlockChange>();

  constructor(
    readonly domainId: string,
    readonly value: string,
    { blocks, allowed, period }: Stored = { blocks: [], allowed: [] },
  ) {
    this.blocks = new Map(blocks.map((block) => [block.value, liveBlockOf(block)]));
    this.allowed = allowed;
    this.period = period ?? null;
  }

  /** Lets go of the blocks and offences that have run out by then. */
  advanceTo(at: Date): void {
    const isLive = ({ until }: { until: number }): boolean => until > at.getTime();
    for (const [value, block] of this.blocks) if (!isLive(block)) this.blocks.delete(value);
    if (this.period && this.period.endsAt <= at) this.period = null;
    if (this.period) this.period.offences = this.period.offences.filter(isLive);
  }

  allows(ip: string): boolean {
    return this.allowed.some((entry) => covers(entry, ip));
  }

  isBlocked(ip: string, source?: BlockSource): boolean {
    return this.covering(ip).some((block) => block.source === (source ?? block.source));
  }

  /** Leaves out blocks that were made after that time, as when an old record is read. */
  blocksAt(ip: string, at: Date): LiveBlock[] {
    return this.covering(ip).filter(({ since }) => since <= at.getTime() + CLOCK_SLACK);
  }

  /** Whether only the holdout keeps this address from being blocked. */
  wouldBlock(ip: string): boolean {
    return Boolean(this.period?.heldOut) && [...this.wanted().keys()].some((value) => covers(value, ip));
  }

  /** A click from before the period, which a log may bring, is no return. */
  countReturn(at: Date): void {
    if (!this.period || at < this.period.startedAt) return;
    this.period.returns += 1;
    this.changedPeriods.add(this.period);
  }

  convict(offence: Offence, heldOut: boolean): void {
    if (this.period?.heldOut !== heldOut) {
      const { domainId, value: scope } = this;
      const startedAt = new Date(offence.readAt ?? offence.at);
      this.period = { domainId, scope, startedAt, endsAt: startedAt, returns: 0, offences: [], heldOut };
    }
    this.revise(sortBy([...this.period.offences, offence], 'at'), offence.ip, 'merge');
  }

  /** Lengthens a short block when the rest of the visit shows that the address is not shared after all. */
  reconsider(sessionId: string, judge: () => Offence): void {
    const short = this.period?.offences.find((offence) => offence.shared && offence.sessionId === sessionId);
    const offence = short && judge();
    if (offence && !offence.shared) this.replace(short, offence);
  }

  /** Takes back one click's offence, or all of an address's. */
  withdraw(which: { ip: string; sessionId?: string }): void {
    const [withdrawn, others] = partition(this.period?.offences, (offence) => isMatch(offence, which));
    if (withdrawn.length > 0) this.revise(others, which.ip, 'withdraw');
  }

  /** Cuts short the blocks of an IPv4 address, or of a /64, that has turned out to be shared. */
  shorten(ip: string, now: number): void {
    for (const long of this.longOffences(ip)) {
      this.replace(long, { ...long, shared: true, until: Math.min(long.until, now + SHARED_BLOCK) });
    }
  }

  private covering(ip: string): LiveBlock[] {
    return [...this.blocks].flatMap(([value, block]) => (covers(value, ip) ? block : []));
  }

  private replace(old: Offence, offence: Offence): void {
    this.revise(this.period?.offences.map((each) => (each === old ? offence : each)) ?? [], old.ip, 'merge');
  }

  private longOffences(ip: string): Offence[] {
    return this.period?.offences.filter((offence) => !offence.shared && lineOf(offence.ip) === lineOf(ip)) ?? [];
  }

  private wanted(): Map<string, Offence> {
    const mayMerge = this.value.includes('/') && this.allowed.length === 0;
    const offences = this.period?.offences.filter(({ ip }) => !this.allows(ip)) ?? [];
    return blocksFor(offences, mayMerge ? this.value : null);
  }

  /** Brings the blocks in line with the offences, after those of `ip` changed. */
  private revise(offences: Offence[], ip: string, leaving: 'merge' | 'withdraw'): void {
    const { period } = this;
    if (!period) return;
    const before = this.wanted();
    period.offences = offences;
    const after = this.wanted();
    period.offences = trimOffences(offences);
    period.endsAt = new Date(Math.max(period.startedAt.getTime(), ...period.offences.map(({ until }) => until)));
    this.changedPeriods.add(period);
    if (period.heldOut) return;

    for (const value of before.keys()) if (!after.has(value)) this.lift(value, leaving);
    for (const [value, offence] of after) if (covers(value, ip) || !before.has(value)) this.impose(value, offence);
  }

  private impose(value: string, offence: Offence): void {
    const known = this.blocks.get(value);
    if (known?.source === 'manual') return;
    const pending = this.changes.get(value)?.action;
    const isNew = pending ? pending === 'add' : !known || known.awaitsOffence;
    this.changes.set(value, { action: isNew ? 'add' : 'extend', offence });
    this.blocks.set(value, {
      source: 'auto',
      since: offence.readAt ?? offence.at,
      listed: false,
      ...known,
      until: offence.until,
      awaitsOffence: false,
    });
  }

  private lift(value: string, action: 'merge' | 'withdraw'): void {
    if (this.blocks.get(value)?.source === 'manual') return;
    this.blocks.delete(value);
    if (this.changes.get(value)?.action === 'add') this.changes.delete(value);
    else this.changes.set(value, { action });
  }
}
