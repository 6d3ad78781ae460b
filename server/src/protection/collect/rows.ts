import { DomainMap } from '../../accounts/domains/domain-map';
import type { Change } from '../../core/db/store';

interface Keyed {
  domainId: string;
  id: string;
}

/** The rows of one table that a batch works on. They are changed in place, and a changed field gets a new value. */
export class Rows<Row extends Keyed> {
  private readonly entries = new DomainMap<string, Change<Row>>();

  constructor(stored: Row[]) {
    for (const row of stored) this.entries.set(row.domainId, row.id, { before: { ...row }, after: row });
  }

  get(domainId: string, id: string | null | undefined): Row | undefined {
    return id ? this.entries.get(domainId, id)?.after : undefined;
  }

  add(row: Row): Row {
    return this.entries.set(row.domainId, row.id, { before: null, after: row }).after;
  }

  values(): Row[] {
    return this.entries.values().map(({ after }) => after);
  }

  changes(isWanted: (row: Row) => boolean = () => true): Change<Row>[] {
    return this.entries
      .values()
      .filter(
        ({ before, after }) =>
          isWanted(after) &&
          (!before || (Object.keys(after) as (keyof Row)[]).some((key) => before[key] !== after[key])),
      );
  }
}
