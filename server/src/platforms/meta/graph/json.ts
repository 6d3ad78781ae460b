import { Ajv } from 'ajv';
import { parse } from 'lossless-json';
import type { Static, TSchema } from 'typebox';
import { toStorable } from '../../../core/db/storable';

const ajv = new Ajv();

/** A null means the same as a missing key. */
function storable(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? toStorable(value, '\uFFFD') : (value ?? undefined);
}

/**
 * Reads what Meta sent, or gives undefined when it is not JSON. Ids come as strings or as numbers too long for
 * `JSON.parse`, so every number becomes its text. `verbatim` changes nothing, for a value that is to be sent back.
 */
export function readJson(text: string, verbatim = false): unknown {
  try {
    return verbatim ? parse(text) : parse(text, storable, String);
  } catch {
    return undefined;
  }
}

export function fits<Schema extends TSchema>(schema: Schema, value: unknown): value is Static<Schema> {
  return ajv.validate(schema, value) === true;
}
