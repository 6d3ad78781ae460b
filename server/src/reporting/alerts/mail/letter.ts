import { fillPath, MAIL_TOPICS, type Locale } from '@clickweir/contract';
import { map, sortBy, uniq } from 'lodash-es';
import { domainToUnicode } from 'node:url';
import { pushDataOf } from '../../../accounts/notifications/model';
import { wordAlert } from '../../../accounts/notifications/texts';
import type { Dependencies } from '../../../core/dependencies';
import { Format } from '../../../core/format';
import type { Letter } from '../../../core/mail/compose';
import { alertMailTexts, listTopics } from './texts';
import type { WaitingAlert } from './waiting';

const MAX_ALERTS_LISTED = 25;

/** Trouble comes first. Each alert links to the screen where it is put right, on its own domain. */
export function writeAlertLetter({ settings }: Dependencies, alerts: WaitingAlert[], locale: Locale): Letter {
  const [texts, { count }] = [alertMailTexts[locale], new Format(locale)];
  const sorted = sortBy(alerts, ({ topic }) => MAIL_TOPICS.indexOf(topic), 'notification.details.hostname');
  const sections = sorted.map(({ notification, waiting }) => {
    const site = domainToUnicode(notification.details.hostname);
    const url = settings.APP_URL + fillPath('/alert', { query: pushDataOf(notification) });
    // Each lead has a notification of its own.
    const facts = notification.kind === 'lead' ? { ...notification, count: waiting } : notification;
    return { site, ...wordAlert(facts, locale), link: { label: texts.open(site), url } };
  });

  const [sites, titles] = [uniq(map(sections, 'site')), uniq(map(sections, 'title'))];
  const what = titles.length > 1 ? texts.alerts(count(sections.length)) : titles.join();
  const where = sites.length > 1 ? texts.domains(count(sites.length)) : sites.join();
  const common = { subject: `${what}: ${where}`, footer: texts.footer(listTopics(map(sorted, 'topic'), locale)) };

  const [first, ...others] = sections;
  if (first && others.length === 0)
    return { ...common, paragraphs: [first.body], action: { ...first.link, label: texts.openApp } };
  const unlisted = sections.length - MAX_ALERTS_LISTED;
  return {
    ...common,
    sections: sections.slice(0, MAX_ALERTS_LISTED),
    paragraphs: unlisted > 0 ? [texts.more(count(unlisted))] : [],
    action: { label: texts.openAll, url: `${settings.APP_URL}/notifications` },
  };
}
