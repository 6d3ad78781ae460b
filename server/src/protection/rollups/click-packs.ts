/**
 * A pack holds a stretch of one domain's clicks, column by column. The ledger filters and counts a pack many times
 * faster than rows of `clicks`, which lie scattered among those of all other domains.
 */
import { map, mapValues, uniq } from 'lodash-es';
import { DataTypes } from 'sequelize';
import { HOUR } from '../../core/clock';
import { Column, column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import type { ClickRow, SessionWithClick } from '../traffic/clicks';
import type { SessionRow } from '../traffic/model';

/** A click changes mostly in its first minutes, so none younger than this is packed. */
export const PACKED_AFTER = HOUR;

/** From `start` up to, but not including, `end`. */
export interface Interval {
  start: Date;
  end: Date;
}

/** The parts of `whole` that these intervals leave out. They lie inside it, in order. */
export function gapsIn(whole: Interval, covered: Interval[]): Interval[] {
  return [whole.start, ...map(covered, 'end')]
    .map((start, index) => ({ start, end: covered[index]?.start ?? whole.end }))
    .filter(({ start, end }) => start < end);
}

export type ClickToPack = ClickRow & Pick<SessionRow, 'reasons'>;

/** What a pack keeps of each click, under the names of the ledger's filters. */
const FIELDS = {
  platform: (click) => click.platform,
  campaignId: (click) => click.campaignId,
  keyword: (click) => click.keyword,
  network: (click) => click.adNetwork,
  placement: (click) => click.placement,
  country: (click) => click.visitorCountry,
  deviceType: (click) => click.visitorDevice,
  isp: (click) => click.visitorIsp,
  ip: (click) => click.visitorIp,
  /** All its codes, also those in its favour, with spaces between them. */
  reason: (click) => map(click.reasons, 'code').join(' '),
} satisfies Record<string, (click: ClickToPack) => string | null>;
export type PackedField = keyof typeof FIELDS;

/** The bits of a click's byte in `verdicts`. */
export const FAKE = 1;
export const DENIED = 2;
/** How many different bytes these make. */
export const VERDICT_BYTES = 4;
const verdictOf = ({ fake, visitorDenied }: ClickRow): number => (fake ? FAKE : 0) | (visitorDenied ? DENIED : 0);

export const idStartOf = (clickId: string): string => ` ${clickId.slice(0, 5)}`;

function forEachField<Suffix extends string, Value>(
  suffix: Suffix,
  make: (field: PackedField) => Value,
): Record<`${PackedField}${Suffix}`, Value> {
  const pairs = (Object.keys(FIELDS) as PackedField[]).map((field) => [field + suffix, make(field)]);
  return Object.fromEntries(pairs) as Record<`${PackedField}${Suffix}`, Value>;
}

export const clickPacks = defineModel('click_packs', {
  domainId: column.uuid.key(),
  endedAt: column.timestamp.key(),
  startedAt: column.timestamp,
  size: column.integer,
  /** Each click's milliseconds since `startedAt`. */
  times: column.bytes,
  verdicts: column.bytes,
  /** Each different `idStartOf` among its Google and Microsoft click ids. */
  idStarts: column.text,
  // A field has its distinct values, each click's position among them, and `countByValue` of all the clicks.
  ...forEachField(
    'Values',
    (field) =>
      new Column<(string | null)[]>({ type: DataTypes.ARRAY(field === 'ip' ? DataTypes.INET : DataTypes.TEXT) }),
  ),
  ...forEachField('Positions', () => column.bytes),
  ...forEachField('Counts', () => column.bytes),
});

export type Numbers = Uint8Array | Uint16Array | Int32Array;
const WIDTHS = [Uint8Array, Uint16Array];

/** In as few bytes each as the largest needs. */
function toBytes(numbers: Int32Array): Buffer {
  const Fitting = WIDTHS.find((kind) => numbers.every((each) => each < 256 ** kind.BYTES_PER_ELEMENT));
  return Buffer.from((Fitting ? new Fitting(numbers) : numbers).buffer);
}

export function fromBytes(bytes: Buffer, count: number): Numbers {
  const Fitting = WIDTHS.find((kind) => bytes.length === count * kind.BYTES_PER_ELEMENT) ?? Int32Array;
  // A copy is aligned, which a Buffer need not be.
  const { buffer, byteOffset } = bytes.byteOffset % Fitting.BYTES_PER_ELEMENT ? new Uint8Array(bytes) : bytes;
  return new Fitting(buffer as ArrayBuffer, byteOffset, count);
}

/** For each of a field's values, how many of the `chosen` clicks have it: its valid ad clicks, and then its fake ones. */
export function countByValue(values: number, positions: Numbers, verdicts: Numbers, chosen: Int32Array): Int32Array {
  const counts = new Int32Array(values * 2);
  for (let nth = 0; nth < chosen.length; nth += 1) {
    const click = chosen[nth] as number;
    const verdict = verdicts[click] as number;
    if (verdict < DENIED) (counts[(positions[click] as number) * 2 + verdict] as number) += 1;
  }
  return counts;
}

/** `clicks` are all of the domain's in that interval, oldest first. */
export function packOf(domainId: string, { start, end }: Interval, clicks: ClickToPack[]): RowOf<typeof clickPacks> {
  const [verdicts, all] = [Int32Array.from(clicks, verdictOf), Int32Array.from(clicks.keys())];
  const packed = mapValues(FIELDS, (read) => {
    const positionOf = new Map<string | null, number>();
    const positions = Int32Array.from(clicks, (click) => {
      const value = read(click);
      return positionOf.get(value) ?? positionOf.set(value, positionOf.size).size - 1;
    });
    return {
      values: [...positionOf.keys()],
      positions,
      counts: countByValue(positionOf.size, positions, verdicts, all),
    };
  });
  return {
    domainId,
    startedAt: start,
    endedAt: end,
    size: clicks.length,
    times: toBytes(Int32Array.from(clicks, ({ startedAt }) => startedAt.getTime() - start.getTime())),
    verdicts: toBytes(verdicts),
    idStarts: uniq(clicks.map(({ gclid, msclkid }) => idStartOf(gclid ?? msclkid ?? ''))).join(''),
    ...forEachField('Values', (field) => packed[field].values),
    ...forEachField('Positions', (field) => toBytes(packed[field].positions)),
    ...forEachField('Counts', (field) => toBytes(packed[field].counts)),
  };
}

function packedFactsOf(session: SessionWithClick | null): string {
  const click = session?.click && { ...session.click, reasons: session.reasons };
  return click
    ? JSON.stringify([
        click.startedAt,
        click.gclid,
        click.msclkid,
        verdictOf(click),
        map(FIELDS, (read) => read(click)),
      ])
    : '';
}

/** Whether a pack may hold something that this change to a session makes untrue. */
export function outdatesPacks(before: SessionWithClick | null, after: SessionWithClick | null, now: Date): boolean {
  // Half of the time is left for a slow transaction, and for clocks that differ.
  const mayBePacked = (session: SessionWithClick | null): boolean =>
    session !== null && now.getTime() - session.startedAt.getTime() > PACKED_AFTER / 2;
  return (mayBePacked(before) || mayBePacked(after)) && packedFactsOf(before) !== packedFactsOf(after);
}
