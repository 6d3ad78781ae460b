import type { Plan } from '@clickweir/contract';
import { SHOP_HOSTNAME } from '../shop/shop';
import type { Stack } from '../support/stack';
import { addMember } from '../support/team';
import { CLIENTS } from './clients';
import { seedDomain, type SeedChoices, type SeededDomain } from './domain';
import { seedMeta } from './meta';
import { DEMO_PLACEMENTS } from './placements';

const SMALL_CLIENT_VISITS_PER_DAY = 25;

export const loginOf = (name: Plan | 'colleague' | 'client'): string => `${name}@clickweir.example`;

/** Seeds an agency with its first client, and gives the function that brings the other clients their traffic. */
async function seedAgency(stack: Stack, days: number | undefined): Promise<() => Promise<void>> {
  const { google, meta } = stack;
  const [agency, colleague, client] = await Promise.all([
    stack.addUser({ email: loginOf('enterprise'), plan: 'enterprise' }),
    stack.addUser({ email: loginOf('colleague'), plan: 'free' }),
    stack.addUser({ email: loginOf('client'), plan: 'free' }),
  ]);

  const outfitter = google.addAccount({ name: 'Outfitter', timeZone: 'America/New_York' });
  for (const address of ['198.51.100.201', '198.51.100.202']) outfitter.exclude(address);
  const others = CLIENTS.map(({ hostname, traffic, ...account }) => ({
    hostname,
    traffic,
    account: google.addAccount(account),
  }));
  const former = google.addAccount({ name: 'Former client', status: 'CANCELED' });
  const clients = [outfitter, ...others.map(({ account }) => account), former];
  const person = google.addPerson({
    email: 'agency@google.example',
    accounts: [google.addAccount({ name: 'Agency', clients })],
  });

  const first = { seed: 2, hostname: 'outfitter.example', displayName: 'Outfitter', account: outfitter };
  const { domain, visits } = await seedDomain(stack, agency, { ...first, days, person });
  await seedMeta(meta, agency, domain, visits);
  await addMember(agency, colleague, { role: 'manager', domainIds: null });
  await addMember(agency, client, { role: 'viewer', domainIds: [domain.id] });

  const waiting: SeedChoices[] = [];
  for (const [index, { hostname, traffic, account }] of others.entries()) {
    const added = await agency.addDomain({ hostname, displayName: account.name, timeZone: account.timeZone });
    if (traffic) waiting.push({ ...traffic, seed: index + 3, hostname, added, account });
  }
  return async () => {
    for (const choices of waiting) {
      await seedDomain(stack, agency, { visitsPerDay: SMALL_CLIENT_VISITS_PER_DAY, ...choices, days, person });
    }
  };
}

interface SeededAccounts {
  shop: SeededDomain;
  /** Left for after the start, which would otherwise wait for every client's traffic. */
  seedOtherClients: () => Promise<void>;
}

/** A newcomer, an owner with the demo shop, and an agency with a dozen clients, a colleague and a client's login. */
export async function seedAccounts(stack: Stack, days?: number): Promise<SeededAccounts> {
  const demoShop = { days, hostname: SHOP_HOSTNAME, displayName: 'Demo shop', placements: DEMO_PLACEMENTS };
  const [shop, seedOtherClients] = await Promise.all([
    stack.addUser({ email: loginOf('pro'), plan: 'pro' }).then((owner) => seedDomain(stack, owner, demoShop)),
    seedAgency(stack, days),
    stack.addUser({ email: loginOf('free'), plan: 'free' }),
  ]);
  return { shop, seedOtherClients };
}
