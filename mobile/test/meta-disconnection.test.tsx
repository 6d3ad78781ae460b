import { AdConnection, MetaProtection } from '@clickweir/contract';
import { screen } from 'expo-router/testing-library';
import { memoryRoutes } from './support/memory-routes';
import { sample } from './support/records';
import { press, runApp } from './support/run-app';

const app = runApp();

test('a disconnection on which Meta keeps failing names the ad set, and can be forced', async () => {
  const connection = sample(AdConnection, { platform: 'meta', status: 'connected', disconnecting: true });
  const adSet = { id: '1', name: 'Lookalikes', state: 'removing', message: null };
  memoryRoutes.listConnections = () => ({
    items: [connection],
    nextCursor: null,
    platformsSetUp: ['meta'],
    grants: [],
  });
  memoryRoutes.getMetaStatus = () => ({ pages: [], protection: sample(MetaProtection, { state: 'failed' }) });
  memoryRoutes.listMetaAdSets = () => ({ items: [adSet], nextCursor: null });
  memoryRoutes.disconnect = () => undefined;
  await app.open('/connect');

  expect(screen.getByText('Lookalikes')).toBeVisible();
  await press('Disconnect anyway');
  expect(app.api.callsTo('disconnect')).toMatchObject([{ input: { query: { force: true } } }]);
});
