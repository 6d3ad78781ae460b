import { networkHolds, type BlockSource } from '@clickweir/contract';
import { lineOf } from '../../scoring/address';
import { blocksFor, trimOffences, type Offence } from './offences';
import { SHARED_BLOCK } from './sharing';

/** A stretch of time for which an offender is blocked, or would be but for the holdout. Times are in milliseconds. */
export interface Spell {
  startedAt: number;
  heldOut: boolean;
  /** Its clicks before the one that began the spell, and the days that they took. */
  repeats: number;
  repeatDays: number;
  /** A held-out offender's clicks that its blocks would have prevented. */
  returns: number;
  offences: Offence[];
}

/** What is to happen to the auto block of one value. */
export type BlockChange =
  | { action: 'add' | 'extend'; offence: Offence }
  /** `withdraw` takes it out of the count of blocks too. */
  | { action: 'merge' | 'withdraw' };

/** One address, or one range in which blocks merge, with its blocks and its offences. Changes stay in memory. */
export class Territory {
  /** The live ranges that overlap it, and the live blocks of the batch's own addresses. */
  readonly blocks = new Map<string, BlockSource>();
  /** Those of them that are on Google's list. */
  readonly listed: string[] = [];
  /** The allowlist entries that overlap it. */
  readonly allowed: string[] = [];
  spell: Spell | null = null;
  spellChanged = false;
  readonly changes = new Map<string, BlockChange>();

  constructor(
    readonly domainId: string,
    readonly value: string,
  ) {}

  allows(ip: string): boolean {
    return this.allowed.some((entry) => covers(entry, ip));
  }

  isBlocked(ip: string, source?: BlockSource): boolean {
    for (const [value, from] of this.blocks) if ((source ?? from) === from && covers(value, ip)) return true;
    return false;
  }

  isListed(ip: string): boolean {
    return this.listed.some((value) => covers(value, ip));
  }

  /** Whether only the holdout keeps this address from being blocked. */
  wouldBlock(ip: string): boolean {
    return Boolean(this.spell?.heldOut) && [...this.wanted().keys()].some((value) => covers(value, ip));
  }

  countReturn(): void {
    if (this.spell) this.spell.returns += 1;
    this.spellChanged = true;
  }

  convict(offence: Offence, opening: Pick<Spell, 'heldOut' | 'repeats' | 'repeatDays'>): void {
    if (this.spell?.heldOut !== opening.heldOut) {
      this.spell = { ...opening, startedAt: offence.at, returns: 0, offences: [] };
    }
    this.revise([...this.spell.offences, offence], offence.ip, 'merge');
  }

  /** Gives a click the full block after all, when the rest of its visit has removed the doubt behind a short one. */
  reconsider(sessionId: string, judge: () => Offence): void {
    const short = this.spell?.offences.find((offence) => offence.shared && offence.sessionId === sessionId);
    const offence = short && judge();
    if (offence && !offence.shared) this.replace(short, offence);
  }

  withdraw(sessionId: string, ip: string): void {
    const offences = this.spell?.offences ?? [];
    const standing = offences.filter((offence) => offence.sessionId !== sessionId);
    if (standing.length < offences.length) this.revise(standing, ip, 'withdraw');
  }

  /** Cuts short the blocks of an IPv4 address, or of a /64, that has turned out to be shared. */
  shorten(ip: string, now: number): void {
    for (const long of this.longOffences(ip)) {
      this.replace(long, { ...long, shared: true, until: Math.min(long.until, now + SHARED_BLOCK) });
    }
  }

  private replace(old: Offence, offence: Offence): void {
    this.revise(this.spell?.offences.map((each) => (each === old ? offence : each)) ?? [], old.ip, 'merge');
  }

  private longOffences(ip: string): Offence[] {
    return this.spell?.offences.filter((offence) => !offence.shared && lineOf(offence.ip) === lineOf(ip)) ?? [];
  }

  private wanted(): Map<string, Offence> {
    const mayMerge = this.value.includes('/') && this.allowed.length === 0;
    const offences = this.spell?.offences.filter(({ ip }) => !this.allows(ip)) ?? [];
    return blocksFor(offences, mayMerge ? this.value : null);
  }

  /** Brings the blocks in line with the offences, after those of `ip` changed. */
  private revise(offences: Offence[], ip: string, leaving: 'merge' | 'withdraw'): void {
    const { spell } = this;
    if (!spell) return;
    const before = this.wanted();
    spell.offences = offences;
    const after = this.wanted();
    spell.offences = trimOffences(offences);
    this.spellChanged = true;
    if (spell.heldOut) return;

    for (const value of before.keys()) if (!after.has(value)) this.lift(value, leaving);
    for (const [value, offence] of after) if (covers(value, ip) || !before.has(value)) this.impose(value, offence);
  }

  private impose(value: string, offence: Offence): void {
    if (this.blocks.get(value) === 'manual') return;
    const pending = this.changes.get(value)?.action;
    const isNew = pending ? pending === 'add' : !this.blocks.has(value);
    this.changes.set(value, { action: isNew ? 'add' : 'extend', offence });
    this.blocks.set(value, 'auto');
  }

  private lift(value: string, action: 'merge' | 'withdraw'): void {
    if (this.blocks.get(value) === 'manual') return;
    this.blocks.delete(value);
    if (this.changes.get(value)?.action === 'add') this.changes.delete(value);
    else this.changes.set(value, { action });
  }
}

function covers(value: string, ip: string): boolean {
  return value === ip || (value.includes('/') && networkHolds(value, ip));
}
