import { placeOfZone } from '@clickweir/contract/light';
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
  const options = zoneGroups.flatMap(({ zones, names }) =>
    zones.map((value) => {
      const countries = moment.tz.zone(value)?.countries() ?? [];
      const offset = offsetName(value);
      return {
        value,
        label: labelOfZone(value),
        hint: joinFacts(offset, countries.length === 1 && format.country(countries[0])),
        otherNames: [placeOfZone(value), offset, ...names, ...countries.flatMap(namesOfCountry)],
      };
    }),
  );
  return sortBy(options, [({ value }) => -(moment.tz.zone(value)?.population ?? 0), 'value']);
}
