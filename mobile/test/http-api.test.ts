import Constants from 'expo-constants';
import { httpApi } from '@/services/http-api';
import { serverUrl } from '@/services/server-url';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test.each([
  ['https://ads.shop.example/', undefined, 'https://ads.shop.example'],
  ['https://ads.shop.example', '192.168.1.20:8081', 'https://ads.shop.example'],
  ['http://localhost:3000', '192.168.1.20:8081', 'http://192.168.1.20:3000'],
])('a phone given %s, with its bundle from %s, calls %s', (apiUrl, hostUri, expected) => {
  Constants.expoConfig = { extra: { apiUrl }, hostUri };
  expect(serverUrl()).toBe(expected);
});

const problem = (status, code) => JSON.stringify({ type: 'about:blank', title: code, status, code });

test.each([
  [409, problem(409, 'duplicate_block'), 'duplicate_block'],
  [409, problem(409, 'a_code_of_a_newer_server'), 'internal_error'],
  [200, '<html>Sign in to this Wi-Fi</html>', 'bad_answer'],
  [401, '<html>Proxy sign-in</html>', 'bad_answer'],
  [413, '<html>Too large</html>', 'too_large'],
  [502, '<html>Bad gateway</html>', 'unavailable'],
])('a %d with %s is the failure %s', async (status, body, code) => {
  globalThis.fetch = async () => ({ status, ok: status === 200, text: async () => body });
  const outcome = await httpApi('http://localhost').call({ name: 'getMe', input: {} }, { token: 'token' });
  expect(outcome).toMatchObject({ ok: false, error: { code } });
});
