import { AdConnection } from '@clickweir/contract';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppRoot } from '@/components/frame/AppRoot';
import { createStore } from '@/store';
import { MemoryApi, PASSWORD } from './support/memory-api';
import { memoryRoutes } from './support/memory-routes';
import { phone } from './support/phone';
import { sample } from './support/records';
import { pass } from './support/run-store';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({ makeRedirectUri: ({ path }) => `clickweir://${path}` }));

const RETURN = 'connect/return?claim=once';
const SUCCESS = { type: 'success', url: `clickweir://${RETURN}#_=_` };

async function press(name?: string) {
  if (name) fireEvent.press(screen.getByRole('button', { name }));
  for (let step = 0; step < 4; step += 1) await act(() => pass(100));
}

test.each([
  ["only as the sheet's result", false, SUCCESS],
  ['only as a link, with the sheet dismissed', true, { type: 'dismiss' }],
  ['both ways', true, SUCCESS],
])('a claim that arrives %s is redeemed once, and opens the picker', async (_, comesAsLink, result) => {
  await phone.reset();
  const api = new MemoryApi();
  const { user, domains } = api.addUser('owner@shop.example');
  api.delays.claimConnection = 50;
  memoryRoutes.listConnections = () => ({ items: connections, nextCursor: null, platformsSetUp: ['google'] });
  memoryRoutes.claimConnection = () => connections[connections.push(connection) - 1];
  const connections = [];
  const connection = sample(AdConnection, { domainId: domains[0].id, platform: 'google', externalAccountId: null });
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
    if (comesAsLink) router.navigate(`/${RETURN}`);
    return result;
  });

  const store = createStore(api);
  const app = renderRouter({ appDir: './app', overrides: { _layout: () => <AppRoot store={store} /> } });
  await press();
  fireEvent.changeText(screen.getByLabelText('Email'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await press('Sign in');
  act(() => router.push('/connect'));
  await press();
  await press('Connect Google Ads');

  expect(api.callsTo('claimConnection').map(({ input }) => input.body)).toEqual([{ claim: 'once' }]);
  expect(app.getPathname()).toBe('/connect/accounts');
  await press('Back');
  expect(app.getPathname()).toBe('/connect');
});
