import { memoize } from 'lodash-es';
import { Type, type Static, type TObject } from 'typebox';
import type { Graph } from '../client';
import { GraphError, isFailure } from './errors';

export const OptionalText = Type.Optional(Type.String());

const Paging = Type.Object({ next: OptionalText, cursors: Type.Optional(Type.Object({ after: OptionalText })) });
const listOf = memoize((item: TObject) => Type.Object({ data: Type.Array(item), paging: Type.Optional(Paging) }));

const Yes = Type.Union([Type.Literal(true), Type.Literal('true')]);
const Success = Type.Union([Yes, Type.Object({ success: Yes })]);

export interface Edge<Item extends TObject> {
  path: string;
  /** Its properties are the fields that are asked for. */
  item: Item;
  params?: Record<string, unknown>;
  slow?: boolean;
  pageSize?: number;
  /** For a caller that has a better way to ask for less. */
  neverShrink?: boolean;
}

export function fieldsOf(schema: TObject): string {
  return Object.keys(schema.properties).join(',');
}

/**
 * An edge, page by page, in smaller pages once Meta finds one too large. `next` only says that more follows: it can hold
 * the token, so it is never used.
 */
export async function* pagesOf<Item extends TObject>(graph: Graph, edge: Edge<Item>): AsyncGenerator<Static<Item>[]> {
  const { item, params, pageSize = 100, neverShrink, ...request } = edge;
  const visited = new Set<string | undefined>();
  let limit = pageSize;
  for (let after: string | undefined; !visited.has(after);) {
    const asked: Record<string, unknown> = { fields: fieldsOf(item), limit, ...params, after };
    const page = await graph({ ...request, params: asked, answer: listOf(item) }).catch((error: unknown) => {
      if (!isFailure(error, 'too_large') || neverShrink || limit === 1) throw error;
    });
    if (!page) {
      limit = Math.floor(limit / 2);
      continue;
    }
    visited.add(after);
    yield page.data as Static<Item>[];
    if (!page.paging?.next) return;
    after = page.paging.cursors?.after;
  }
  throw new GraphError('temporary', "Meta's pages went round in a circle.");
}

export async function listAll<Item extends TObject>(graph: Graph, edge: Edge<Item>): Promise<Static<Item>[]> {
  const items: Static<Item>[] = [];
  for await (const page of pagesOf(graph, edge)) items.push(...page);
  return items;
}

/** A call whose whole answer is that it worked. */
export async function change(
  graph: Graph,
  method: 'POST' | 'DELETE',
  path: string,
  params?: Record<string, unknown>,
): Promise<void> {
  await graph({ method, path, params, answer: Success });
}
