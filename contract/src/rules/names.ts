import type { Locale } from '../common';

/** What Google puts in a landing URL's `{network}`, and Meta in its `{{site_source_name}}` and on a lead. */
const NETWORKS = new Map<string, string | Record<Locale, string>>([
  ['g', { en: 'Google Search', 'pt-BR': 'Pesquisa do Google' }],
  ['s', { en: 'Search partners', 'pt-BR': 'Parceiros de pesquisa' }],
  ['d', { en: 'Display Network', 'pt-BR': 'Rede de Display' }],
  ['x', 'Performance Max'],
  ['ytv', 'YouTube'],
  ['gtv', 'Google TV'],
  ['vp', { en: 'Video partners', 'pt-BR': 'Parceiros de vídeo' }],
  ['fb', 'Facebook'],
  ['ig', 'Instagram'],
  ['msg', 'Messenger'],
  ['th', 'Threads'],
  ['an', 'Meta Audience Network'],
]);

/** An ad network's name. Anything but a network's code is left as it is. */
export function networkName(code: string, locale: Locale): string {
  const name = NETWORKS.get(code) ?? code;
  return typeof name === 'string' ? name : name[locale];
}

/** A placement in words, where the platform gives a code such as `Instagram_Feed` or `mobileapp::2-com.example`. */
export function placementName(value: string, locale: Locale): string {
  const isMetaCode = /^\w+$/.test(value);
  return isMetaCode ? networkName(value, locale).replaceAll('_', ' ') : value.replace(/^mobileapp::\d-/, 'App ');
}

/** "New York" for America/New_York. The sign in a name like Etc/GMT+3 is the reverse of what people expect. */
export function placeOfZone(zone: string): string {
  return zone
    .slice(zone.lastIndexOf('/') + 1)
    .replaceAll('_', ' ')
    .replace(/^GMT[+-]/, (start) => (start === 'GMT+' ? 'GMT-' : 'GMT+'));
}

/** In a dictionary's order, where "água" comes before "Zebra". English and Portuguese agree on it. */
export function sortByName<Item extends { name: string | null }>(items: readonly Item[]): Item[] {
  const alphabet = new Intl.Collator('en', { numeric: true });
  return [...items].sort(({ name: one }, { name: other }) =>
    one === null || other === null ? Number(one === null) - Number(other === null) : alphabet.compare(one, other),
  );
}
