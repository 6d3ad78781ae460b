import { zoneOptions } from '@/components/domains/zone-options';
import { namesOfCountry } from '@/i18n/country-names';
import { COUNTRY_CODES, formatFor } from '@/i18n/format';
import { searchOptions } from '@/i18n/search';

describe.each(['en', 'pt-BR'])('in %s', (locale) => {
  const format = formatFor(locale);
  const countries = COUNTRY_CODES.map((value) => ({
    value,
    label: format.country(value),
    otherNames: namesOfCountry(value),
  }));
  const zones = zoneOptions(format);

  test.each([
    ['US', ['USA', 'u.s.a.', 'US', 'EUA', 'united states']],
    ['GB', ['UK', 'England', 'inglaterra']],
    ['BR', ['Brasil', 'brazil ']],
    ['CI', ["cote d'ivoire", 'Ivory Coast']],
  ])('the country %s is the first found by %j', (code, typed) => {
    expect(typed.map((text) => searchOptions(countries, text)[0]?.value)).toEqual(typed.map(() => code));
  });

  test.each([
    ['America/Sao_Paulo', ['Brasília', 'horario de brasilia', 'Brazil', 'Brasil', 'São Paulo', 'BRT', 'GMT-3']],
    ['America/New_York', ['Eastern', 'Eastern Time', 'EST', 'USA', 'America/New_York']],
    ['America/Los_Angeles', ['Pacific Time', 'PDT']],
    ['Europe/London', ['UK', 'london']],
    ['UTC', ['utc']],
  ])('the zone %s is the first found by %j', (zone, typed) => {
    expect(typed.map((text) => searchOptions(zones, text)[0]?.value)).toEqual(typed.map(() => zone));
  });
});
