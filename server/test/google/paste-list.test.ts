import { expect, it } from 'vitest';
import { connectGoogle } from '../../../dev/support/connect-google';
import { addresses, statesOf, useGoogleStack } from './support';

const { addSite, clock, google, wait } = await useGoogleStack();
const pasted = ({ user, domainId }, list = 'addresses') => user.call('getPasteList', { query: { domainId, list } });

it("writes the blocks in force as Google's box takes them, and confirms none", async () => {
  const site = await addSite();
  const { user, domainId } = site;
  for (const value of ['203.0.113.9', '198.51.100.0/24', '192.0.2.0/30', '2001:db8::1', '2001:db8:1::/64']) {
    await site.block(value);
  }
  await user.call('createBlock', { body: { domainId, kind: 'device', value: '0123456789abcdef' } });
  await site.allow('192.0.2.1');
  await site.unblock(await site.block('203.0.113.10'));
  await site.autoBlock(['203.0.113.11'], { expiresAt: clock.now() });
  const states = await statesOf(site);

  const { lines, leftOut } = await pasted(site);
  expect(lines.toSorted()).toEqual([
    '192.0.2.0',
    '192.0.2.2/31',
    '198.51.100.*',
    '2001:db8:0:0:0:0:0:1',
    '2001:db8:1:0:0:0:0:0/64',
    '203.0.113.9',
  ]);
  expect(leftOut).toBe(0);
  expect(await statesOf(site)).toEqual(states);
});

it('begins with what a connection would send, fills 500 lines, and counts the rest', async () => {
  const site = await addSite();
  await site.block('203.0.113.9');
  const offenders = addresses(1100);
  await site.autoBlock(offenders);

  const { lines, leftOut } = await pasted(site);
  expect(lines).toEqual(['203.0.113.9', ...offenders.slice(-499).reverse()]);
  expect(leftOut).toBe(601);

  const { account } = await connectGoogle(site.user, google, site.domainId);
  await wait();
  await wait();
  expect(account.excluded().toSorted()).toEqual(lines.slice(0, 480).toSorted());
});

it('lists the excluded placements of every kind, less those that were undone', async () => {
  const site = await addSite();
  const { user, domainId } = site;
  const channel = `UC${'a'.repeat(22)}`;
  const values = ['https://www.Games.example/', '2-com.example.game', channel, 'youtu.be/abcdefghijk', 'kept.example'];
  await user.call('excludePlacements', { body: { domainId, values } });
  await user.call('removePlacementExclusions', { body: { domainId, values: ['kept.example'] } });
  expect((await pasted(site, 'placements')).lines).toEqual([
    'games.example',
    'mobileapp::2-com.example.game',
    `youtube.com/channel/${channel}`,
    'youtube.com/video/abcdefghijk',
  ]);
});
