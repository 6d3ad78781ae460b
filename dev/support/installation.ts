import { randomUUID } from 'node:crypto';
import type { Domain, Locale, Plan, RouteBody, SignIn } from '@clickweir/contract';
import { createUser } from '../../server/src/accounts/users/commands';
import type { Dependencies } from '../../server/src/core/dependencies';
import { randomToken } from '../../server/src/core/secrets';
import type { StandIns } from '../stand-ins';
import { apiClient, type ApiClient } from './api-client';

export const TEST_PASSWORD = 'clickweir-dev';

/** The environment of a server on any port of loopback, whose every outside service is a stand-in. */
export function localEnvironment(databaseUrl: string, standIns: StandIns): Record<string, string> {
  return {
    ...standIns.settings,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    SECRET_KEY: randomToken(),
    TRUST_PROXY: 'loopback',
    SIGN_UP: 'open',
    NETWORK_LISTS_REFRESH: 'off',
  };
}

export interface SignedInUser extends SignIn, ApiClient {
  addDomain(body?: Partial<RouteBody<'createDomain'>>): Promise<Domain>;
}

export interface UserChoices {
  email?: string;
  plan?: Plan;
  locale?: Locale;
}

/** Makes a user as the admin command does, and signs them in through the API. */
export async function addUser(deps: Dependencies, serverUrl: string, choices: UserChoices = {}): Promise<SignedInUser> {
  const { email = `${randomUUID()}@clickweir.example`, plan = 'pro', locale = 'en' } = choices;
  await createUser(deps, email, { plan, locale, password: TEST_PASSWORD });
  const signIn = await apiClient(serverUrl).call('login', { body: { email, password: TEST_PASSWORD } });
  const api = apiClient(serverUrl, signIn.token);
  return {
    ...signIn,
    ...api,
    addDomain: (body) => api.call('createDomain', { body: { hostname: 'shop.example', displayName: 'Shop', ...body } }),
  };
}
