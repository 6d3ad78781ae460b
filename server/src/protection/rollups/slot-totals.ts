import { percentage, type BreakdownRow } from '@clickweir/contract';

/** Where each count stands among its slot's. */
const POSITION = { visits: 0, adClicks: 1, fakeClicks: 2 };
export type SummedCount = keyof typeof POSITION;
export const COUNTS_PER_SLOT = 3;

/** One list's totals over a span, by slot. */
export class SlotTotals {
  constructor(private readonly counts: Int32Array) {}

  /** A count can be below zero between a change of zone and its rebuild. */
  private count(slot: number, position: number): number {
    return Math.max(0, this.counts[slot * COUNTS_PER_SLOT + position] ?? 0);
  }

  readonly visits = (slot: number): number => this.count(slot, POSITION.visits);
  readonly adClicks = (slot: number): number => this.count(slot, POSITION.adClicks);
  readonly fakeClicks = (slot: number): number => this.count(slot, POSITION.fakeClicks);
  readonly fraudRate = (slot: number): number => this.fakeClicks(slot) / (this.adClicks(slot) || 1);

  slotsHaving(wanted: SummedCount): number[] {
    const [position, slotCount] = [POSITION[wanted], this.counts.length / COUNTS_PER_SLOT];
    // An array that grows to 50,000 is copied again and again.
    const slots = new Array<number>(slotCount);
    let found = 0;
    for (let slot = 0; slot < slotCount; slot += 1) if (this.count(slot, position) > 0) slots[found++] = slot;
    slots.length = found;
    return slots;
  }

  rowOf({ slot, value }: { slot: number; value: string }): BreakdownRow {
    const [adClicks, fakeClicks] = [this.adClicks(slot), this.fakeClicks(slot)];
    return { value, visits: this.visits(slot), adClicks, fakeClicks, fraudRate: percentage(fakeClicks, adClicks) };
  }
}
