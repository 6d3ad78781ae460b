import { randomUUID } from 'node:crypto';
import { sumBy } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { CHROME, HEADLESS_CHROME, IPHONE } from '../../../dev/support/hits';
import { DAY, HOUR, SECOND } from '../../src/core/clock';
import { subscriptionsOf } from '../../src/core/events';
import { enqueue } from '../../src/core/jobs/job';
import { expireTraffic } from '../../src/protection/erasure/retention';
import { conversions, conversionsStored } from '../../src/protection/traffic/conversions';
import { useStack } from '../support/use-stack';
import { A_SERVER, codesOf, createShop, CUSTOMER, JUNK } from './shop';

const stack = await useStack();
const user = await stack.addUser({ plan: 'free' });
const newShop = (settings?) => createShop(stack, user, settings);

async function serverOf({ domain }) {
  const { serverKey } = await user.call('renewServerKey', { params: { id: domain.id } });
  const headers = { Authorization: `Bearer ${serverKey}` };
  return (body, domainId = domain.id) =>
    stack.anonymous.send('reportConversion', { query: { domainId }, body, headers });
}

describe('from the tracker', () => {
  test('a conversion is listed with its details, leads to its visit, and is announced once', async () => {
    const announced = [];
    subscriptionsOf(stack.deps).push(conversionsStored.subscribe(async (_deps, { rows }) => announced.push(...rows)));
    const shop = await newShop();
    await shop.convert({ orderId: 1001, value: 19.99, currency: 'brl', lead: CUSTOMER });
    await shop.convert({ orderId: ' 1001 ', value: 5, lead: JUNK }, { ip: '203.0.113.77' });

    const listed = await shop.list({ range: 'today' });
    expect(listed).toMatchObject([
      {
        orderId: '1001',
        valueMicros: 19_990_000,
        currency: 'BRL',
        name: CUSTOMER.name,
        fraudScore: 0,
        label: 'unreviewed',
      },
    ]);
    expect(await shop.list({ range: 'yesterday' })).toEqual([]);
    const { visit } = await user.call('getConversion', { params: { id: listed[0].id }, query: shop.query });
    expect(visit).toMatchObject({ ip: '203.0.113.9', adClick: true, keyword: 'locks' });
    expect(announced).toMatchObject([{ orderId: '1001', fraudScore: 0 }]);
  });

  test('a form from a server, seconds after landing, is fake and blocks the server', async () => {
    const shop = await newShop();
    await shop.convert({ orderId: 'spam' }, { ip: A_SERVER, seconds: 4 });
    expect(await shop.find('spam')).toMatchObject({ fraudScore: 85 });
    expect(await shop.blocked()).toEqual([A_SERVER]);
  });

  test('junk answers count against the conversion and its visit, however long the visitor read', async () => {
    const shop = await newShop();
    const send = await shop.land();
    await send({ conversion: { orderId: 'junk', lead: JUNK }, seconds: 60, interactions: 20 });
    const junk = await shop.find('junk');
    expect(codesOf(junk)).toEqual(['email_disposable', 'name_placeholder']);
    expect([junk.fraudScore, sumBy(junk.reasons, 'points')]).toEqual([100, 100]);
    expect(codesOf((await shop.sessions())[0])).toEqual(['junk_answers', 'read']);
  });

  test("a device's ninth conversion is fake, also within one visit and one batch", async () => {
    const shop = await newShop();
    const send = await shop.land({ device: 'one' });
    await Promise.all(Array.from({ length: 9 }, () => send({})));
    expect((await shop.list()).map(codesOf)).toEqual(Array(9).fill(['repeat_conversions']));
  });

  test('a customer who keeps reopening the thank-you page is not taken for a form spammer', async () => {
    const shop = await newShop({ shareVerdict: true });
    await shop.convert({ orderId: 'A' }, { device: 'one' });
    for (let reopened = 0; reopened < 6; reopened += 1) {
      stack.clock.advance(3 * HOUR);
      const answer = await shop.convert({ orderId: 'A' }, { device: 'one', url: '/thanks', seconds: 0 });
      expect(await answer.text()).toBe('real');
    }
  });

  test('a lead that waited for consent joins its conversion, and the score follows the visit', async () => {
    const shop = await newShop();
    const [send, id] = [await shop.land(), randomUUID()];
    await send({ id });
    await send({ id, device: 'consented', conversion: { lead: CUSTOMER } });
    expect(await shop.list()).toMatchObject([{ name: CUSTOMER.name, fraudScore: 0 }]);
    await send({ type: 'engagement', browser: { webdriver: true } });
    expect(await shop.list()).toMatchObject([{ fraudScore: 100 }]);
  });

  test('a contact that was marked Fake is known again from any address', async () => {
    const shop = await newShop();
    await shop.convert({ orderId: 'first', lead: CUSTOMER });
    await shop.label('first', 'fake');
    await shop.convert({ orderId: 'again', lead: CUSTOMER }, { ip: '198.51.100.8' });
    expect(codesOf(await shop.find('again'))).toEqual(['contact_marked_fake', 'contact_repeated']);
  });

  test.each([
    [{ value: -1 }, 'conversion.value'],
    [{ currency: 'R$' }, 'conversion.currency'],
    [{ orderId: 'x'.repeat(101) }, 'conversion.orderId'],
  ])('%j is refused by name', async (conversion, field) => {
    const answer = await (await newShop()).convert(conversion);
    expect(await answer.json()).toMatchObject({ status: 422, errors: [{ field }] });
  });
});

test('the page is told the verdict only where the domain shares it', async () => {
  const shop = await newShop();
  const told = async (...given) => (await shop.convert(...given)).text();
  expect(await told({ lead: JUNK })).toBe('');
  await shop.change({ shareVerdict: true });
  expect(await told({ lead: CUSTOMER }, { ip: '198.51.100.1' })).toBe('real');
  expect(await told({ lead: JUNK }, { ip: '198.51.100.2' })).toBe('fake');
  expect(await told({}, { ip: '198.51.100.3', userAgent: HEADLESS_CHROME })).toBe('fake');
});

test("a spammer who guesses an order id does not spoil the customer's verdict or score", async () => {
  const shop = await newShop({ shareVerdict: true });
  const [orderId, ip] = ['1002', '198.51.100.1'];
  await shop.convert({ orderId, lead: JUNK }, { ip: A_SERVER, seconds: 4, device: 'spammer' });
  expect(await (await shop.convert({ orderId }, { ip, device: 'customer' })).text()).toBe('real');

  const report = await serverOf(shop);
  expect(await (await report({ orderId, ip, lead: CUSTOMER })).json()).toMatchObject({ fraudScore: 0 });
  expect(await shop.blocked()).toEqual([A_SERVER]);
});

describe("from the site's server", () => {
  test('a conversion finds its visit by click id, or by address and browser when only one fits', async () => {
    const shop = await newShop();
    const report = await serverOf(shop);
    await shop.land({ url: '/?gclid=known', ip: '198.51.100.5' });
    await shop.land({ userAgent: CHROME });
    await shop.land({ userAgent: IPHONE });
    const converted = async () => (await shop.sessions()).filter((each) => each.converted).length;

    await report({ ip: '203.0.113.9' });
    expect(await converted()).toBe(0);
    await report({ ip: '203.0.113.9', userAgent: IPHONE });
    await report({ gclid: 'known' });
    expect([await converted(), (await shop.list()).length]).toEqual([2, 3]);
  });

  test("it adds the lead to the tracker's conversion of the same order", async () => {
    const shop = await newShop();
    await shop.convert({ orderId: 'A', value: 10 });
    const answer = await (await serverOf(shop))({ orderId: 'A', lead: JUNK });
    expect(await answer.json()).toMatchObject({ orderId: 'A', fraudScore: 100 });
    expect(await shop.list()).toMatchObject([{ name: JUNK.name, valueMicros: 10e6 }]);
    expect(codesOf((await shop.sessions())[0])).toEqual(['junk_answers']);
  });

  test('without a visit its address is judged, and the key opens no other domain', async () => {
    const report = await serverOf(await newShop());
    expect(codesOf(await (await report({ ip: A_SERVER })).json())).toEqual(['hosting']);
    expect((await report({ ip: 'nowhere' })).status).toBe(422);
    expect((await report({}, (await newShop()).domain.id)).status).toBe(404);
  });
});

describe('labels', () => {
  test('Fake removes the goodwill and blocks from now, and Real lifts the block', async () => {
    const shop = await newShop();
    const fakeClicks = async () =>
      (await user.call('getDashboard', { query: { ...shop.query, range: '7d' } })).totals.fakeClicks;
    await shop.convert({ orderId: 'A' }, { device: 'one' });
    stack.clock.advance(2 * DAY);

    expect(await shop.label('A', 'fake')).toMatchObject({ label: 'fake', fraudScore: 0 });
    const expiresAt = new Date(+stack.clock.now() + 30 * DAY).toISOString();
    expect(await shop.blocks()).toMatchObject([
      { value: '203.0.113.9', source: 'auto', reason: 'marked_fake', expiresAt },
    ]);
    expect(await fakeClicks()).toBe(1);
    await shop.click({ device: 'one', ip: '198.51.100.6' });
    expect((await shop.sessions()).flatMap(codesOf)).not.toContain('customer');

    await shop.label('A', 'real');
    expect([await shop.blocked(), await fakeClicks()]).toEqual([[], 0]);
  });

  test('Real clears a visit that was caught, and Undo brings its verdict back', async () => {
    const shop = await newShop();
    await shop.convert({ orderId: 'A' }, { ip: A_SERVER, seconds: 4 });
    await shop.label('A', 'real');
    expect(await shop.blocked()).toEqual([]);
    stack.clock.advance(SECOND);
    await shop.label('A', 'unreviewed');
    expect(await shop.blocked()).toEqual([A_SERVER]);
  });

  test('Fake blocks a visitor who came without an ad, until it is undone', async () => {
    const shop = await newShop();
    await shop.convert({ orderId: 'A' }, { url: '/contact' });
    await Promise.all([shop.label('A', 'fake'), shop.label('A', 'fake')]);
    expect(await shop.blocked()).toEqual(['203.0.113.9']);
    await shop.label('A', 'unreviewed');
    expect(await shop.blocked()).toEqual([]);
  });

  test('Fake blocks nobody with auto-block off, on the allowlist, or at a private address', async () => {
    const [off, on] = [await newShop({ autoBlock: false }), await newShop()];
    await user.call('createAllowlistEntry', { body: { ...on.query, kind: 'ip', value: '198.51.100.9' } });
    for (const [shop, ip] of [
      [off, '203.0.113.9'],
      [on, '198.51.100.9'],
      [on, '10.0.0.7'],
    ]) {
      await shop.convert({ orderId: ip }, { ip });
      await shop.label(ip, 'fake');
      expect(await shop.blocked()).toEqual([]);
    }
  });
});

test('the export keeps what visitors typed as text', async () => {
  const shop = await newShop();
  await shop.convert({ orderId: '=1+1', value: 12.5, currency: 'USD', lead: CUSTOMER });
  const file = await (await user.send('exportConversions', { query: shop.query })).text();
  expect(file).toContain(`,'=1+1,12.5,USD,Maya Okafor,maya.okafor@gmail.com,,Can you come on Friday?,0,unreviewed,no`);
});

test('a conversion is erased by itself, with its visitor, or by age', async () => {
  const shop = await newShop();
  const { query } = shop;
  await shop.convert({ orderId: 'alone', lead: CUSTOMER });
  await shop.convert({ orderId: 'with visitor' }, { ip: '198.51.100.4' });
  await shop.convert({ orderId: 'old' }, { ip: '198.51.100.5' });
  await (
    await serverOf(shop)
  )({ orderId: 'old, without a visit' });
  const left = () => conversions(stack.deps.db).count({ where: query });

  await user.call('eraseConversion', { params: { id: (await shop.find('alone')).id }, query });
  const { visit } = await user.call('getConversion', { params: { id: (await shop.find('with visitor')).id }, query });
  await user.call('eraseVisitor', { params: { id: visit.visitorId }, query });
  expect(await left()).toBe(2);

  stack.clock.advance(91 * DAY);
  await enqueue(stack.deps, expireTraffic, {});
  await stack.runDueJobs();
  expect(await left()).toBe(0);
});
