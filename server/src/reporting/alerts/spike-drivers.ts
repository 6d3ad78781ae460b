import { addDays, type ClickFilter, type DaySpan } from '@clickweir/contract';
import { filter, reject } from 'lodash-es';
import type { DomainRow } from '../../accounts/domains/model';
import type { SpikeDriver } from '../../accounts/notifications/model';
import type { Dependencies } from '../../core/dependencies';
import { countClicks } from '../ledger/counts';
import { scopeOf } from '../ledger/filters';
import type { ClickScope } from '../ledger/scope';
import { readTopValues } from '../ledger/top-values';

/** The narrowest first. */
const KINDS: SpikeDriver['kind'][] = ['placement', 'keyword', 'campaignId', 'isp', 'country', 'reason'];
const MOST_SOURCES = 3;
/** What brings this share of the clicks on any day, such as a shop's only campaign, explains nothing. */
const NEARLY_ALL = 0.9;

/** What accounts for more than half of the fake clicks that the day has beyond the usual. */
export async function findDrivers(
  deps: Dependencies,
  domain: DomainRow,
  day: string,
  baselineDays: number,
): Promise<SpikeDriver[]> {
  const [spike, baseline] = [
    { from: day, to: day },
    { from: addDays(day, -baselineDays), to: addDays(day, -1) },
  ];
  const during = (span: DaySpan, only: ClickFilter = {}): Promise<ClickScope> =>
    scopeOf(deps, domain, { ...span, timeZone: domain.reportTimeZone }, only);
  const ofDay = await countClicks(deps, await during(spike));
  const usual = await countClicks(deps, await during(baseline));
  // An attack adds fake clicks and leaves the valid ones, so those tell how much of a usual day has passed.
  const scale = (ofDay.adClicks - ofDay.fakeClicks) / Math.max(usual.adClicks - usual.fakeClicks, 1);
  const rise = ofDay.fakeClicks - usual.fakeClicks * scale;

  const top = await readTopValues(deps, await during(spike, { verdict: 'fake' }), KINDS);
  const drivers: SpikeDriver[] = [];
  for (const kind of KINDS) {
    for (const { value, name, fakeClicks } of top[kind].filter((row) => row.fakeClicks > rise / 2)) {
      const own = await countClicks(deps, await during(baseline, { [kind]: value }));
      if (fakeClicks - own.fakeClicks * scale <= rise / 2 || own.adClicks > usual.adClicks * NEARLY_ALL) continue;
      drivers.push({ kind, value: name ?? value });
      break;
    }
  }
  return [...reject(drivers, { kind: 'reason' }).slice(0, MOST_SOURCES), ...filter(drivers, { kind: 'reason' })];
}
