import { dayOf, NO_KEYWORD, NO_VALUE, OTHER_VALUES, RANGES, spanOfRange, type RangeName } from '@clickweir/contract';
import { Command } from 'commander';
import fc from 'fast-check';
import { groupBy, mapValues, range, sumBy } from 'lodash-es';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY, HOUR, MINUTE, shift } from '../../src/core/clock';
import { execute, select } from '../../src/core/db/sql';
import { totalsCommands } from '../../src/protection/rollups/commands';
import { DIMENSIONS } from '../../src/protection/rollups/dimensions';
import { readList } from '../../src/protection/rollups/lists';
import { pruneLists } from '../../src/protection/rollups/prune';
import { beginRebuild, continueRebuild } from '../../src/protection/rollups/rebuild';
import { flushBeforeRead, flushTotals, totalsSweep } from '../../src/protection/rollups/flush';
import { withTotals } from '../../src/protection/rollups/state';
import { useStack } from '../support/use-stack';
import { addSessions, changeSessions, session, type FlatSession } from './store-sessions';

const NOW = '2027-03-31T15:00:00Z';
const stack = await useStack({ now: NOW });
const { deps, clock } = stack;
const user = await stack.addUser();
let domainCount = 0;
const newDomain = async (timeZone = 'UTC') =>
  (await user.addDomain({ hostname: `shop${(domainCount += 1)}.example`, timeZone })).id;

beforeEach(() => clock.set(NOW));

async function finishRebuild(domainId: string, rows?: number) {
  while (await continueRebuild(deps, domainId, rows));
}

async function storedTotals(domainId: string) {
  const rows = await select<{ key: string; counts: number[] }>(
    deps.db,
    `select concat_ws(' ', day, dimension, value) as key,
            array[visits, ad_clicks, fake_clicks, blocked_clicks, denied_clicks, blocked_visitors] as counts
       from daily_totals where domain_id = $domainId and dimension in ('site', 'googleCampaign')`,
    { domainId },
  );
  return Object.fromEntries(rows.filter(({ counts }) => counts.some(Boolean)).map(({ key, counts }) => [key, counts]));
}

function countsOf(sessions: FlatSession[]) {
  const fakes = sessions.filter(({ adClick, fake }) => adClick && fake);
  return [
    sessions,
    sessions.filter(({ adClick }) => adClick),
    fakes,
    fakes.filter(({ underBlock }) => underBlock),
    sessions.filter(({ denied }) => denied),
    sessions.filter(({ causedBlock }) => causedBlock),
  ].map(({ length }) => length);
}

function expectedTotals(sessions: FlatSession[], timeZone: string) {
  const filed = sessions.flatMap((row) =>
    [
      `site ${NO_VALUE}`,
      (row.adClick || row.denied) && row.platform === 'google' && `googleCampaign ${row.campaignId ?? NO_VALUE}`,
    ].flatMap((key) => (key ? { key: `${dayOf(row.startedAt, timeZone)} ${key}`, row } : [])),
  );
  return mapValues(groupBy(filed, 'key'), (group) => countsOf(group.map(({ row }) => row)));
}

async function listed(domainId: string, dimension: 'keyword' | 'network', name: RangeName, timeZone = 'UTC') {
  const span = spanOfRange(name, clock.now(), timeZone);
  const order = { having: 'adClicks', sort: 'value', descending: false, limit: Infinity } as const;
  const rows = await readList(deps, { domainId, dimension, span, ...order });
  return Object.fromEntries(rows.map(({ row }) => [row.value, [row.visits, row.adClicks, row.fakeClicks]]));
}

const facts = fc
  .record({
    adClick: fc.boolean(),
    fake: fc.boolean(),
    underBlock: fc.boolean(),
    causedBlock: fc.boolean(),
    denied: fc.boolean(),
    platform: fc.constantFrom('google', 'meta'),
    keyword: fc.constantFrom('shoes', 'promoção "50%"', OTHER_VALUES, null),
    campaignId: fc.constantFrom('1', null),
    landingPath: fc.constantFrom('/', '/a'),
    startedAt: fc
      .tuple(fc.constantFrom(0, 0, 0, 1, 6, 29, 30, 40), fc.nat(20 * HOUR))
      .map(([days, milliseconds]) => shift(new Date(NOW), -days * DAY - milliseconds)),
  })
  .map((any) => ({ ...any, denied: any.denied && !any.adClick, causedBlock: any.causedBlock && any.adClick }));
const action = fc.oneof(
  { weight: 3, arbitrary: fc.record({ add: fc.array(facts, { minLength: 1, maxLength: 6 }) }) },
  { weight: 3, arbitrary: fc.record({ change: fc.nat(), to: fc.option(facts) }) },
  { weight: 3, arbitrary: fc.record({ steps: fc.integer({ min: 1, max: 3 }) }) },
  fc.record({ zone: fc.constantFrom('UTC', 'America/Sao_Paulo', 'Asia/Kathmandu', 'Pacific/Kiritimati') }),
  fc.constant({ flush: true }),
  fc.constant({ rebuild: true }),
);

describe('the totals', () => {
  it('equal the sessions after any mix of changes, roll-ups, rebuilds and changes of zone', { timeout: 180_000 }, () =>
    fc.assert(
      fc.asyncProperty(fc.array(action, { minLength: 15, maxLength: 25 }), async (actions) => {
        const domainId = await newDomain();
        let timeZone = 'UTC';
        const sessions: FlatSession[] = [];
        for (const next of actions) {
          if ('add' in next) {
            const added = next.add.map((fields) => session(domainId, NOW, fields));
            sessions.push(...added);
            await addSessions(deps, added);
          } else if ('change' in next && sessions.length > 0) {
            const before = sessions.splice(next.change % sessions.length, 1)[0]!;
            const after = next.to && { ...before, ...next.to };
            if (after) sessions.push(after);
            await changeSessions(deps, [{ before, after }]);
          } else if ('zone' in next) {
            timeZone = next.zone;
            await user.call('updateDomain', { params: { id: domainId }, body: { timeZone } });
          } else if ('steps' in next) {
            for (let step = 0; step < next.steps; step += 1) await continueRebuild(deps, domainId, 20);
          } else await ('rebuild' in next ? beginRebuild(deps, domainId) : flushTotals(deps, domainId));
        }
        await finishRebuild(domainId);

        expect(await storedTotals(domainId)).toEqual(expectedTotals(sessions, timeZone));
        for (const name of RANGES) {
          const { from, to } = spanOfRange(name, clock.now(), timeZone);
          const clicks = sessions.filter(
            ({ adClick, startedAt }) =>
              adClick && dayOf(startedAt, timeZone) >= from && dayOf(startedAt, timeZone) <= to,
          );
          const byKeyword = groupBy(clicks, ({ keyword }) => keyword ?? NO_KEYWORD);
          expect(await listed(domainId, 'keyword', name, timeZone)).toEqual(
            mapValues(byKeyword, (group) => countsOf(group).slice(0, 3)),
          );
        }
      }),
      { numRuns: 10, endOnFailure: true },
    ),
  );

  it('stay exact while writers, roll-ups and a rebuild of the same day race each other', async () => {
    const domainId = await newDomain();
    const minutesAgo = (minutes: number) => session(domainId, shift(clock.now(), -minutes * MINUTE));
    const sessions = range(60).map(minutesAgo);
    await addSessions(deps, sessions);
    await beginRebuild(deps, domainId);

    let rebuilding = true;
    const write = async (half: number) => {
      for (let turn = 0; rebuilding; turn += 1) {
        const index = ((turn * 7) % 30) * 2 + half;
        const before = sessions[index]!;
        const changes = [{ before, after: (sessions[index] = { ...before, fake: !before.fake }) }];
        const added = turn < 20 ? [minutesAgo(index)] : [];
        sessions.push(...added);
        await changeSessions(deps, [...changes, ...added.map((after) => ({ before: null, after }))]);
        clock.advance(1);
        await flushBeforeRead(deps, [domainId]);
      }
    };
    await Promise.all([write(0), write(1), finishRebuild(domainId, 8).then(() => (rebuilding = false))]);
    expect(await storedTotals(domainId)).toEqual(expectedTotals(sessions, 'UTC'));
  });

  it('keep their lists right at every step of a rebuild, also when a day takes several statements', async () => {
    const domainId = await newDomain();
    const sessions = range(3).flatMap((days) =>
      range(5).map((minutes) => session(domainId, shift(clock.now(), -days * DAY - minutes * MINUTE))),
    );
    await addSessions(deps, sessions);
    await beginRebuild(deps, domainId);
    while (await continueRebuild(deps, domainId, 2)) {
      expect(await listed(domainId, 'keyword', 'yesterday')).toEqual({ shoes: [5, 5, 0] });
    }
  });

  it('are read without waiting for the day that a rebuild is counting', async () => {
    const domainId = await newDomain();
    const visits = async () => (await user.call('getReports', { query: { domainId, range: 'today' } })).totals.visits;
    await beginRebuild(deps, domainId);
    await addSessions(deps, [session(domainId, clock.now())]);
    expect(await visits()).toBe(1);
    await addSessions(deps, [session(domainId, clock.now())]);
    expect(await withTotals(deps, domainId, visits)).toBe(1);
    expect(await visits()).toBe(2);
  });

  it('lose nothing and count nothing twice when a roll-up fails halfway', async () => {
    const domainId = await newDomain();
    const sessions = [session(domainId, NOW)];
    await addSessions(deps, sessions);
    await execute(deps.db, "alter table running_totals add constraint fails check (dimension <> 'keyword') not valid");
    await expect(flushTotals(deps, domainId)).rejects.toThrow('fails');
    await execute(deps.db, 'alter table running_totals drop constraint fails');
    await flushTotals(deps, domainId);
    expect(await storedTotals(domainId)).toEqual(expectedTotals(sessions, 'UTC'));
  });

  it('are rolled up by the worker, behind which a read trails a burst by three seconds at most', async () => {
    const domainId = await newDomain();
    const sessions = range(150).map(() => session(domainId, NOW));
    await addSessions(deps, sessions);
    const sweep = await totalsSweep.start(deps);
    await expect.poll(() => storedTotals(domainId), { timeout: 20_000 }).toEqual(expectedTotals(sessions, 'UTC'));
    await sweep.stop();

    await addSessions(deps, [session(domainId, NOW)]);
    const visits = async () => (await user.call('getReports', { query: { domainId, range: 'today' } })).totals.visits;
    expect(await visits()).toBe(150);
    clock.advance(3000);
    expect(await visits()).toBe(151);
  });

  it('are repaired by a rebuild, which leaves the days past retention as they are', async () => {
    const domainId = await newDomain();
    const sessions = [0, 89, 90, 120].map((days) => session(domainId, shift(clock.now(), -days * DAY - HOUR)));
    await addSessions(deps, sessions);
    await flushTotals(deps, domainId);
    const bind = { domainId, cutoff: shift(clock.now(), -90 * DAY) };
    await execute(deps.db, 'delete from sessions where domain_id = $domainId and started_at < $cutoff', bind);
    await execute(
      deps.db,
      "update daily_totals set ad_clicks = 9 where domain_id = $domainId and day > '2026-12-31'",
      bind,
    );

    await execute(deps.db, "update running_totals set ad_clicks = '{}' where domain_id = $domainId", bind);

    const admin = new Command();
    totalsCommands(admin, (work) => work(deps));
    await expect(admin.parseAsync(['totals:rebuild', 'nowhere.example'], { from: 'user' })).rejects.toThrow(
      'No domain',
    );
    const print = vi.spyOn(console, 'log').mockImplementationOnce(() => undefined);
    await admin.parseAsync(['totals:rebuild', domainId], { from: 'user' });
    expect(print).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('Rebuilt the totals of shop'));
    expect(await storedTotals(domainId)).toEqual(expectedTotals(sessions, 'UTC'));
    expect(await listed(domainId, 'keyword', '30d')).toEqual({ shoes: [1, 1, 0] });
  });

  it('keep the days that a shorter retention has emptied, when it is made longer', async () => {
    const domainId = await newDomain();
    const sessions = [session(domainId, shift(clock.now(), -20 * DAY))];
    await addSessions(deps, sessions);
    await flushTotals(deps, domainId);
    await execute(deps.db, 'delete from sessions where domain_id = $domainId', { domainId });
    await pruneLists({ ...deps, settings: { ...deps.settings, RETENTION_DAYS: 10 } }, domainId);

    await beginRebuild(deps, domainId);
    await finishRebuild(domainId);
    expect(await storedTotals(domainId)).toEqual(expectedTotals(sessions, 'UTC'));
    expect(await listed(domainId, 'keyword', '30d')).toEqual({ shoes: [1, 1, 0] });
  });
});

describe('a deleted domain', () => {
  it('gets no totals from changes that were still queued', async () => {
    const domainId = await newDomain();
    await addSessions(deps, [session(domainId, NOW)]);
    await user.call('deleteDomain', { params: { id: domainId } });
    await flushTotals(deps, domainId);
    for (const table of ['daily_totals', 'total_changes', 'total_states']) {
      expect(await select(deps.db, `select 1 from ${table} where domain_id = $domainId`, { domainId })).toEqual([]);
    }
  });
});

describe('made-up values', () => {
  const { limit } = DIMENSIONS.network;

  it('fill a list to its limit and then share one row, so that it still adds up', async () => {
    const domainId = await newDomain();
    const add = async (names: string[]) => {
      const added = names.map((adNetwork) => session(domainId, clock.now(), { adNetwork }));
      await addSessions(deps, added);
      await flushTotals(deps, domainId);
    };
    await add(['g']);
    await add(range(limit + 49).map((index) => `made-up ${index}`));
    clock.advance(DAY);
    await add(['g', 'another']);

    const rows = await listed(domainId, 'network', '7d');
    expect(Object.keys(rows)).toHaveLength(limit + 1);
    expect(rows).toMatchObject({ g: [2, 2, 0], [OTHER_VALUES]: [51, 51, 0] });
    expect(sumBy(Object.values(rows), ([, clicks]) => clicks!)).toBe(limit + 52);

    clock.advance(35 * DAY);
    await stack.runJob('pruneTotals');
    await add(['d']);
    expect(await listed(domainId, 'network', '30d')).toEqual({ d: [1, 1, 0] });
  });

  it('leave the row that they were added to', async () => {
    const domainId = await newDomain();
    const flood = range(limit + 20).map((index) => session(domainId, NOW, { adNetwork: `made-up ${index}` }));
    await addSessions(deps, flood);
    await flushTotals(deps, domainId);
    await changeSessions(
      deps,
      flood.map((before) => ({ before, after: { ...before, adNetwork: null } })),
    );
    await flushTotals(deps, domainId);
    expect(await listed(domainId, 'network', 'today')).toEqual({ [NO_VALUE]: [limit + 20, limit + 20, 0] });
  });
});
