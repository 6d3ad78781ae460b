import { domainToUnicode } from 'node:url';
import type { Locale } from '@clickweir/contract';
import type { Job } from '../../core/jobs/job';
import { composeMail, type Letter } from '../../core/mail/compose';
import { hashToken } from '../../core/secrets';
import { members, openInvitations } from '../users/members';
import { findUserByEmail } from '../users/model';
import { addNames, type NamedMember } from './present';
import { invitationTexts } from './texts';

const MAX_DOMAINS_NAMED = 10;

function writeInvitation({ ownerEmail, role, domainIds, hostnames }: NamedMember, locale: Locale, url: string): Letter {
  const texts = invitationTexts[locale];
  const named = hostnames.slice(0, MAX_DOMAINS_NAMED).map((hostname) => domainToUnicode(hostname));
  if (hostnames.length > named.length) named.push(texts.more(hostnames.length - named.length));
  const domains = domainIds ? texts.chosenDomains(new Intl.ListFormat(locale).format(named)) : texts.allDomains;
  return {
    subject: texts.subject(ownerEmail),
    replyTo: ownerEmail,
    paragraphs: [texts.lead(ownerEmail), texts.roles[role], domains],
    action: { label: texts.action, url },
    footer: texts.footer,
  };
}

/** `locale` serves an address that has no account, and so no language of its own. */
export const sendInvitationMail: Job<{ memberId: string; locale: Locale }> = {
  name: 'sendInvitationMail',
  queue: 'mail',
  maxAttempts: 11,
  async run({ db, clock, secrets, settings, mailer }, { memberId, locale }) {
    const where = { id: memberId, ...openInvitations(clock.now()) };
    const [invitation] = await addNames(db, await members(db).findAll({ where, raw: true }));
    if (!invitation) return;

    // Every mail of one invitation has the same link, so that a reminder does not spoil the first mail.
    const token = secrets.digest(`invitation ${memberId}`);
    await members(db).update({ tokenHash: hashToken(token) }, { where });
    const user = await findUserByEmail(db, invitation.email);
    const letter = writeInvitation(invitation, user?.locale ?? locale, `${settings.APP_URL}/invitation?token=${token}`);
    await mailer.send(composeMail(invitation.email, letter));
  },
};
