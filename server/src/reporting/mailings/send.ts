import { pathOf, type Locale, type RouteName } from '@clickweir/contract';
import type { Dependencies } from '../../core/dependencies';
import { composeMail, type Letter } from '../../core/mail/compose';
import { hashToken, randomToken } from '../../core/secrets';
import { subscriptionTexts } from './texts';

export const DAYS_A_LINK_WORKS = 371;

/** The stored record of one mail to one subscriber. */
interface MailingRecord {
  update(values: { tokenHash?: string; sent?: boolean }): Promise<unknown>;
}

interface Mailing {
  to: { email: string; locale: Locale };
  unsubscribeRoute: RouteName;
  /** `linkTo` gives a route's address with this mail's token. */
  write(linkTo: (route: RouteName) => string): Promise<Letter>;
}

/** Sends a recurring mail with its unsubscribe link and one-click headers, and notes that it went. */
export async function sendMailing(
  { mailer, settings }: Dependencies,
  record: MailingRecord,
  { to, unsubscribeRoute, write }: Mailing,
): Promise<void> {
  const token = randomToken();
  await record.update({ tokenHash: hashToken(token) });
  const linkTo = (route: RouteName): string => `${settings.PUBLIC_URL}/api${pathOf(route, { query: { token } })}`;
  const footerLink = { label: subscriptionTexts[to.locale].unsubscribe, url: linkTo(unsubscribeRoute) };
  await mailer.send({
    ...composeMail(to.email, { ...(await write(linkTo)), footerLink }),
    headers: { 'List-Unsubscribe': `<${footerLink.url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  });
  await record.update({ sent: true });
}
