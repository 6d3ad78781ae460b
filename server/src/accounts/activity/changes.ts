import type { ActivityAction } from '@clickweir/contract';
import { isEqual, map } from 'lodash-es';

export interface Subject {
  value: string;
  /** Given for an address or a range. */
  network?: string | null;
}

/** Something that a person or a key did to a domain. */
export interface Change {
  domainId: string;
  action: ActivityAction;
  /** As the user knows it. One that names a person needs a subject, by which it is erased. */
  target?: string | null;
  subjects?: Subject[];
  count?: number;
  before?: unknown;
  after?: unknown;
}

const MOST_LISTED_SINGLY = 20;
const NAMED_OF_MANY = 3;

/** One entry for all these values, or none when there are none. */
export function changeOfAll(domainId: string, action: ActivityAction, subjects: Subject[]): Change[] {
  const target = map(subjects.slice(0, NAMED_OF_MANY), 'value').join(', ');
  return subjects.length > 0 ? [{ domainId, action, target, subjects, count: subjects.length }] : [];
}

/** An entry for each of a few values. Many share one, so that they do not bury the rest. */
export function changesOfEach(domainId: string, action: ActivityAction, subjects: Subject[]): Change[] {
  if (subjects.length > MOST_LISTED_SINGLY) return changeOfAll(domainId, action, subjects);
  return subjects.map((subject) => ({ domainId, action, target: subject.value, subjects: [subject] }));
}

const inAnyOrder = (value: unknown): unknown => (Array.isArray(value) ? value.toSorted() : (value ?? null));

/** An entry for each setting in `after` whose value is new. */
export function changedSettings<Settings extends object>(
  domainId: string,
  before: Settings,
  after: Partial<Settings>,
  action: 'setting.changed' | 'rule.changed' = 'setting.changed',
): Change[] {
  return (Object.keys(after) as (keyof Settings & string)[])
    .filter((name) => !isEqual(inAnyOrder(before[name]), inAnyOrder(after[name])))
    .map((name) => ({ domainId, action, target: name, before: before[name], after: after[name] }));
}
