import fc from 'fast-check';
import { mapValues } from 'lodash-es';
import { PLAUSIBLE_TEXTS } from './sample-input';

const AWKWARD = [
  '',
  ' ',
  '\0',
  '\ud800',
  "'; select $1 --",
  '$domainId',
  '%',
  '%00',
  '%E7',
  '\\',
  '=sum(1)',
  '__proto__',
  'constructor',
  '😀'.repeat(700),
];
const FAR_DAYS = ['0000-01-01', '0001-01-01', '1969-12-31', '9999-12-31', '2027-02-30'];
const cursor = fc.jsonValue({ maxDepth: 1 }).map((value) => Buffer.from(JSON.stringify(value)).toString('base64url'));

export const oddText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD, ...PLAUSIBLE_TEXTS) },
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'019af.:/*') }),
  cursor,
);

function ofTheRightType(schema, valid) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((choice) => ofTheRightType(choice)));
  if (schema.format === 'date') return fc.constantFrom('2027-03-01', ...FAR_DAYS);
  const { minimum: min = -(2 ** 40), maximum: max = 2 ** 40 } = schema;
  switch (schema.type) {
    case 'object': {
      // Each field is mostly left alone, or validation would stop every request before it reached its handler.
      const rarely = (arbitrary) => fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, arbitrary);
      const changes = fc.record(mapValues(schema.properties, (property) => rarely(oddValueFor(property))));
      return changes.map((changed) =>
        mapValues(changed, (value, name) => (value === undefined ? valid?.[name] : value)),
      );
    }
    case 'array':
      return fc.array(oddValueFor(schema.items), { maxLength: 2 });
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'string':
      return schema.pattern?.includes('{12}') ? fc.oneof(fc.uuid(), oddText) : oddText;
    default:
      return fc.constant(null);
  }
}

/** Values near a schema: mostly awkward ones of the right type, and now and then any JSON at all. */
export function oddValueFor(schema, valid?) {
  return fc.oneof({ weight: 15, arbitrary: ofTheRightType(schema, valid) }, fc.jsonValue({ maxDepth: 2 }));
}
