import type {
  WebhookDelivery,
  WebhookEndpoint,
  WebhookEvent,
  WebhookFailure,
  WebhookItem,
  WebhookType,
} from '@clickweir/contract';
import type { NotificationFacts } from '../../accounts/notifications/model';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

export const endpoints = defineModel('webhook_endpoints', {
  id: column.randomId,
  userId: column.uuid,
  /** Encrypted, because whoever knows a chat tool's address can post there. */
  urlSealed: column.text,
  host: column.text,
  secretSealed: column.text,
  events: column.texts.of<WebhookEvent[]>(),
  /** Null for all of the user's own domains. */
  domainIds: column.uuids.nullable(),
  enabled: column.boolean.default(true),
  disabledReason: column.text.nullable().of<WebhookEndpoint['disabledReason']>(),
  /** The first failure since the last success. */
  failingSince: column.timer.nullable(),
  createdAt: column.timestamp,
});
export type EndpointRow = RowOf<typeof endpoints>;

/** What a message is written from. An alert is kept as its facts, because `text` needs them apart from its wording. */
export type Content =
  | { type: 'block.added' | 'block.removed'; items: WebhookItem<'block.added'>[] }
  | { type: 'alert.raised'; items: NotificationFacts[] }
  | { type: 'lead.received'; items: WebhookItem<'lead.received'>[] }
  | { type: 'conversion.received'; items: WebhookItem<'conversion.received'>[] }
  | { type: 'webhook.test'; items: [] };

/** One message for one endpoint: first its place in the queue, then its line in the log. */
export const deliveries = defineModel('webhook_deliveries', {
  id: column.randomId,
  endpointId: column.uuid,
  /** Null for a test. */
  domainId: column.uuid.nullable(),
  type: column.text.of<WebhookType>(),
  items: column.jsonb.of<object[]>(),
  /** More than the items where a chat tool is told only the number of the rest. */
  count: column.integer,
  /** Further items may join it. This ends when it is first sent. */
  gathering: column.boolean,
  state: column.text.of<WebhookDelivery['state']>(),
  attempts: column.integer.default(0),
  status: column.smallint.nullable(),
  failure: column.text.of<WebhookFailure>().nullable(),
  answer: column.text.nullable(),
  lastAttemptAt: column.timestamp.nullable(),
  nextAttemptAt: column.timer.nullable(),
  createdAt: column.timestamp,
});
export type DeliveryRow = RowOf<typeof deliveries>;

export const contentOf = ({ type, items }: DeliveryRow): Content => ({ type, items }) as Content;
