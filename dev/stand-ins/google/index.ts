import express from 'express';
import { listen, type Listening } from '../../support/listen';
import { Account, newId } from './account';
import { adsApi } from './ads-api';
import { oauth, OAUTH_CLIENT } from './oauth';
import { LIKELY_BEHAVIOURS, revokeTokens, type Person, type World } from './world';

export type { Account } from './account';
export { CONTRARY_BEHAVIOURS, LIKELY_BEHAVIOURS, type Fault, type Person } from './world';

export interface GoogleStandIn extends World, Listening {
  /** The settings that point the real client here. */
  settings: Record<string, string>;
  addAccount(facts?: Partial<Account>): Account;
  /** The consent page offers everyone who was added. */
  addPerson(facts: Partial<Person> & Pick<Person, 'accounts'>): Person;
  /** Ends all the person's tokens. The server learns of it with its next call. */
  revoke(person: Person): void;
}

/** Google's OAuth endpoints and Ads API, refusing what they refuse. */
export async function startGoogleStandIn(port = 0): Promise<GoogleStandIn> {
  const app = express();
  const listening = await listen(app, port);
  const standIn: GoogleStandIn = {
    ...listening,
    accounts: [],
    people: [],
    behaviours: { ...LIKELY_BEHAVIOURS },
    faults: [],
    calls: [],
    hanging: [],
    pageSize: 10_000,
    clock: null,
    isInTesting: false,
    isRetired: false,
    refreshTokens: new Map(),
    accessTokens: new Map(),
    settings: {
      GOOGLE_CLIENT_ID: OAUTH_CLIENT.id,
      GOOGLE_CLIENT_SECRET: OAUTH_CLIENT.secret,
      GOOGLE_ADS_URL: listening.url,
      GOOGLE_AUTH_URL: `${listening.url}/auth`,
      GOOGLE_TOKEN_URL: `${listening.url}/token`,
      GOOGLE_REVOKE_URL: `${listening.url}/revoke`,
    },
    addAccount(facts) {
      const account = Object.assign(new Account(), facts);
      standIn.accounts.push(account);
      return account;
    },
    addPerson(facts) {
      const id = newId();
      const person = { id, email: `advertiser-${id}@google.example`, readOnly: false, ...facts };
      standIn.people.push(person);
      return person;
    },
    revoke: (person) => revokeTokens(standIn, person),
  };
  app.use(oauth(standIn), adsApi(standIn)).get('/', (_request, response) => {
    response.json(
      standIn.accounts.map((account) => ({
        id: account.id,
        name: account.name,
        excluded: account.excluded(),
        excludedPlacements: account.excludedPlacements(),
      })),
    );
  });
  return standIn;
}
