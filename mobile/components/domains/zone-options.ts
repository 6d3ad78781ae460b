import sortBy from 'lodash/sortBy';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import type { PickerOption } from '@/components/forms/PickerSheet';
import { joinFacts } from '@/components/ui/join-facts';
import zoneGroups from '@/generated/zones.json';
import { namesOfCountry } from '@/i18n/country-names';
import type { Format } from '@/i18n/format';
import { offsetName } from '@/i18n/zones';

export const labelOfZone = (zone: string): string => zone.replaceAll('_', ' ');

/** Every zone, found by its city, country, offset or the name of its time. The largest cities come first. */
export function zoneOptions(format: Format): PickerOption[] {
  const all = zoneGroups.flatMap(({ zones, names }) => zones.map((place) => ({ ...place, names })));
  return sortBy(all, [({ population }) => -population, 'zone']).map(({ zone, names }) => {
    const countries = moment.tz.zone(zone)?.countries() ?? [];
    const offset = offsetName(zone);
    return {
      value: zone,
      label: labelOfZone(zone),
      hint: joinFacts(offset !== zone && offset, countries.length === 1 && format.country(countries[0])),
      otherNames: [offset, offset.replace('GMT', 'UTC'), ...names, ...countries.flatMap(namesOfCountry)],
    };
  });
}
