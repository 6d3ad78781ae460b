import { mapValues } from 'lodash-es';
import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';
import { DAY_SUMS } from './campaign-days';
import { NO_COUNTS, type Dimension } from './dimensions';

export interface ListState {
  /** How many values count against the list's limit. */
  inUse: number;
  /** The last day on which a new value found no room. */
  fullOn: string | null;
}

export interface RebuildState {
  day: string;
}

const domainId = column.uuid.key();
const dimension = column.text.of<Dimension>().key();

export const totalStates = defineModel('total_states', {
  domainId,
  lists: column.jsonb.of<Partial<Record<Dimension, ListState>>>().default({}),
  /** When the worker last rolled changes up, and how many it found. */
  sweptAt: column.timer.nullable().default(null),
  sweptSize: column.integer.default(0),
  /** Retention's latest cutoff. Lengthening the retention brings no session back. */
  keptSince: column.timestamp.nullable().default(null),
  rebuild: column.jsonb.of<RebuildState>().nullable().default(null),
});

export const dailyTotals = defineModel('daily_totals', {
  domainId,
  dimension,
  day: column.day.key(),
  value: column.text.key(),
  ...mapValues(NO_COUNTS, () => column.integer),
});

export const listValues = defineModel('list_values', {
  domainId,
  dimension,
  value: column.text.key(),
  valueId: column.integer,
  /** The list was full through this day, so the value has its own counts only after it. */
  namedAfter: column.day.nullable(),
});

export const runningTotals = defineModel('running_totals', {
  domainId,
  dimension,
  chunk: column.integer.key(),
  day: column.day.key(),
  visits: column.integers,
  adClicks: column.integers,
  fakeClicks: column.integers,
});

const accountDay = { domainId, day: column.day.key(), platform: column.text.key() };

/** Each day's sums over the connected account's chosen campaigns. Pricing them all at each read is slow. */
export const moneyDays = defineModel('money_days', { ...accountDay, ...mapValues(DAY_SUMS, () => column.double) });

/** The unknown campaigns of a day share one line, without an id, as they share the account's CPC. */
export type MoneyLine = [
  campaignId: string | null,
  price: number | null,
  spentClicks: number,
  savingsClicks: number,
  expectedClicks: number,
];

/** The working behind `money_days`, for Savings. It is kept apart so that those rows stay short. */
export const moneyLines = defineModel('money_lines', { ...accountDay, lines: column.json.of<MoneyLine[]>() });

export const blockTotals = defineModel('block_totals', {
  domainId,
  quarter: column.timestamp.key(),
  blocks: column.integer,
});
