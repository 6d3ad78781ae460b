import type { SimulatedCampaign } from '../traffic/visit';
import type { SeedChoices } from './domain';

export interface Client {
  name: string;
  hostname: string;
  timeZone: string;
  currency?: string;
  /** Left out for a client who has yet to install the snippet. */
  traffic?: SeedChoices;
}

const search = (id: number, name: string, ...keywords: string[]): SimulatedCampaign => ({
  platform: 'google',
  id: String(2_200_000_000 + id),
  name,
  keywords,
});

const BRAZIL = { timeZone: 'America/Sao_Paulo', currency: 'BRL' };

/** The agency's clients beside the Outfitter. */
export const CLIENTS: Client[] = [
  {
    ...BRAZIL,
    name: 'Chaveiro',
    hostname: 'chaveiro.example',
    traffic: {
      market: 'BR',
      visitsPerDay: 60,
      fraudLevel: 2,
      campaigns: [
        search(1, 'Pesquisa: emergência', 'chaveiro 24 horas', 'chaveiro perto de mim'),
        search(2, 'Pesquisa: serviços', 'troca de fechadura', 'cópia de chave'),
      ],
    },
  },
  {
    ...BRAZIL,
    name: 'Pousada',
    hostname: 'pousada.example',
    traffic: { market: 'BR', campaigns: [search(3, 'Pesquisa: reservas', 'pousada na praia', 'pousada barata')] },
  },
  {
    name: 'Dental clinic',
    hostname: 'dental.example',
    timeZone: 'America/Chicago',
    traffic: { fraudLevel: 0.5, campaigns: [search(4, 'Search: patients', 'dentist near me', 'teeth whitening')] },
  },
  {
    name: 'Plumbing',
    hostname: 'plumbing.example',
    timeZone: 'America/Denver',
    traffic: { fraudLevel: 3, campaigns: [search(5, 'Search: call-outs', 'emergency plumber', 'blocked drain')] },
  },
  {
    name: 'Law office',
    hostname: 'law.example',
    timeZone: 'America/New_York',
    traffic: { fraudLevel: 2.5, campaigns: [search(6, 'Search: claims', 'injury lawyer', 'accident claim')] },
  },
  {
    name: 'Florist',
    hostname: 'florist.example',
    timeZone: 'America/Los_Angeles',
    traffic: { fraudLevel: 0.3, campaigns: [search(7, 'Search: delivery', 'flower delivery', 'wedding flowers')] },
  },
  {
    name: 'Movers',
    hostname: 'movers.example',
    timeZone: 'America/Chicago',
    traffic: { fraudLevel: 1.5, campaigns: [search(8, 'Search: quotes', 'moving company', 'piano movers')] },
  },
  {
    name: 'Roofing',
    hostname: 'roofing.example',
    timeZone: 'America/New_York',
    traffic: { fraudLevel: 2, campaigns: [search(9, 'Search: repairs', 'roof repair', 'new roof cost')] },
  },
  {
    name: 'Bike shop',
    hostname: 'bikes.example',
    timeZone: 'America/Los_Angeles',
    traffic: { fraudLevel: 0.7, campaigns: [search(10, 'Search: bikes', 'electric bike', 'bike repair')] },
  },
  {
    name: 'Towing',
    hostname: 'towing.example',
    timeZone: 'America/Phoenix',
    traffic: { fraudLevel: 4, campaigns: [search(11, 'Search: roadside', 'tow truck', 'roadside help')] },
  },
  { name: 'Bakery', hostname: 'bakery.example', timeZone: 'America/New_York' },
];
