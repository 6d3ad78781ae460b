import { EXCLUSION_SLOTS } from '@clickweir/contract';
import { keyBy } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { HOUR, shift } from '../../../core/clock';
import { column } from '../../../core/db/column';
import { defineModel, type RowOf } from '../../../core/db/model';
import type { Dependencies } from '../../../core/dependencies';

/** An entry that Clickweir made. Google keeps no author, so this is all that tells ours from other people's. */
export const entries = defineModel('google_entries', {
  customerId: column.text.key(),
  list: column.text.of<'addresses' | 'placements'>().key(),
  value: column.text.key(),
  resourceName: column.text.nullable(),
  /** It was on the list when that was last seen. */
  listed: column.boolean,
  /** Set before a create is sent, and until its outcome is known: an entry that turns up meanwhile is ours. */
  sentAt: column.timer.nullable(),
});
export type EntryRow = RowOf<typeof entries>;

export interface ListedEntry {
  resourceName: string;
  value: string;
  /** When an entry made elsewhere was first seen, as Google gives no dates. */
  seenAt?: string;
}

export const lists = defineModel('google_lists', {
  customerId: column.text.key(),
  /** How many entries were made elsewhere, and which, as of `readAt`. */
  foreignEntries: column.integer,
  foreignList: column.jsonb.of<ListedEntry[]>(),
  readAt: column.timer.nullable(),
  /** How many entries the list held when Google kept saying that it was full. */
  fullWith: column.integer.nullable(),
  fullAt: column.timer.nullable(),
});
export type ListRow = RowOf<typeof lists>;
export type LastSeen = Pick<ListRow, 'foreignEntries' | 'foreignList'>;

const LOWER_CAP_BELIEVED_FOR = HOUR;

/** A row with neither a name nor an open create stands for nothing, and is deleted. */
export const isVoid = ({ resourceName, sentAt }: EntryRow): boolean => !resourceName && !sentAt;

/** The rows are all of one list. */
export async function saveEntries(db: Sequelize, rows: EntryRow[]): Promise<void> {
  if (!rows[0]) return;
  const { customerId, list } = rows[0];
  const value = rows.filter(isVoid).map((row) => row.value);
  if (value.length > 0) await entries(db).destroy({ where: { customerId, list, value } });
  await entries(db).bulkCreate(
    rows.filter((row) => !isVoid(row)),
    { updateOnDuplicate: ['resourceName', 'listed', 'sentAt'], returning: false },
  );
}

export function findEntries(
  db: Sequelize,
  customerId: string,
  transaction?: Transaction,
  list: EntryRow['list'] = 'addresses',
): Promise<EntryRow[]> {
  return entries(db).findAll({ where: { customerId, list }, order: ['value'], raw: true, transaction });
}

export function findList(db: Sequelize, customerId: string, transaction?: Transaction): Promise<ListRow> {
  return lists(db).findByPk(customerId, { raw: true, rejectOnEmpty: true, transaction });
}

export async function saveForeignList(
  { db, clock }: Dependencies,
  customerId: string,
  foreign: ListedEntry[],
): Promise<void> {
  const before = keyBy((await lists(db).findByPk(customerId, { raw: true }))?.foreignList, 'resourceName');
  const foreignList = foreign.map((entry) => ({
    ...entry,
    seenAt: before[entry.resourceName]?.seenAt ?? clock.now().toISOString(),
  }));
  const seen = { foreignList, foreignEntries: foreignList.length, readAt: clock.now() };
  await lists(db).update(seen, { where: { customerId } });
}

export function capacityOf({ clock }: Dependencies, { fullWith, fullAt }: ListRow): number {
  const isBelieved = fullAt && shift(fullAt, LOWER_CAP_BELIEVED_FOR) > clock.now();
  return Math.min(EXCLUSION_SLOTS.limit, (isBelieved ? fullWith : null) ?? Infinity);
}
