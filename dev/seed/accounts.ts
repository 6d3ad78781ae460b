import type { Plan } from '@clickweir/contract';
import { SHOP_HOSTNAME } from '../shop/shop';
import type { SignedInUser } from '../support/installation';
import type { Stack } from '../support/stack';
import type { SimulatedCampaign } from '../traffic';
import { seedDomain, type SeededDomain } from './domain';
import { seedMeta } from './meta';
import { DEMO_PLACEMENTS } from './placements';

export const loginOf = (plan: Plan): string => `${plan}@clickweir.example`;

const LOCKSMITH: SimulatedCampaign[] = [
  {
    platform: 'google',
    id: '2200000001',
    name: 'Pesquisa: emergência',
    keywords: ['chaveiro 24 horas', 'chaveiro perto de mim'],
  },
  {
    platform: 'google',
    id: '2200000002',
    name: 'Pesquisa: serviços',
    keywords: ['troca de fechadura', 'cópia de chave'],
  },
];

/** One login for each plan: a newcomer, an owner with the demo shop, and an agency. Gives the demo shop's domain. */
export async function seedAccounts(stack: Stack, days?: number): Promise<SeededDomain> {
  const { google, meta } = stack;
  const userOn = (plan: Plan): Promise<SignedInUser> => stack.addUser({ email: loginOf(plan), plan });
  const [, owner, agency] = await Promise.all([userOn('free'), userOn('pro'), userOn('enterprise')]);

  const outfitter = google.addAccount({ name: 'Outfitter', timeZone: 'America/New_York' });
  const locksmith = google.addAccount({ name: 'Chaveiro', currency: 'BRL', timeZone: 'America/Sao_Paulo' });
  const former = google.addAccount({ name: 'Former client', status: 'CANCELED' });
  const clients = [outfitter, locksmith, former, google.addAccount({ name: 'New client' })];
  const person = google.addPerson({
    email: 'agency@google.example',
    accounts: [google.addAccount({ name: 'Agency', clients })],
  });
  for (const address of ['198.51.100.201', '198.51.100.202']) outfitter.exclude(address);

  const [shop, withMeta] = await Promise.all([
    seedDomain(stack, owner, { days, hostname: SHOP_HOSTNAME, displayName: 'Demo shop', placements: DEMO_PLACEMENTS }),
    seedDomain(stack, agency, {
      days,
      seed: 2,
      hostname: 'outfitter.example',
      displayName: 'Outfitter',
      account: outfitter,
      person,
    }),
  ]);
  await seedMeta(meta, agency, withMeta.domain, withMeta.visits);
  const brazil = { market: 'BR', campaigns: LOCKSMITH, visitsPerDay: 60, fraudLevel: 2 } as const;
  await seedDomain(stack, agency, {
    ...brazil,
    days,
    seed: 3,
    hostname: 'chaveiro.example',
    displayName: 'Chaveiro',
    account: locksmith,
    person,
  });
  return shop;
}
