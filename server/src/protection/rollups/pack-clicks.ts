import { boundsOfSpan, dayOf, startOfDay } from '@clickweir/contract';
import { keyBy, map, min, sortBy } from 'lodash-es';
import { Op, type WhereOperators } from 'sequelize';
import { domainRound } from '../../accounts/domains/domain-round';
import { shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { clicks } from '../traffic/clicks';
import { sessions } from '../traffic/model';
import { quarterOf } from './changes';
import { clickPacks, gapsIn, PACKED_AFTER, packOf, type Interval } from './click-packs';
import { dailyTotals } from './model';
import { withTotals, type HeldTotals } from './state';

/** A day with fewer is read as quickly from `clicks`. */
const FEWEST_CLICKS = 100;
/** Limits how long packing holds the totals' lock. */
const CLICKS_PER_PACK = 20_000;

/** The busy days, cut where the domain left an ad account. All clicks of a pack thus have one day and one account. */
async function listWanted(totals: HeldTotals, until: Date): Promise<Interval[]> {
  const { db, transaction, domainId, timeZone, firstKeptDay, accounts } = totals;
  const days = { [Op.between]: [firstKeptDay, dayOf(until, timeZone)] };
  const where = { domainId, dimension: 'site', day: days, adClicks: { [Op.gte]: FEWEST_CLICKS } };
  const busy = await dailyTotals(db).findAll({ attributes: ['day'], where, raw: true, transaction });
  const leavings = sortBy(accounts.former, 'leftAt').map(({ leftAt }) => ({ start: leftAt, end: leftAt }));
  return busy.flatMap(({ day }) => {
    const bounds = boundsOfSpan({ from: day, to: day }, timeZone);
    const whole = { ...bounds, end: min([bounds.end, until]) ?? until };
    return gapsIn(whole, within(whole, leavings));
  });
}

function within<Part extends Interval>(whole: Interval, parts: Part[]): Part[] {
  return parts.filter(({ start, end }) => start >= whole.start && end <= whole.end);
}

/** Packs the interval's first `most` clicks, and any that came in the same millisecond as the last. */
async function writePack(totals: HeldTotals, { start, end: latest }: Interval, most: number): Promise<void> {
  const { db, transaction, domainId } = totals;
  const startedBefore = (instant: Date): WhereOperators => ({ [Op.gte]: start, [Op.lt]: instant });
  const before = (instant: Date): object => ({
    where: { domainId, startedAt: startedBefore(instant) },
    order: ['startedAt'],
    raw: true,
    transaction,
  });
  const last = await clicks(db).findOne({ ...before(latest), attributes: ['startedAt'], offset: most - 1 });
  const end = last ? shift(last.startedAt, 1) : latest;
  const found = await clicks(db).findAll(before(end));
  const where = { domainId, startedAt: startedBefore(end), id: map(found, 'id') };
  const sessionOf = keyBy(
    await sessions(db).findAll({ attributes: ['id', 'reasons'], where, raw: true, transaction }),
    'id',
  );
  const withReasons = found.map((click) => Object.assign(click, { reasons: sessionOf[click.id]?.reasons ?? [] }));
  await clickPacks(db).create(packOf(domainId, { start, end }, withReasons), { returning: false, transaction });
}

/** Writes one pack that the domain lacks. False when it lacks none. */
async function packNext(totals: HeldTotals, most: number): Promise<boolean> {
  const { db, transaction, domainId, timeZone, firstKeptDay, now } = totals;
  const until = new Date(quarterOf(shift(now, -PACKED_AFTER)));
  // Retention is about to cut into the first kind, and a clock that was put back leaves the second.
  const unwanted = [{ startedAt: { [Op.lt]: startOfDay(firstKeptDay, timeZone) } }, { endedAt: { [Op.gt]: until } }];
  await clickPacks(db).destroy({ where: { domainId, [Op.or]: unwanted }, transaction });

  const attributes = ['startedAt', 'endedAt', 'size'];
  const stored = await clickPacks(db).findAll({
    attributes,
    where: { domainId },
    order: ['endedAt'],
    raw: true,
    transaction,
  });
  const packs = stored.map(({ startedAt, endedAt, size }) => ({ start: startedAt, end: endedAt, size }));
  for (const wanted of await listWanted(totals, until)) {
    const present = within(wanted, packs);
    const [gap] = gapsIn(wanted, present);
    if (!gap) continue;
    // Today's pack is written anew as the day goes on, since many small packs are slow to read.
    const grown = present.find(({ end, size }) => end.getTime() === gap.start.getTime() && size < most);
    if (grown) await clickPacks(db).destroy({ where: { domainId, endedAt: grown.end }, transaction });
    await writePack(totals, { start: (grown ?? gap).start, end: gap.end }, most);
    return true;
  }
  return false;
}

/** Takes the packing of a domain's clicks one step further, and tells whether more may be left. */
export async function continuePacking(deps: Dependencies, domainId: string, most = CLICKS_PER_PACK): Promise<boolean> {
  return (await withTotals(deps, domainId, (totals) => packNext(totals, most))) ?? false;
}

export const packClicks = domainRound<true>(
  'packClicks',
  '17 * * * *',
  async (deps, { id }) => (await continuePacking(deps, id)) || undefined,
);
