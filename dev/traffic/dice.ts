/** Seeded randomness (mulberry32), so that a simulation repeats exactly. */
export class Dice {
  constructor(private state: number) {}

  /** From 0 up to, and not including, 1. */
  next(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  /** Both ends included. */
  between(least: number, most: number): number {
    return least + Math.floor(this.next() * (most - least + 1));
  }

  /** Even on a logarithmic scale, as waits and reading times are. */
  spread(least: number, most: number): number {
    return Math.floor(least * (most / least) ** this.next());
  }

  /** A whole number that is `mean` on average. */
  round(mean: number): number {
    return Math.floor(mean + this.next());
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  /** Earlier items come up far more often. */
  favour<Item>(items: readonly Item[]): Item {
    return items[this.spread(1, items.length + 1) - 1] as Item;
  }

  hex(digits: number): string {
    return Array.from({ length: digits }, () => this.between(0, 15).toString(16)).join('');
  }
}
