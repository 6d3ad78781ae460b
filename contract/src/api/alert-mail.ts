import { Type, type Static } from 'typebox';
import { closed } from '../common';
import { route } from '../route';
import { MailLinkQuery } from './exports';

/** The kinds of alert that are mailed until the user says otherwise. */
export const URGENT_MAIL_TOPICS = ['connections', 'tracking', 'exclusions', 'meta', 'webhooks', 'serverKeys'] as const;
export const OPTIONAL_MAIL_TOPICS = ['fraudSpikes', 'removals', 'placements', 'leads', 'blocks'] as const;
export const MAIL_TOPICS = [...URGENT_MAIL_TOPICS, ...OPTIONAL_MAIL_TOPICS] as const;
export type MailTopic = (typeof MAIL_TOPICS)[number];

export const MailChoices = Type.Record(Type.Enum(MAIL_TOPICS), Type.Boolean());
export type MailChoices = Static<typeof MailChoices>;

const unsubscribeLink = {
  path: '/alert-mail/unsubscribe',
  access: 'public',
  query: MailLinkQuery,
  produces: 'text/html',
} as const;

export const alertMailRoutes = {
  getMailChoices: route({
    method: 'get',
    path: '/alert-mail',
    summary: 'Which kinds of alert the user gets by mail, for every domain that they can see',
    access: 'user',
    needs: 'person',
    response: MailChoices,
  }),
  updateMailChoices: route({
    method: 'patch',
    path: '/alert-mail',
    summary: 'Switch the mail for some kinds of alert on or off',
    access: 'user',
    needs: 'person',
    body: Type.Partial(MailChoices, closed),
    response: MailChoices,
  }),
  showAlertSubscription: route({
    ...unsubscribeLink,
    method: 'get',
    summary: "The page behind the link in an alert's mail. Opening it changes nothing",
  }),
  unsubscribeFromAlerts: route({
    ...unsubscribeLink,
    method: 'post',
    summary: 'Stop mail for the kinds of alert that this mail held (RFC 8058 one-click)',
  }),
};
