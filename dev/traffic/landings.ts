import type { Dice } from './dice';
import type { SimulatedCampaign, SimulatedVisit } from './visit';

export type Landing = Pick<SimulatedVisit, 'url' | 'referrer' | 'billed' | 'ad'>;

export const DEFAULT_CAMPAIGNS: SimulatedCampaign[] = [
  {
    platform: 'google',
    id: '2100000001',
    name: 'Search: running shoes',
    keywords: ['running shoes', 'trail shoes', 'marathon trainers', 'buy sneakers online', 'wide fit running shoes'],
  },
  {
    platform: 'google',
    id: '2100000002',
    name: 'Search: hiking',
    keywords: ['hiking boots', 'waterproof boots', 'walking shoes sale', 'shoe shop near me'],
  },
  { platform: 'meta', id: '120210000000000001', name: 'Spring collection', keywords: [] },
  { platform: 'google', id: '2100000003', name: 'Display: remarketing', keywords: [] },
];

export const PATHS = ['/', '/products', '/sale', '/products/new', '/reviews', '/delivery', '/contact'];
const SITES = ['news.example', 'puzzles.example', 'weather.example', 'recipes.example', 'free-games.example'];
const META_PLACES = [
  { source: 'ig', placement: 'Instagram_Feed', referrer: 'https://l.instagram.com/' },
  { source: 'fb', placement: 'Facebook_Mobile_Feed', referrer: 'https://m.facebook.com/' },
  { source: 'an', placement: 'an', referrer: '' },
];
const UNPAID = [
  { query: '', referrer: 'https://www.google.com/' },
  { query: '', referrer: '' },
  { query: '?utm_source=newsletter&utm_medium=email&utm_campaign=weekly-offers', referrer: '' },
  { query: '', referrer: 'https://www.bing.com/' },
  { query: '?utm_source=instagram&utm_medium=social&utm_campaign=bio-link', referrer: 'https://l.instagram.com/' },
  { query: '?utm_source=partner-blog&utm_medium=referral', referrer: 'https://blog.example/best-shops' },
];

const isDisplay = ({ platform, keywords }: SimulatedCampaign): boolean =>
  platform === 'google' && keywords.length === 0;

export function adLanding(dice: Dice, hostname: string, campaigns: SimulatedCampaign[], shownOn?: string): Landing {
  const campaign = (shownOn && campaigns.find(isDisplay)) || dice.favour(campaigns);
  const keyword = campaign.keywords.length > 0 ? dice.favour(campaign.keywords) : null;
  const clickId = dice.hex(32);
  const landing = (referrer: string, parameters: Record<string, string>): Landing => {
    const query = new URLSearchParams({ ...parameters, utm_campaign: campaign.name });
    const url = `https://${hostname}${dice.favour(PATHS.slice(0, 4))}?${query}`;
    return { url, referrer, billed: true, ad: { campaign, keyword, clickId } };
  };

  if (campaign.platform === 'meta') {
    const { source, placement, referrer } = dice.favour(META_PLACES);
    const tags = { utm_source: source, utm_medium: 'paid_social', utm_id: campaign.id };
    return landing(referrer, { fbclid: clickId, ...tags, cw_net: source, cw_plc: placement });
  }
  const tags = { gclid: clickId, gad_campaignid: campaign.id, utm_source: 'google', utm_medium: 'cpc' };
  if (keyword)
    return landing('https://www.google.com/', { ...tags, utm_term: keyword, cw_net: dice.chance(0.85) ? 'g' : 's' });
  const site = shownOn ?? dice.favour(SITES);
  return landing(`https://${site}/`, { ...tags, cw_net: 'd', cw_plc: site });
}

/** A new click on the same ad. */
export function clickedAgain(dice: Dice, { ad, url, ...landing }: Landing): Landing {
  const clickId = dice.hex(32);
  return { ...landing, url: ad ? url.replace(ad.clickId, clickId) : url, ad: ad && { ...ad, clickId } };
}

export function unpaidLanding(dice: Dice, hostname: string): Landing {
  const { query, referrer } = dice.favour(UNPAID);
  return { url: `https://${hostname}${dice.favour(PATHS)}${query}`, referrer, billed: false };
}
