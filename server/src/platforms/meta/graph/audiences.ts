import { META_AUDIENCE_DAYS, MetaId, type MetaPixel } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { DAY, SECOND } from '../../../clock';
import type { Graph } from '../client';
import { change, listAll, OptionalText } from './calls';

export const EXCLUSION_EVENT = 'InvalidVisit';
export const EVENTS_PER_CALL = 1000;

const Pixel = Type.Object({
  id: MetaId,
  name: OptionalText,
  last_fired_time: OptionalText,
  is_unavailable: Type.Optional(Type.Boolean()),
});
const Audience = Type.Object({ id: MetaId, name: OptionalText });
const Targeting = Type.Object({
  excluded_custom_audiences: Type.Optional(Type.Array(Type.Object({ id: Type.Unknown() }))),
});
const WithTargeting = Type.Object({ targeting: Targeting });
const Received = Type.Object({ events_received: Type.String() });

const AdSet = Type.Object({
  id: MetaId,
  name: OptionalText,
  campaign_id: OptionalText,
  effective_status: OptionalText,
  targeting: Type.Optional(Targeting),
});
export type AdSet = Static<typeof AdSet>;

export async function listPixels(graph: Graph, accountId: string): Promise<MetaPixel[]> {
  const pixels = await listAll(graph, { path: `${accountId}/adspixels`, item: Pixel });
  return pixels
    .filter((pixel) => !pixel.is_unavailable)
    .map(({ id, name = id, last_fired_time = '' }) => ({ id, name, lastFiredAt: new Date(last_fired_time).toJSON() }));
}

export function listAudiences(graph: Graph, accountId: string): Promise<Static<typeof Audience>[]> {
  return listAll(graph, { path: `${accountId}/customaudiences`, item: Audience, params: { limit: 500 } });
}

/** A website audience of everyone for whom the pixel gets our event. Gives its id. */
export async function createAudience(graph: Graph, accountId: string, name: string, pixelId: string): Promise<string> {
  const members = {
    event_sources: [{ type: 'pixel', id: pixelId }],
    retention_seconds: (META_AUDIENCE_DAYS * DAY) / SECOND,
    filter: { operator: 'and', filters: [{ field: 'event', operator: 'eq', value: EXCLUSION_EVENT }] },
  };
  const params = { name, rule: { inclusions: { operator: 'or', rules: [members] } } };
  return (await graph({ method: 'POST', path: `${accountId}/customaudiences`, params, answer: Audience })).id;
}

export function listAdSets(graph: Graph, accountId: string): Promise<AdSet[]> {
  return listAll(graph, { path: `${accountId}/adsets`, item: AdSet, params: { limit: 200 }, slow: true });
}

export function excludes({ targeting }: Pick<AdSet, 'targeting'>, audienceId: string): boolean {
  return targeting?.excluded_custom_audiences?.some(({ id }) => String(id) === audienceId) ?? false;
}

/** Posting `targeting` replaces all of it, so it is read just before and sent back as it came, but for our audience. */
export async function setExclusion(graph: Graph, adSetId: string, audienceId: string, wanted: boolean): Promise<void> {
  const adSet = await graph({ path: adSetId, params: { fields: 'targeting' }, answer: WithTargeting, verbatim: true });
  if (excludes(adSet, audienceId) === wanted) return;

  const { excluded_custom_audiences: before = [], ...rest } = adSet.targeting;
  const after = wanted ? [...before, { id: audienceId }] : before.filter(({ id }) => String(id) !== audienceId);
  await change(graph, 'POST', adSetId, {
    targeting: { ...rest, ...(after.length > 0 && { excluded_custom_audiences: after }) },
  });
}

export async function sendEvents(graph: Graph, pixelId: string, events: object[]): Promise<void> {
  await graph({ method: 'POST', path: `${pixelId}/events`, params: { data: events }, answer: Received, slow: true });
}
