import { Problem, PushData, routes, type RouteDefinition } from '@clickweir/contract';
import { Ajv, type Options } from 'ajv';
import addFormats from 'ajv-formats';
import standaloneCode from 'ajv/dist/standalone';
import mapValues from 'lodash/mapValues';
import { namedInFirstScript } from './first-script';

type Schemas = Record<string, object>;

interface SchemaPart {
  description?: string;
  properties?: Record<string, SchemaPart>;
  items?: SchemaPart | SchemaPart[];
  anyOf?: SchemaPart[];
}

function schemasOf(part: 'body' | 'response'): Schemas {
  const definitions: [string, RouteDefinition][] = Object.entries(routes);
  return Object.fromEntries(definitions.flatMap(([name, route]) => (route[part] ? [[name, route[part]]] : [])));
}

/** A module with one validator for each schema. A part that many schemas hold, down to a plain number, is compiled once. */
function compile(schemas: Schemas, options: Options): string {
  const ajv = new Ajv({ ...options, messages: false, inlineRefs: false, loopRequired: 1, code: { source: true } });
  addFormats(ajv, { mode: 'fast' });
  const ids = new Map<string, string>();

  function share({ description: _description, properties, items, anyOf, ...keywords }: SchemaPart): object {
    const schema = {
      ...keywords,
      ...(properties && { properties: mapValues(properties, share) }),
      ...(items && { items: Array.isArray(items) ? items.map(share) : share(items) }),
      ...(anyOf && { anyOf: anyOf.map(share) }),
    };
    const text = JSON.stringify(schema);
    const id = ids.get(text) ?? `shape${ids.size}`;
    if (!ids.has(text)) ajv.addSchema(schema, id);
    ids.set(text, id);
    return { $ref: id };
  }

  for (const [name, schema] of Object.entries(schemas)) ajv.addSchema(share(schema), name);
  return standaloneCode(ajv, Object.fromEntries(Object.keys(schemas).map((name) => [name, name])));
}

function moduleFiles(name: string, schemas: Schemas, options: Options = {}): Record<string, string> {
  const declarations = Object.keys(schemas).map((key) => `export const ${key}: import('ajv').ValidateFunction;\n`);
  return { [`${name}.js`]: compile(schemas, options), [`${name}.d.ts`]: declarations.join('') };
}

/** ajv's checks, compiled ahead of time: the web build's content policy forbids compiling them in the app. */
export function validatorFiles(): Record<string, string> {
  const [answers, bodies] = [{ ...schemasOf('response'), Problem, PushData }, schemasOf('body')];
  return {
    ...moduleFiles('answers', answers),
    ...moduleFiles('bodies', bodies, { allErrors: true }),
    ...moduleFiles('first-answers', namedInFirstScript(answers)),
    ...moduleFiles('first-bodies', namedInFirstScript(bodies), { allErrors: true }),
  };
}
