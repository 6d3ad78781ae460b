import { sumBy } from 'lodash-es';

/** A bounded queue with a line for each site, so that a flood on one takes neither the room nor the turn of another. */
export class FairQueue<Item> {
  private readonly lines = new Map<string, Item[]>();
  /** `take` passes over these sites. */
  readonly paused = new Set<string>();
  size = 0;

  constructor(
    private readonly siteOf: (item: Item) => string,
    private readonly capacity: number,
    private readonly capacityPerSite: number,
  ) {}

  /** The number of items whose site is not paused. */
  get ready(): number {
    return this.size - sumBy([...this.paused], (site) => this.lines.get(site)?.length ?? 0);
  }

  /** False when there is no room. */
  add(item: Item): boolean {
    if (this.size >= this.capacity || this.lineOf(item).length >= this.capacityPerSite) return false;
    this.lineOf(item).push(item);
    this.size += 1;
    return true;
  }

  /** Up to `count` items, one from each site in turn. */
  take(count: number): Item[] {
    const taken: Item[] = [];
    // A Map also visits what is added while it is walked, so a line that goes to the back comes up again.
    for (const [site, line] of this.lines) {
      if (taken.length >= count) break;
      if (this.paused.has(site)) continue;
      taken.push(...line.splice(0, this.lines.size === 1 ? count - taken.length : 1));
      this.lines.delete(site);
      if (line.length > 0) this.lines.set(site, line);
    }
    this.size -= taken.length;
    return taken;
  }

  takeLine(site: string): Item[] {
    const line = this.lines.get(site) ?? [];
    this.lines.delete(site);
    this.size -= line.length;
    return line;
  }

  /** Returns items that were taken to the heads of their lines. */
  putBack(items: Item[]): void {
    for (const item of [...items].reverse()) this.lineOf(item).unshift(item);
    this.size += items.length;
  }

  private lineOf(item: Item): Item[] {
    const site = this.siteOf(item);
    const line = this.lines.get(site) ?? [];
    this.lines.set(site, line);
    return line;
  }
}
