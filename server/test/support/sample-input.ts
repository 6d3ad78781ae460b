import { mapValues, pick } from 'lodash-es';
import { matches } from '../../src/core/http/validate';

export const PLAUSIBLE_TEXTS = [
  '198.51.100.77',
  'person@clickweir.example',
  '12345678',
  '2027-03-01',
  'US',
  'ExponentPushToken[a]',
  '00000000-0000-4000-8000-000000000000',
];

function sampleOf(schema, known = {}) {
  if (schema.enum) return schema.enum[0];
  if (schema.anyOf) return sampleOf(schema.anyOf[0]);
  if (schema.type === 'array') return [sampleOf(schema.items)];
  if (schema.type !== 'object')
    return [...PLAUSIBLE_TEXTS, schema.minimum ?? 1, true].find((value) => matches(schema, value));
  return mapValues(
    pick(schema.properties, [...(schema.required ?? []), 'range']),
    (property, name) => known[name] ?? sampleOf(property),
  );
}

/** The least input that passes a route's validation, naming these records. A route with an unknown kind of id throws. */
export function sampleInput(route, ids) {
  const known = { domainId: ids.domains, id: ids[route.path.split('/')[1]] };
  if (route.path.includes(':id') && !known.id) throw new Error(`Give furnishedUser a record for ${route.path}.`);
  return mapValues(pick(route, ['params', 'query', 'body']), (schema) => sampleOf(schema, known));
}
