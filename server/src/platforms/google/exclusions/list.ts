import { isEqual } from 'lodash-es';
import { SECOND, shift } from '../../../core/clock';
import type { Dependencies } from '../../../core/dependencies';
import type { AccountAccess } from '../access';
import { readCustomer } from '../accounts';
import { asGoogleFailure, GoogleFailure } from '../failure';
import { isRemoved, type Operation, type Outcome } from '../mutate-outcomes';
import type { Demand } from './demand';
import { isVoid, saveEntries, saveForeignList, type EntryRow, type ListedEntry } from './entries';

/** A create whose answer never came may still land for this long. */
export const IN_DOUBT_FOR = 45 * SECOND;
const TRIAL_SIZE = 5;

/** The values whose operation failed. */
export type Failures = Map<string, GoogleFailure>;

/** Every entry that the account's list has now. */
export async function fetchEntries(
  access: AccountAccess,
  { kind, lastSeen, records }: Pick<Demand, 'kind' | 'lastSeen' | 'records'>,
): Promise<ListedEntry[]> {
  const search = async (): Promise<ListedEntry[]> =>
    (await access.search(kind.query)).flatMap(({ customerNegativeCriterion: criterion }) => {
      const value = kind.readValue(criterion);
      return value ? { resourceName: criterion.resourceName, value } : [];
    });
  const found = await search();
  const expectsSome = lastSeen.foreignEntries > 0 || records.some(({ listed, sentAt }) => listed || sentAt);
  if (found.length > 0 || !expectsSome) return found;
  // An empty list looks just like a senseless answer, so Google first has to give a row that it must have.
  await readCustomer(access);
  return search();
}

/** An account's exclusion list as Google has it, kept in step with our record of which entries are ours. */
export class ExclusionList {
  private readonly records: Map<string, EntryRow>;
  /** Values by resource name. */
  private listed = new Map<string, string>();

  constructor(
    private readonly deps: Dependencies,
    private readonly access: AccountAccess,
    private readonly demand: Demand,
    private readonly isRetry: boolean,
  ) {
    this.records = new Map(demand.records.map((record) => [record.value, record]));
  }

  get size(): number {
    return this.listed.size;
  }

  /** The resource name for each listed value, whoever made the entry. */
  names(): Map<string, string> {
    return new Map([...this.listed].map(([name, value]) => [value, name]));
  }

  ours(): string[] {
    return [...this.records.values()].filter(({ listed }) => listed).map(({ value }) => value);
  }

  /** Whether an entry of ours for the value is on the list, or may yet appear there. */
  mayHold(value: string): boolean {
    return this.records.has(value);
  }

  isInDoubt(value: string): boolean {
    return Boolean(this.records.get(value)?.sentAt);
  }

  foreign(): ListedEntry[] {
    const ours = new Set([...this.records.values()].map(({ resourceName }) => resourceName));
    return [...this.listed]
      .filter(([name]) => !ours.has(name))
      .map(([resourceName, value]) => ({ resourceName, value }));
  }

  async read(isWanted: (value: string) => boolean): Promise<void> {
    const { clock } = this.deps;
    const fetched = await fetchEntries(this.access, this.demand);
    // An entry of ours stands for what was sent, however Google has rewritten it.
    const sent = new Map(this.demand.records.map(({ resourceName, value }) => [resourceName, value]));
    this.listed = new Map(fetched.map(({ resourceName, value }) => [resourceName, sent.get(resourceName) ?? value]));

    const names = this.names();
    const checked = [...this.records.values()].map((record): EntryRow => {
      const { value, resourceName, sentAt } = record;
      const name = resourceName && this.listed.has(resourceName) ? resourceName : sentAt && names.get(value);
      if (name) return { ...record, resourceName: name, listed: true, sentAt: null };
      const isInDoubt = sentAt && shift(sentAt, IN_DOUBT_FOR) > clock.now();
      // A wanted entry keeps its name, so that a read that lags behind cannot make it look like someone else's.
      return {
        ...record,
        resourceName: isWanted(value) ? resourceName : null,
        listed: false,
        sentAt: isInDoubt ? sentAt : null,
      };
    });
    await this.record(checked);
    if (this.demand.kind.isScarce) await saveForeignList(this.deps, this.access.customerId, this.foreign());
  }

  /** The values must be among `ours()`. */
  async remove(values: string[]): Promise<Failures> {
    const records = values.flatMap((value) => this.records.get(value) ?? []);
    const failures: Failures = new Map();
    const removed: EntryRow[] = [];
    for (const [record, outcome] of await this.send(records, ({ resourceName }) => ({ remove: resourceName ?? '' }))) {
      if (isRemoved(outcome)) {
        this.listed.delete(record.resourceName ?? '');
        removed.push({ ...record, resourceName: null, listed: false });
      } else {
        failures.set(record.value, asGoogleFailure(outcome));
      }
    }
    await this.record(removed);
    return failures;
  }

  async create(values: string[]): Promise<Failures> {
    const { kind } = this.demand;
    const { customerId } = this.access;
    const blank = { customerId, list: kind.name, resourceName: null, listed: false, sentAt: null };
    const before = values.map((value) => this.records.get(value) ?? { ...blank, value });
    await this.record(before.map((record) => ({ ...record, sentAt: this.deps.clock.now() })));

    const failures: Failures = new Map();
    const settled: EntryRow[] = [];
    for (const [record, outcome] of await this.send(before, ({ value }) => kind.createOperation(value))) {
      if (typeof outcome === 'string') {
        // Google may answer with an entry that was there before, in a notation that we took for another. It is not ours.
        const isNew = !this.listed.has(outcome);
        this.listed.set(outcome, record.value);
        settled.push(isNew ? { ...record, resourceName: outcome, listed: true, sentAt: null } : record);
      } else {
        failures.set(record.value, outcome);
        if (outcome.meaning.kind !== 'uncertain') settled.push(record);
      }
    }
    await this.record(settled);
    return failures;
  }

  /**
   * A request that fails as a whole counts as a failure of each operation. Google also bills those, so on a retry a
   * few go ahead, and the rest follow only if that request gets through.
   */
  private async send(
    records: EntryRow[],
    operationOf: (record: EntryRow) => Operation,
  ): Promise<[EntryRow, Outcome][]> {
    const operations = records.map(operationOf);
    const trial = operations.splice(0, this.isRetry ? TRIAL_SIZE : 0);
    const outcomes: Outcome[] = [];
    let refusal: GoogleFailure | undefined;
    try {
      for (const request of [trial, operations]) outcomes.push(...(await this.access.mutate(request)));
    } catch (error) {
      refusal = asGoogleFailure(error);
      const isOfOneEntry = ['already_gone', 'value_refused'].includes(refusal.meaning.kind);
      if (isOfOneEntry && records.length > 1) refusal = new GoogleFailure(refusal.message);
    }
    return records.map((record, index) => [record, (outcomes[index] ?? refusal) as Outcome]);
  }

  private async record(rows: EntryRow[]): Promise<void> {
    const changed = rows.filter((row) => !isEqual(row, this.records.get(row.value)));
    await saveEntries(this.deps.db, changed);
    for (const row of changed) {
      if (isVoid(row)) this.records.delete(row.value);
      else this.records.set(row.value, row);
    }
  }
}
