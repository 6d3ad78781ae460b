import type { RouteInput, RouteName, RouteResponse } from '@clickweir/contract';
import type { ApiRequest } from '@/services/api';

export interface Change<Name extends RouteName = RouteName> extends ApiRequest<Name> {
  /** Set on a queued change. It is the idempotency key, and the id of what it creates until the server gives one. */
  id?: string;
  createdAt?: string;
  /** Set once the server has accepted it. */
  answer?: RouteName extends Name ? unknown : RouteResponse<Name>;
}

/**
 * For each change, how the answers that it touches look after it. Applying one twice must do no harm: a refresh
 * can bring the server's version while the change still waits for its own answer.
 */
export type Overlays = { [Changed in RouteName]?: OverlaysOf<Changed> };

export type OverlaysOf<Changed extends RouteName> = {
  [Asked in RouteName]?: (
    answer: RouteResponse<Asked>,
    change: Change<Changed>,
    asked: RouteInput<Asked>,
  ) => RouteResponse<Asked>;
};

/** The list without the item that the change names. */
export function withoutItem<List extends { items: { id: string }[] }>(
  list: List,
  { input }: { input: { params: { id: string } } },
): List {
  return { ...list, items: list.items.filter(({ id }) => id !== input.params.id) };
}

export function patchItem<List extends { items: { id: string }[] }>(
  list: List,
  id: string,
  patch: Partial<List['items'][number]>,
): List {
  return { ...list, items: list.items.map((item) => (item.id === id ? { ...item, ...patch } : item)) };
}
