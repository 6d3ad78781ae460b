import type { Locale, WebhookItem, WebhookMessage } from '@clickweir/contract';
import { compact, map, pick } from 'lodash-es';
import { domainToUnicode } from 'node:url';
import type { DomainRow } from '../../accounts/domains/model';
import type { NotificationFacts } from '../../accounts/notifications/model';
import { wordAlert } from '../../accounts/notifications/texts';
import { Format } from '../../core/format';
import { inert } from './inert-text';
import { contentOf, type Content, type DeliveryRow } from './model';
import { webhookTexts } from './texts';

const BLOCKS_NAMED = 5;

interface Context {
  locale: Locale;
  site: string;
  /** How many records the message tells of, which can be more than it holds. */
  count: number;
}

/** "Blocked" is said only of what Google has taken, or of a device, which needs no platform. */
function wordBlocks(isAdded: boolean, blocks: WebhookItem<'block.added'>[], { locale, site, count }: Context): string {
  const [texts, format] = [webhookTexts[locale], new Format(locale)];
  const named = map(blocks.slice(0, BLOCKS_NAMED), 'value');
  if (count > named.length) named.push(texts.andMore(format.count(count - named.length)));
  const subject = [new Intl.ListFormat(locale).format(named), site, count === 1] as const;
  if (!isAdded) return texts.unlisted(...subject);
  if (count > blocks.length) return texts.listed(...subject);

  const inForce = blocks.filter(({ syncState }) => syncState === 'synced');
  if (inForce.length === count) return texts.blocked(...subject);
  if (!blocks.some(({ active }) => active)) return `${texts.listed(...subject)} ${texts.removedSince}`;
  const excluded = inForce.filter(({ kind }) => kind !== 'device').length;
  return `${texts.listed(...subject)} ${excluded ? texts.someExcluded(format.count(excluded)) : texts.noneExcluded}`;
}

function wordInertAlert({ details, ...alert }: NotificationFacts, { locale }: Context): string {
  const drivers = details.drivers?.map(({ kind, value }) => ({
    kind,
    value: kind === 'reason' ? value : inert(value),
  }));
  const value = inert(details.value ?? '');
  const { title, body } = wordAlert({ ...alert, details: { ...details, value, drivers } }, locale);
  return `${title}. ${body}`;
}

function wordLead({ name, formName, fraudScore }: WebhookItem<'lead.received'>, { locale, site }: Context): string {
  const texts = webhookTexts[locale];
  const facts = [name && inert(name), formName && texts.form(inert(formName)), texts.score(fraudScore)];
  return texts.lead(site, compact(facts).join(', '));
}

function wordConversions([first]: WebhookItem<'conversion.received'>[], { locale, site, count }: Context): string {
  const [texts, format] = [webhookTexts[locale], new Format(locale)];
  if (!first || count > 1) return texts.conversions(format.count(count), site);
  const { name, orderId, valueMicros, currency, fraudScore } = first;
  const facts = [
    name && inert(name),
    orderId && texts.order(inert(orderId)),
    currency && valueMicros !== null && format.money(valueMicros, currency),
    texts.score(fraudScore),
  ];
  return texts.conversion(site, compact(facts).join(', '));
}

function textOf({ type, items }: Content, context: Context): string {
  switch (type) {
    case 'block.added':
    case 'block.removed':
      return wordBlocks(type === 'block.added', items, context);
    case 'alert.raised':
      return items.map((alert) => wordInertAlert(alert, context)).join('\n');
    case 'lead.received':
      return items.map((lead) => wordLead(lead, context)).join('\n');
    case 'conversion.received':
      return wordConversions(items, context);
    case 'webhook.test':
      return webhookTexts[context.locale].test;
  }
}

export function writeMessage(delivery: DeliveryRow, domain: DomainRow | undefined, locale: Locale): WebhookMessage {
  const content = contentOf(delivery);
  const items =
    content.type === 'alert.raised'
      ? content.items.map((alert) => ({ kind: alert.kind, ...wordAlert(alert, locale) }))
      : content.items;
  return {
    type: delivery.type,
    timestamp: delivery.createdAt.toISOString(),
    text: textOf(content, { locale, site: domainToUnicode(domain?.hostname ?? ''), count: delivery.count }),
    data: { domain: domain ? pick(domain, 'id', 'hostname', 'displayName') : null, items },
  };
}
