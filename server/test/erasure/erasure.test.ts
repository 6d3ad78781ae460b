import { randomUUID } from 'node:crypto';
import { map } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { sendFakeClick, sendHit } from '../../../dev/support/hits';
import { DAY, MINUTE } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import { modules } from '../../src/modules';
import { UNKNOWN_NETWORK } from '../../src/protection/network/facts';
import { unpackHistory } from '../../src/protection/scoring/history/packed-history';
import { addSite } from '../collect/site';
import { furnishedUser, LEAD_ANSWERS } from '../support/furnished-user';
import { tablesHolding } from '../support/tables';
import { useStack } from '../support/use-stack';

const lookup = (ip: string) => ({
  ...UNKNOWN_NETWORK,
  city: ip.startsWith('192.0.2.') ? 'Rackton' : `Town of ${ip.split('.')[3]}.`,
  isp: `Carrier of ${ip.split('.')[3]}.`,
  flags: { ...UNKNOWN_NETWORK.flags, hosting: ip.startsWith('192.0.2.') },
});
const stack = await useStack({ deps: { network: { lookup, use() {} } } });
const { clock, deps } = stack;
const holding = (marks: unknown[]) => tablesHolding(deps.db, marks);
const rowsOf = (table: string, domainId: string) =>
  select(deps.db, `select * from ${table} where domain_id = $domainId order by 2`, { domainId });
const historiesOf = async (domainId: string) => (await rowsOf('click_histories', domainId)).filter(({ key }) => key);

test('an erased lead is in no table', async () => {
  const { user, ids } = await furnishedUser(stack, 'leads.example');
  const params = { id: ids.leads };
  await user.call('labelLead', { params, body: { label: 'real' }, headers: { 'Idempotency-Key': 'label' } });
  const marks = [ids.leads, ...LEAD_ANSWERS.full_name.split(' '), LEAD_ANSWERS.phone_number.slice(-8)];
  expect(await holding(marks)).toEqual(expect.arrayContaining(['leads', 'notifications', 'idempotency_keys']));

  await user.call('eraseLead', { params });
  expect(await holding(marks)).toEqual([]);
});

/** An offender who lands before consent, consents, converts and clicks again, on a domain with a record of every kind. */
async function leaveMarks(number: number) {
  const { user, domain } = await furnishedUser(stack, `shop${number}.example`);
  const query = { domainId: domain.id };
  const othersHistories = await historiesOf(domain.id);
  const ip = `203.0.113.${number}`;
  const [path, keyword, campaign, referrer, gclid, conversion, device] = Array.from({ length: 7 }, () => randomUUID());
  const [traits, fbp, userAgent] = [
    `5eed${number}beef`,
    `fb.1.1700000000000.${number}98765`,
    `HeadlessChrome/${number}.7.7`,
  ];
  const find = async () => (await user.call('listVisitors', { query: { ...query, q: ip } })).items[0];
  const read = async () => user.call('getVisitor', { params: { id: (await find()).id }, query });

  const url = `/${path}?gbraid=shared&utm_term=${keyword}&utm_campaign=${campaign}`;
  const view = await sendHit(stack.url, domain, { ip, userAgent, url, referrer: `https://${referrer}.example/` });
  const early = (await read()).deviceFingerprint;
  const known = { ip, userAgent, device, traits, fbp, timeZone: 'Asia/Thimphu' };
  await sendHit(stack.url, domain, { ...known, url, type: 'engagement', view, seconds: 40, interactions: 9 });
  await sendHit(stack.url, domain, { ...known, url, type: 'conversion', view, id: conversion });
  await sendFakeClick(stack.url, domain, { ...known, url: `/${path}?gclid=${gclid}`, browser: { webdriver: true } });
  await stack.runDueJobs();
  const totals = async () => (await user.call('getDashboard', { query: { ...query, range: '30d' } })).totals;
  expect(await totals()).toMatchObject({ adClicks: 4 });

  const { id, deviceFingerprint, sessions } = await read();
  const place = [`Town of ${number}.`, `Carrier of ${number}.`, known.timeZone];
  const ids = [id, ...map(sessions, 'id'), gclid, conversion, fbp];
  const marks = [...place, ...ids, early.slice(4), deviceFingerprint, traits, userAgent];
  for (const mark of marks.filter((each) => each !== fbp)) expect(await holding([mark]), mark).not.toEqual([]);
  return { user, query, id, ip, marks, values: [path, keyword, campaign, referrer], totals, othersHistories };
}

test('an erased visitor is in no table, but for the block of its address', async () => {
  const { user, query, id, ip, marks, values, totals, othersHistories } = await leaveMarks(201);
  await user.call('eraseVisitor', { params: { id }, query });
  await stack.runDueJobs();

  expect(await totals()).toMatchObject({ adClicks: 2, fakeClicks: 1 });
  expect(await holding([...marks, ...values])).toEqual([]);
  expect(await historiesOf(query.domainId)).toEqual(othersHistories);
  expect(await holding([ip])).toEqual(['blocks', 'exclusion_periods', 'google_entries']);
});

describe.each([
  ['a /24', '192.0.2.7', '192.0.2.8'],
  ['a /64', '2001:db8:1:2::7', '2001:db8:1:2::8'],
  ['one address', '198.51.100.7', '198.51.100.7'],
])('of two offenders in %s', (_, ...addresses) => {
  test.each([0, 1])('erasing number %i leaves the block, history and notification of the other', async (erased) => {
    const user = await stack.addUser();
    const site = await addSite(stack, user);
    const domainId = site.domain.id;
    for (const ip of addresses) {
      clock.advance(MINUTE);
      await site.fakeClick({ ip, device: randomUUID(), traits: 'a1b2c3d4' });
    }
    const offenders = (await site.visitors()).reverse();
    const [gone, kept] = [offenders[erased], offenders[1 - erased]];
    const [page, blocks] = [await site.visitor(kept.id), map(await site.blocks(), 'value')];
    const records = async () => (await historiesOf(domainId)).flatMap((row) => unpackHistory(row).records);
    const keptRecords = (await records()).filter(({ serial }) => serial !== erased);
    expect(keptRecords.length).toBeGreaterThan(1);

    await user.call('eraseVisitor', { params: { id: gone.id }, query: { domainId } });

    expect(await holding([gone.id])).toEqual([]);
    expect((await site.visitor(kept.id)).sessions).toEqual(page.sessions);
    expect(map(await site.blocks(), 'value')).toEqual(blocks);
    expect(await records()).toEqual(keptRecords);
    expect(await rowsOf('block_periods', domainId)).toMatchObject([{ offences: [{ visitorId: kept.id }] }]);
    expect(await site.visitors({ q: kept.city })).toMatchObject([{ id: kept.id }]);
    expect((await user.call('listNotifications')).items).toMatchObject([{ kind: 'blockAdded', targetId: kept.id }]);
  });
});

test('a visitor past retention is in no table', async () => {
  const { ip, marks } = await leaveMarks(202);
  const scheduled = modules
    .flatMap(({ jobs = [] }) => jobs)
    .filter(({ name }) => /^(expire|prune|housekeeping|scheduleMeta)/.test(name));
  // Its block ends first, and the record of that is kept as long as a visit is.
  for (const days of [31, 92]) {
    clock.advance(days * DAY);
    for (const { name } of scheduled) await stack.runJob(name);
    await stack.runDueJobs();
  }
  expect(await holding([ip, ...marks])).toEqual([]);
});
