import { fieldErrorsOf } from '@clickweir/contract';
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import type { Static, TSchema } from 'typebox';
import { isStorable } from '../db/storable';
import { ApiError, invalidField } from './problem';

const MAX_ERRORS_LISTED = 20;

const forJson = addFormats(new Ajv({ allErrors: true }));
const forUrls = addFormats(new Ajv({ allErrors: true, coerceTypes: true, removeAdditional: 'all' }));

function findUnstorable(value: unknown, path: string[]): string[] | undefined {
  if (typeof value === 'string') return isStorable(value) ? undefined : path;
  // Ajv turns "Infinity" or "1e999" in a URL into a number, and then skips its minimum and maximum.
  if (typeof value === 'number') return Number.isFinite(value) ? undefined : path;
  if (typeof value !== 'object' || value === null) return undefined;
  for (const [key, child] of Object.entries(value)) {
    const found = findUnstorable(child, [...path, key]);
    if (found) return found;
  }
  return undefined;
}

/** A function that gives back valid input, and otherwise throws a 422 that names the fields. */
export function validator<Schema extends TSchema>(
  schema: Schema,
  part: 'params' | 'query' | 'body',
): (input: unknown) => Static<Schema> {
  const isValid = (part === 'body' ? forJson : forUrls).compile(schema);
  return (input) => {
    if (!isValid(input)) {
      const errors = fieldErrorsOf(isValid.errors ?? [], part).slice(0, MAX_ERRORS_LISTED);
      throw part === 'params' ? new ApiError('not_found') : new ApiError('invalid_input', { errors });
    }
    const unstorable = findUnstorable(input, []);
    if (unstorable) throw invalidField(unstorable.join('.') || part);
    return input as Static<Schema>;
  };
}

export function matches<Schema extends TSchema>(schema: Schema, value: unknown): value is Static<Schema> {
  return forJson.validate(schema, value) === true && !findUnstorable(value, []);
}
