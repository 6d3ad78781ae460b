/** A bounded queue with a line for each site, so that a flood on one takes neither the room nor the turn of another. */
export class FairQueue<Item> {
  private readonly lines = new Map<string, Item[]>();
  size = 0;

  constructor(
    private readonly capacity: number,
    private readonly capacityPerSite: number,
  ) {}

  /** False when there is no room. */
  add(site: string, item: Item): boolean {
    const line = this.lines.get(site) ?? [];
    if (this.size >= this.capacity || line.length >= this.capacityPerSite) return false;
    if (line.push(item) === 1) this.lines.set(site, line);
    this.size += 1;
    return true;
  }

  /** Up to `count` items, one from each site in turn. */
  take(count: number): Item[] {
    const taken: Item[] = [];
    // A Map also visits what is added while it is walked, so a line that goes to the back comes up again.
    for (const [site, line] of this.lines) {
      if (taken.length >= count) break;
      taken.push(...line.splice(0, this.lines.size === 1 ? count - taken.length : 1));
      this.lines.delete(site);
      if (line.length > 0) this.lines.set(site, line);
    }
    this.size -= taken.length;
    return taken;
  }
}
