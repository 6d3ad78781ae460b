import { reasonTitle, type Locale } from '@clickweir/contract';
import { truncate } from 'lodash-es';
import { domainToUnicode } from 'node:url';
import { Format } from '../../../core/format';
import type { NotificationFacts, SpikeDriver, TargetState } from '../model';
import { en } from './en';
import { ptBR } from './pt-BR';
import type { Facts, Message, NotificationTexts } from './wording';

export const notificationTexts: Record<Locale, NotificationTexts> = { en, 'pt-BR': ptBR };

function wordDrivers(drivers: SpikeDriver[], locale: Locale): Pick<Facts, 'sources' | 'reason'> {
  const sources = drivers.flatMap(({ kind, value }) => {
    if (kind === 'reason') return [];
    const name =
      kind === 'country' ? new Format(locale).country(value) : `“${truncate(value, { length: 60, omission: '…' })}”`;
    return `${notificationTexts[locale].sourceKinds[kind]} ${name}`;
  });
  const reason = drivers.find(({ kind }) => kind === 'reason');
  return {
    sources: new Intl.ListFormat(locale).format(sources),
    reason: reason ? reasonTitle(reason.value, locale) : '',
  };
}

function messageOf(
  { kind, count, details }: NotificationFacts,
  locale: Locale,
  { lead, syncState }: TargetState = {},
): Message {
  const { wordings, causes } = notificationTexts[locale];
  const { day, fault } = details;
  const { fraudRate, shortDay } = new Format(locale);
  const percent = (rate?: number): string => (rate === undefined ? '' : fraudRate(rate));
  return wordings[kind]({
    lead,
    none: count === 0,
    one: count === 1,
    count: count.toLocaleString(locale),
    site: domainToUnicode(details.hostname),
    value: details.value ?? '',
    isExcluded: syncState === 'synced',
    isWaiting: syncState === 'pending' || syncState === 'failed',
    platform: details.platform === 'meta' ? 'Meta Ads' : 'Google Ads',
    account: details.account ?? '',
    cause: (fault && causes[fault]) ?? '',
    day: day ? shortDay(day) : '',
    rate: percent(details.rate),
    usualRate: percent(details.usualRate),
    ...wordDrivers(details.drivers ?? [], locale),
  });
}

type Worded = { title: string; body: string };

/** A push is worded without its target's state, and so carries no lead's details. */
export function wordNotification(facts: NotificationFacts, locale: Locale, state?: TargetState): Worded {
  const [title, body, tap = ''] = messageOf(facts, locale, state);
  return { title, body: `${body} ${tap}`.trim() };
}

/** For mail and webhooks, where there is nothing to tap. It carries no lead's details either. */
export function wordAlert(facts: NotificationFacts, locale: Locale): Worded {
  const [title, body] = messageOf(facts, locale);
  return { title, body: body.trim() };
}
