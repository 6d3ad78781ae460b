import { Type, type Static, type TObject, type TSchema } from 'typebox';
import { closed, Count, Id, IdParams, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';
import { Block, SyncState } from './blocks';
import { Conversion } from './conversions';
import { Lead } from './leads';
import { ChosenDomainIds } from './members';
import { NotificationKind } from './notifications';

export const WEBHOOK_EVENTS = [
  'block.added',
  'block.removed',
  'alert.raised',
  'lead.received',
  'conversion.received',
] as const;
export const WebhookEvent = Type.Enum(WEBHOOK_EVENTS);
export type WebhookEvent = Static<typeof WebhookEvent>;

/** A test needs no subscription. */
export const WebhookType = Type.Enum([...WEBHOOK_EVENTS, 'webhook.test']);
export type WebhookType = Static<typeof WebhookType>;

export const MAX_WEBHOOK_ENDPOINTS = 20;

export const webhookProblems = { too_many_webhooks: 409, webhook_off: 409 } as const;
export const webhookFieldErrors = ['invalid_url'] as const;

const ChangedBlock = Type.Object({
  ...Type.Pick(Block, ['kind', 'value', 'source', 'reason', 'visitorId']).properties,
  cause: Type.Enum(['offence', 'manual', 'import', 'split', 'expired', 'rotated', 'merged', 'withdrawn']),
  active: Type.Boolean({ description: 'Whether the value was on the block list when the message was first sent' }),
  syncState: Nullable(SyncState),
});

const WEBHOOK_ITEMS = {
  'block.added': ChangedBlock,
  'block.removed': ChangedBlock,
  'alert.raised': Type.Object({ kind: NotificationKind, title: Type.String(), body: Type.String() }),
  'lead.received': Type.Omit(Lead, ['domainId', 'connectionId', 'unreadNotificationId']),
  'conversion.received': Type.Omit(Conversion, ['domainId', 'retraction']),
  'webhook.test': Type.Object({}),
} satisfies Record<WebhookType, TSchema>;
export type WebhookItem<Of extends WebhookType = WebhookType> = Static<(typeof WEBHOOK_ITEMS)[Of]>;

const WebhookDomain = Type.Object({ id: Id, hostname: Type.String(), displayName: Type.String() });

export const WebhookMessage = Type.Object({
  type: WebhookType,
  timestamp: Timestamp,
  text: Type.String({ description: "For people, in the owner's language. It holds no mention or markup" }),
  data: Type.Object({ domain: Nullable(WebhookDomain), items: Type.Array(Type.Object({})) }),
});
export type WebhookMessage = Static<typeof WebhookMessage>;

/** The body that an endpoint receives for one type of message. */
export function webhookMessageOf(type: WebhookType): TObject {
  const data = Type.Object({ domain: Nullable(WebhookDomain), items: Type.Array(WEBHOOK_ITEMS[type]) });
  return Type.Object({ ...WebhookMessage.properties, type: Type.Literal(type), data });
}

export const ChatTool = Type.Enum(['slack', 'googleChat', 'teams', 'discord']);
export type ChatTool = Static<typeof ChatTool>;

const choices = {
  url: Type.String({ minLength: 1, maxLength: 2000, description: 'An http(s) address on the public internet' }),
  events: Type.Array(WebhookEvent, { minItems: 1, maxItems: 20 }),
  domainIds: ChosenDomainIds,
};

export const WebhookEndpoint = Type.Object({
  id: Id,
  url: Nullable(Type.String({ description: 'Null when it was encrypted with a key that the server has lost' })),
  host: Type.String(),
  chatTool: Nullable(ChatTool),
  events: Type.Array(WebhookEvent),
  domainIds: Nullable(Type.Array(Id)),
  enabled: Type.Boolean(),
  disabledReason: Nullable(Type.Enum(['gone', 'failing'], { description: 'Why the server switched it off' })),
  failingSince: Nullable(Timestamp),
  createdAt: Timestamp,
});
export type WebhookEndpoint = Static<typeof WebhookEndpoint>;

const Secret = Type.Object({ secret: Type.String({ description: 'A Standard Webhooks secret, shown only here' }) });

/** Why a request got no answer. */
export const WebhookFailure = Type.Enum([
  'private_address',
  'unknown_host',
  'unreachable',
  'bad_certificate',
  'timeout',
  'key_changed',
]);
export type WebhookFailure = Static<typeof WebhookFailure>;

export const WebhookDelivery = Type.Object({
  id: Type.String({ ...Id, description: 'The `webhook-id` of every attempt' }),
  type: WebhookType,
  domainId: Nullable(Id),
  text: Type.String(),
  state: Type.Enum(['pending', 'delivered', 'failed']),
  attempts: Count,
  status: Nullable(Type.Integer({ description: "The HTTP status of the last attempt's answer" })),
  failure: Nullable(WebhookFailure),
  answer: Nullable(Type.String({ description: 'The beginning of a refusal' })),
  lastAttemptAt: Nullable(Timestamp),
  nextAttemptAt: Nullable(Timestamp),
  createdAt: Timestamp,
});
export type WebhookDelivery = Static<typeof WebhookDelivery>;

const ofOwner = { access: 'user', needs: 'person' } as const;

export const webhookRoutes = {
  listWebhookEndpoints: route({
    ...ofOwner,
    method: 'get',
    path: '/webhook-endpoints',
    summary: "The webhook endpoints for the user's own domains",
    query: Type.Object(paging),
    response: Page(WebhookEndpoint),
  }),
  createWebhookEndpoint: route({
    ...ofOwner,
    method: 'post',
    path: '/webhook-endpoints',
    summary: 'Have events posted to an address',
    body: Type.Object(choices, closed),
    secretAnswer: true,
    status: 201,
    response: Type.Object({ ...WebhookEndpoint.properties, ...Secret.properties }),
  }),
  getWebhookEndpoint: route({
    ...ofOwner,
    method: 'get',
    path: '/webhook-endpoints/:id',
    summary: 'One webhook endpoint',
    params: IdParams,
    response: WebhookEndpoint,
  }),
  updateWebhookEndpoint: route({
    ...ofOwner,
    method: 'patch',
    path: '/webhook-endpoints/:id',
    summary: 'Change an endpoint, or switch it on or off. Switching it off gives up the messages that wait',
    params: IdParams,
    body: Type.Partial(Type.Object({ ...choices, enabled: Type.Boolean() }), closed),
    response: WebhookEndpoint,
  }),
  renewWebhookSecret: route({
    ...ofOwner,
    method: 'post',
    path: '/webhook-endpoints/:id/secret',
    summary: "Replace an endpoint's secret at once",
    params: IdParams,
    secretAnswer: true,
    response: Secret,
  }),
  testWebhookEndpoint: route({
    ...ofOwner,
    method: 'post',
    path: '/webhook-endpoints/:id/test',
    summary: 'Send a test message once, and wait for the outcome',
    params: IdParams,
    response: WebhookDelivery,
  }),
  listWebhookDeliveries: route({
    ...ofOwner,
    method: 'get',
    path: '/webhook-endpoints/:id/deliveries',
    summary: "An endpoint's delivery log, newest first",
    params: IdParams,
    query: Type.Object(paging),
    response: Page(WebhookDelivery),
  }),
  getWebhookDelivery: route({
    ...ofOwner,
    method: 'get',
    path: '/webhook-deliveries/:id',
    summary: 'One delivery, with the body of its request',
    params: IdParams,
    response: Type.Object({ ...WebhookDelivery.properties, body: Type.String() }),
  }),
  resendWebhookDelivery: route({
    ...ofOwner,
    method: 'post',
    path: '/webhook-deliveries/:id/resend',
    summary: 'Send a message again now, under the same id',
    params: IdParams,
    status: 202,
    response: WebhookDelivery,
  }),
  deleteWebhookEndpoint: route({
    ...ofOwner,
    method: 'delete',
    path: '/webhook-endpoints/:id',
    summary: 'Delete an endpoint with its log',
    params: IdParams,
  }),
};
