import { get, has } from 'lodash-es';
import { DAY, SECOND } from '../../../server/src/core/clock';
import {
  badParameter,
  jsonParameter,
  Refusal,
  requirePermission,
  withFields,
  type Call,
  type NodeHandler,
} from './call';
import { chargeAccount } from './points';
import { newId, nowOf, type Account, type AdSet, type PixelEvent, type World } from './world';

interface AudienceRule {
  inclusions?: { rules?: { event_sources?: { id: string }[]; retention_seconds?: number; filter?: object }[] };
}

function findIn<Kind extends 'adSets' | 'audiences' | 'pixels'>(
  { token }: Call,
  kind: Kind,
  id: string,
): [Account, Account[Kind][number]] | [] {
  for (const account of token.person.accounts) {
    const found = account[kind].find((candidate) => candidate.id === id);
    if (found) return [account, found];
  }
  return [];
}

function requireTerms({ termsAccepted }: Account): void {
  if (!termsAccepted) throw new Refusal(200, 'Custom Audience Terms Not Accepted', { subcode: 1870090 });
}

export function createAudience(call: Call, account: Account): object {
  requireTerms(account);
  const { name, subtype } = call.params;
  const rule = jsonParameter<AudienceRule>(call, 'rule');
  const isSound = rule.inclusions?.rules?.every(
    ({ event_sources: [source] = [], retention_seconds: kept = Infinity, filter }) =>
      filter && kept * SECOND <= 180 * DAY && account.pixels.some(({ id }) => id === source?.id),
  );
  if (!name || subtype || !isSound) throw badParameter('Invalid rule JSON format, name or subtype');
  const id = newId();
  account.audiences.push({ id, name, rule });
  return { id };
}

export const audienceNode: NodeHandler = (call, id) => {
  const [account, audience] = findIn(call, 'audiences', id);
  if (!account || call.action !== 'DELETE') return undefined;
  chargeAccount(call, account);
  account.audiences = account.audiences.filter((other) => other !== audience);
  return { success: true };
};

export function adSetRecord({ id, name, campaignId, status, targeting }: AdSet): object {
  return { id, name, campaign_id: campaignId, effective_status: status, targeting };
}

/** Older ad sets still return these values. Each post is refused for the first that it holds. */
function refuseRetired(targeting: AdSet['targeting']): void {
  const lists = (key: string, position: string): boolean => [targeting[key]].flat().includes(position);
  const isManual = get(targeting, 'targeting_automation.advantage_audience') === 0;
  const retired: [isHeld: boolean, subcode: number, what: string][] = [
    [has(targeting, 'targeting_optimization'), 1870197, 'targeting_optimization'],
    [has(targeting, 'geo_locations.location_types'), 1870199, 'location_types'],
    [lists('instagram_positions', 'explore'), 2490589, 'The Instagram Explore placement'],
    [lists('facebook_positions', 'video_feeds'), 2490562, 'The Facebook video feeds placement'],
    [has(targeting, 'age_range') && isManual, 1487079, 'age_range without Advantage+ audience'],
  ];
  const [, subcode, what] = retired.find(([isHeld]) => isHeld) ?? [];
  if (subcode) throw new Refusal(100, 'Invalid parameter', { subcode, forUser: `${what} is no longer available.` });
}

/** What is posted takes the place of the whole targeting. Nothing is merged. */
function replaceTargeting(call: Call, account: Account, adSet: AdSet): object {
  const targeting = jsonParameter<AdSet['targeting']>(call, 'targeting');
  const refusal = adSet.status === 'ARCHIVED' ? 'Archived ad sets cannot be edited.' : adSet.refusal;
  if (refusal) throw new Refusal(100, 'Invalid parameter', { subcode: 1885502, forUser: refusal });
  refuseRetired(targeting);
  if (targeting.excluded_custom_audiences) requireTerms(account);
  for (const excluded of targeting.excluded_custom_audiences ?? []) {
    excluded.name = account.audiences.find(({ id }) => id === excluded.id)?.name;
    if (!excluded.name) throw badParameter(`Custom audience ${excluded.id} is not available`);
  }
  if (!call.params.execution_options?.includes('validate_only'))
    Object.assign(adSet, { targeting, edits: adSet.edits + 1 });
  return { success: true };
}

export const adSetNode: NodeHandler = (call, id) => {
  const [account, adSet] = findIn(call, 'adSets', id);
  if (!account || !adSet) return undefined;
  chargeAccount(call, account);
  if (call.action === 'GET') return withFields(adSetRecord(adSet), call);
  return call.action === 'POST' ? replaceTargeting(call, account, adSet) : undefined;
};

function isValidEvent(world: World, event: PixelEvent): boolean {
  const { event_name, event_time, action_source, event_source_url, user_data } = event;
  const age = nowOf(world).getTime() - Number(event_time) * SECOND;
  const isTimely = Number.isInteger(event_time) && (!world.clock || (age >= 0 && age <= 7 * DAY));
  const hasSoundCookies = [user_data?.fbc, user_data?.fbp].every((value = 'fb.1.1.1') =>
    /^fb\.\d\.\d+\.\S+$/.test(value),
  );
  const isComplete = event_name && action_source === 'website' && event_source_url && user_data?.client_user_agent;
  return Boolean(isComplete) && isTimely && hasSoundCookies;
}

export const pixelNode: NodeHandler = (call, id) => {
  const [, pixel] = findIn(call, 'pixels', id);
  if (!pixel || call.action !== 'POST events') return undefined;
  requirePermission(call, 'ads_management');
  const events = jsonParameter<PixelEvent[]>(call, 'data');
  if (events.length === 0 || events.length > 1000) throw badParameter('data must hold from 1 to 1000 events');
  if (events.some((event) => !isValidEvent(call.world, event) || pixel.refuses?.(event)))
    throw new Refusal(100, 'Invalid parameter', { subcode: 2804003, forUser: 'An event in this request is invalid.' });
  pixel.events.push(...events);
  return { events_received: events.length, messages: [], fbtrace_id: 'AStandIn' };
};
