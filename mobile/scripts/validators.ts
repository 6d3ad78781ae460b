import { Problem, PushData, routes, type RouteDefinition } from '@clickweir/contract';
import { Ajv, type Options } from 'ajv';
import addFormats from 'ajv-formats';
import standaloneCode from 'ajv/dist/standalone';

type Schemas = Record<string, object>;

interface SchemaPart {
  type?: unknown;
  enum?: unknown;
  anyOf?: SchemaPart[];
}

function schemasOf(part: 'body' | 'response'): Schemas {
  const definitions: [string, RouteDefinition][] = Object.entries(routes);
  return Object.fromEntries(definitions.flatMap(([name, route]) => (route[part] ? [[name, route[part]]] : [])));
}

/** ajv's own word for "or null", which compiles to a fraction of the code of a union. */
function withNullable(schema: SchemaPart | null): unknown {
  const [value, orNull, ...others] = schema?.anyOf ?? [];
  const isNullable = value?.type && !value.enum && orNull?.type === 'null' && others.length === 0;
  return isNullable ? { ...value, nullable: true } : schema;
}

/** A module with one validator for each schema. An object that many schemas hold is compiled once. */
function compile(schemas: Schemas, options: Options): string {
  const ajv = new Ajv({ ...options, messages: false, inlineRefs: false, code: { source: true } });
  addFormats(ajv, { mode: 'fast' });
  const ids = new Map<string, string>();

  function share(_key: string, schema: SchemaPart | null): unknown {
    if (schema?.type !== 'object') return withNullable(schema);
    const text = JSON.stringify(schema);
    const id = ids.get(text) ?? `shape${ids.size}`;
    if (!ids.has(text)) ajv.addSchema(schema, id);
    ids.set(text, id);
    return { $ref: id };
  }

  for (const [name, schema] of Object.entries(schemas)) ajv.addSchema(JSON.parse(JSON.stringify(schema), share), name);
  return standaloneCode(ajv, Object.fromEntries(Object.keys(schemas).map((name) => [name, name])));
}

function moduleFiles(name: string, schemas: Schemas, options: Options = {}): Record<string, string> {
  const declarations = Object.keys(schemas).map((key) => `export const ${key}: import('ajv').ValidateFunction;\n`);
  return { [`${name}.js`]: compile(schemas, options), [`${name}.d.ts`]: declarations.join('') };
}

/** ajv's checks, compiled ahead of time: the web build's content policy forbids compiling them in the app. */
export function validatorFiles(): Record<string, string> {
  return {
    ...moduleFiles('answers', { ...schemasOf('response'), Problem, PushData }),
    ...moduleFiles('bodies', schemasOf('body'), { allErrors: true }),
  };
}
