import { META_AUDIENCE_DAYS, MetaId, type MetaPixel } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { DAY, SECOND } from '../../../core/clock';
import type { Graph } from '../client';
import { change, listAll, OptionalText } from './calls';
import { isFailure } from './errors';
import { withoutRetired, type Targeting } from './retired-targeting';

export const EXCLUSION_EVENT = 'InvalidVisit';
export const EVENTS_PER_CALL = 1000;

const Pixel = Type.Object({
  id: MetaId,
  name: OptionalText,
  last_fired_time: OptionalText,
  is_unavailable: Type.Optional(Type.Boolean()),
});
const Audience = Type.Object({ id: MetaId, name: OptionalText });
const Exclusions = Type.Object({
  excluded_custom_audiences: Type.Optional(Type.Array(Type.Object({ id: Type.Unknown() }))),
});
const WithTargeting = Type.Object({ targeting: Exclusions });
const Terms = Type.Object({ tos_accepted: Type.Optional(Type.Object({ web_custom_audience_tos: OptionalText })) });
const Received = Type.Object({ events_received: Type.String() });

const AdSet = Type.Object({
  id: MetaId,
  name: OptionalText,
  campaign_id: OptionalText,
  effective_status: OptionalText,
  targeting: Type.Optional(Exclusions),
});
export type AdSet = Static<typeof AdSet>;

export async function listPixels(graph: Graph, accountId: string): Promise<MetaPixel[]> {
  const pixels = await listAll(graph, { path: `${accountId}/adspixels`, item: Pixel });
  return pixels
    .filter((pixel) => !pixel.is_unavailable)
    .map(({ id, name = id, last_fired_time = '' }) => ({ id, name, lastFiredAt: new Date(last_fired_time).toJSON() }));
}

export function listAudiences(graph: Graph, accountId: string): Promise<Static<typeof Audience>[]> {
  return listAll(graph, { path: `${accountId}/customaudiences`, item: Audience, pageSize: 500 });
}

export async function hasAcceptedTerms(graph: Graph, accountId: string): Promise<boolean> {
  const { tos_accepted } = await graph({ path: accountId, params: { fields: 'tos_accepted' }, answer: Terms });
  return tos_accepted?.web_custom_audience_tos === '1';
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
  return listAll(graph, { path: `${accountId}/adsets`, item: AdSet, pageSize: 200, slow: true });
}

export function isEditable({ effective_status: status }: AdSet): boolean {
  return status !== 'ARCHIVED' && status !== 'DELETED';
}

export function excludes({ targeting }: Pick<AdSet, 'targeting'>, audienceId: string): boolean {
  return targeting?.excluded_custom_audiences?.some(({ id }) => String(id) === audienceId) ?? false;
}

export interface ExclusionChange {
  add?: string;
  remove: string[];
}

function readTargeting(graph: Graph, adSetId: string): Promise<Static<typeof WithTargeting>> {
  return graph({ path: adSetId, params: { fields: 'targeting' }, answer: WithTargeting, verbatim: true });
}

async function postTargeting(graph: Graph, adSetId: string, targeting: Targeting, options = {}): Promise<void> {
  try {
    await change(graph, 'POST', adSetId, { targeting, ...options });
  } catch (error) {
    const mended = isFailure(error, 'refused') && withoutRetired(targeting, error.subcode);
    if (!mended) throw error;
    await postTargeting(graph, adSetId, mended, options);
  }
}

/** Posting `targeting` replaces all of it, so it is read just before and sent back as it came, but for our audiences. */
export async function changeExclusions(graph: Graph, adSetId: string, { add, remove }: ExclusionChange): Promise<void> {
  const adSet = await readTargeting(graph, adSetId);
  const { excluded_custom_audiences: before = [], ...rest } = adSet.targeting;
  const kept = before.filter(({ id }) => !remove.includes(String(id)));
  const added = add && !excludes(adSet, add) ? [{ id: add }] : [];
  if (kept.length === before.length && added.length === 0) return;

  const after = [...kept, ...added];
  await postTargeting(graph, adSetId, { ...rest, ...(after.length > 0 && { excluded_custom_audiences: after }) });
}

/** Asks whether Meta would take the ad set's targeting back, and changes nothing. */
export async function validateTargeting(graph: Graph, adSetId: string): Promise<void> {
  const { targeting } = await readTargeting(graph, adSetId);
  await postTargeting(graph, adSetId, targeting, { execution_options: ['validate_only'] });
}

export async function sendEvents(graph: Graph, pixelId: string, events: object[]): Promise<void> {
  await graph({ method: 'POST', path: `${pixelId}/events`, params: { data: events }, answer: Received, slow: true });
}
