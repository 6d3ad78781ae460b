import { AdConnection } from '@clickweir/contract';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { memoryRoutes } from './support/memory-routes';
import { sample } from './support/records';
import { press, runApp, settle } from './support/run-app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({ makeRedirectUri: ({ path }) => `clickweir://${path}` }));

const RETURN = 'connect/return?claim=once';
const SUCCESS = { type: 'success', url: `clickweir://${RETURN}#_=_` };

const app = runApp();

test.each([
  ["only as the sheet's result", false, SUCCESS],
  ['only as a link, with the sheet dismissed', true, { type: 'dismiss' }],
  ['both ways', true, SUCCESS],
])('a claim that arrives %s is redeemed once, and opens the picker', async (_, comesAsLink, result) => {
  const { api, records } = app;
  api.delays.claimConnection = 50;
  memoryRoutes.listConnections = () => ({
    items: connections,
    nextCursor: null,
    platformsSetUp: ['google'],
    grants: [],
  });
  memoryRoutes.claimConnection = () => connections[connections.push(connection) - 1];
  const connections = [];
  const connection = sample(AdConnection, {
    domainId: records.domains[0].id,
    platform: 'google',
    externalAccountId: null,
  });
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
    if (comesAsLink) router.navigate(`/${RETURN}`);
    return result;
  });

  await app.open('/connect');
  await press('Connect Google Ads');
  await settle(100);

  expect(api.callsTo('claimConnection').map(({ input }) => input.body)).toEqual([{ claim: 'once' }]);
  expect(app.path()).toBe('/connect/accounts');
  await press('Back');
  expect(app.path()).toBe('/connect');
});
