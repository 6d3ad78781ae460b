/** Values by domain and key. Nested maps are faster than joining the two into one string at every use. */
export class DomainMap<Key, Value> {
  private readonly domains = new Map<string, Map<Key, Value>>();

  /** Of rows with the same key, the last one stays. */
  static of<Key, Row extends { domainId: string }>(rows: Row[], keyOf: (row: Row) => Key): DomainMap<Key, Row> {
    const map = new DomainMap<Key, Row>();
    for (const row of rows) map.set(row.domainId, keyOf(row), row);
    return map;
  }

  get(domainId: string, key: Key): Value | undefined {
    return this.domains.get(domainId)?.get(key);
  }

  set(domainId: string, key: Key, value: Value): Value {
    const values = this.domains.get(domainId);
    if (values) values.set(key, value);
    else this.domains.set(domainId, new Map<Key, Value>().set(key, value));
    return value;
  }

  delete(domainId: string, key: Key): void {
    this.domains.get(domainId)?.delete(key);
  }

  values(): Value[] {
    const all: Value[] = [];
    for (const values of this.domains.values()) for (const value of values.values()) all.push(value);
    return all;
  }
}
