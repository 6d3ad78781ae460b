import countryNames from '@/generated/countries.json';

/** What people type that is in neither language's proper name. */
const NICKNAMES: Record<string, string[]> = {
  AE: ['UAE', 'EAU'],
  CD: ['DRC', 'Democratic Republic of the Congo', 'República Democrática do Congo'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic', 'República Tcheca'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Grã-Bretanha', 'Inglaterra', 'Escócia', 'País de Gales'],
  NL: ['Holland', 'Holanda', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'EUA', 'United States of America', 'Estados Unidos da América'],
};

/** All that a search finds a country by: its code, its name in each language, and its nicknames. */
export function namesOfCountry(code: string): string[] {
  const proper = Object.values<Record<string, string>>(countryNames).flatMap((names) => names[code] ?? []);
  return [code, ...proper, ...(NICKNAMES[code] ?? [])];
}
