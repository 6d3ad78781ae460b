import { Problem, PushData, routes, type RouteDefinition } from '@clickweir/contract';
import { Ajv, type Options } from 'ajv';
import addFormats from 'ajv-formats';
import standaloneCode from 'ajv/dist/standalone';

type Schemas = Record<string, object>;

function schemasOf(part: 'body' | 'response'): Schemas {
  const definitions: [string, RouteDefinition][] = Object.entries(routes);
  return Object.fromEntries(definitions.flatMap(([name, route]) => (route[part] ? [[name, route[part]]] : [])));
}

/** A module with one validator for each schema. An object that many schemas hold is compiled once. */
function compile(schemas: Schemas, options: Options): string {
  const ajv = new Ajv({ ...options, messages: false, inlineRefs: false, code: { source: true, esm: true } });
  addFormats(ajv, { mode: 'fast' });
  const ids = new Map<string, string>();

  function share(_key: string, schema: { type?: unknown } | null): unknown {
    if (schema?.type !== 'object') return schema;
    const text = JSON.stringify(schema);
    if (!ids.has(text)) ajv.addSchema(schema, ids.set(text, `shape${ids.size}`).get(text));
    return { $ref: ids.get(text) };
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
