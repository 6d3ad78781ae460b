import { expect, test } from 'vitest';
import { connectGoogle } from '../../../dev/support/connect-google';
import { DAY, HOUR, MINUTE } from '../../src/core/clock';
import { conversions } from '../../src/protection/traffic/conversions';
import { useGoogleStack } from '../google/support';
import { createShop } from './shop';

const stack = await useGoogleStack();
const { google, clock, wait } = stack;
const user = await stack.addUser();

async function connectedShop({ enabled = true } = {}) {
  const shop = await createShop(stack, user);
  const connected = await connectGoogle(user, google, shop.domain.id);
  const { account } = connected;
  const configure = (body) => user.call('updateRetractionSetting', { body: { ...shop.query, ...body } });
  if (enabled) await configure({ enabled });
  return {
    ...shop,
    ...connected,
    configure,
    async fake(orderId, { isCounted = true, age = 2 * DAY } = {}) {
      await shop.convert({ orderId });
      if (isCounted) account.convert(orderId, clock.now());
      clock.advance(age);
      return shop.label(orderId ?? null, 'fake');
    },
    stateOf: async (orderId) => (await shop.find(orderId)).retraction,
    retracted: () => account.conversionActions[0].conversions.flatMap((each) => (each.retracted ? each.orderId : [])),
  };
}

test('nothing is retracted until the switch is on, and then the earlier fakes are too', async () => {
  const shop = await connectedShop({ enabled: false });
  await shop.fake('A');
  await wait(MINUTE);
  expect([shop.retracted(), await shop.stateOf('A')]).toEqual([[], null]);

  expect(await shop.configure({ enabled: true })).toMatchObject({ enabled: true, action: { name: 'Contact form' } });
  await shop.fake('B');
  await shop.fake('never counted', { isCounted: false });
  await shop.fake('a@b.example');
  await wait(MINUTE);
  expect(shop.retracted()).toEqual(['A', 'B']);
  expect((await shop.list()).map(({ retraction }) => retraction)).toEqual([
    'refused',
    'not_found',
    'retracted',
    'retracted',
  ]);
  expect(await shop.label('A', 'real')).toMatchObject({ retraction: 'retracted' });
});

test('Undo, or switching off, stops a retraction that waits', async () => {
  const shop = await connectedShop();
  expect(await shop.fake('A')).toMatchObject({ retraction: 'waiting' });
  expect(await shop.label('A', 'unreviewed')).toMatchObject({ retraction: null });
  await wait(MINUTE);
  await shop.fake('B');
  await shop.configure({ enabled: false });
  await wait(MINUTE);
  expect([shop.retracted(), await shop.stateOf('B')]).toEqual([[], null]);
});

test('a new conversion is tried again when it is a day old, and after an outage', async () => {
  const shop = await connectedShop();
  await shop.fake('A', { age: MINUTE });
  await wait(MINUTE);
  expect(await shop.stateOf('A')).toBe('too_recent');
  google.faults.push({ on: 'adjust', answer: 'drop', afterApplying: true, times: 1 });
  await wait(25 * HOUR);
  expect(await shop.stateOf('A')).toBe('waiting');
  await wait(HOUR);
  expect([shop.retracted(), await shop.stateOf('A')]).toEqual([['A'], 'retracted']);
});

test('one without an order id, or past the window, is never sent', async () => {
  const shop = await connectedShop();
  expect(await shop.fake(undefined, { isCounted: false })).toMatchObject({ retraction: 'no_order_id' });
  await shop.convert({ orderId: 'old' });
  await conversions(stack.deps.db).update({ createdAt: new Date(+clock.now() - 55 * DAY) }, { where: shop.query });
  expect(await shop.label('old', 'fake')).toMatchObject({ retraction: 'expired' });
  await wait(MINUTE);
  expect(google.calls.filter(({ kind }) => kind === 'adjust')).toEqual([]);
});

test('a refusal leaves the connection working, and the same rows download as a file', async () => {
  const shop = await connectedShop();
  shop.account.takesAdjustments = false;
  await shop.convert({ orderId: 'real' });
  await shop.fake('A');
  await wait(MINUTE);
  expect(await shop.stateOf('A')).toBe('not_allowed');
  expect((await user.call('listConnections', { query: shop.query })).items).toMatchObject([{ status: 'connected' }]);

  const file = await (await user.send('exportConversionAdjustments', { query: shop.query })).text();
  expect(file.trim().split('\r\n')).toEqual([
    'Parameters:TimeZone=+0000',
    'Order ID,Conversion Name,Adjustment Time,Adjustment Type,Adjusted Value,Adjusted Value Currency',
    `A,Contact form,${clock.now().toISOString().slice(0, 19).replace('T', ' ')},RETRACT,,`,
  ]);
});

test('among several actions the user chooses, and only a tag’s action can be chosen', async () => {
  const shop = await connectedShop({ enabled: false });
  shop.account.conversionActions.push(
    { id: '2', name: 'Purchase', type: 'WEBPAGE', conversions: [] },
    { id: '3', name: 'From Analytics', type: 'GOOGLE_ANALYTICS_4_PURCHASE', conversions: [] },
  );
  for (const actionId of [undefined, '3']) {
    const refusal = await user.refusal('updateRetractionSetting', { body: { ...shop.query, enabled: true, actionId } });
    expect(refusal.errors).toMatchObject([{ field: 'actionId' }]);
  }
  expect(await shop.configure({ enabled: true, actionId: '2' })).toMatchObject({ action: { name: 'Purchase' } });
});
