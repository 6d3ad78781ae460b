/** A statement has few domains and many rows, and an id is costly to read, so each row gives its domain by number. */
export class DomainNumbers {
  private readonly numbers = new Map<string, number>();

  numberOf(domainId: string): number {
    return this.numbers.get(domainId) ?? this.numbers.set(domainId, this.numbers.size + 1).size;
  }

  /** To be bound as `$domainIds`. */
  get ids(): string[] {
    return [...this.numbers.keys()];
  }
}

/** SQL for the id that has this number. */
export const numberedDomain = (number: string): string => `($domainIds::uuid[])[${number}]`;
