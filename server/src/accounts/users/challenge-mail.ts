import { randomInt } from 'node:crypto';
import type { MailRequested } from '@clickweir/contract';
import { Op } from 'sequelize';
import { shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { composeMail } from '../../core/mail/compose';
import { hashToken, randomToken } from '../../core/secrets';
import { CHALLENGE_LIFETIME, challenges, type ChallengeRow } from './challenges';
import { isInvited } from './members';
import { canonicalEmail, findUserByEmail } from './model';
import { accountTexts } from './texts';

// Past this many no more are sent, and the owner still has that many working links in the mailbox.
const MAX_LIVE_CHALLENGES = 5;

/** Whether the address has an account is looked up only here, so that the request's timing cannot tell. */
export const sendChallengeMail: Job<{ challengeId: string }> = {
  name: 'sendChallengeMail',
  queue: 'mail',
  maxAttempts: 7,
  async run(deps, { challengeId }) {
    const { db, clock, secrets, settings, mailer } = deps;
    const challenge = await challenges(db).findByPk(challengeId);
    if (!challenge) return;
    const user = await findUserByEmail(db, challenge.email);
    if (!user && challenge.purpose !== 'signUp' && !(await isInvited(deps, challenge.email))) return;

    const token = randomToken();
    const code = String(randomInt(1e8)).padStart(8, '0');
    const expiresAt = shift(clock.now(), CHALLENGE_LIFETIME);
    await challenge.update({ tokenHash: hashToken(token), codeHash: secrets.digest(code), expiresAt });

    const texts = accountTexts[challenge.locale ?? user?.locale ?? 'en'];
    const text = texts[user && challenge.purpose === 'signUp' ? 'alreadySignedUp' : challenge.purpose];
    const page = challenge.purpose === 'reset' ? 'reset-password' : 'sign-in-link';
    await mailer.send(
      composeMail(challenge.email, {
        subject: text.subject,
        paragraphs: [text.lead],
        action: { label: text.action, url: `${settings.APP_URL}/${page}?token=${token}` },
        code: { label: texts.code, value: code },
        footer: texts.footer,
      }),
    );
  },
};

type ChallengeRequest = Pick<ChallengeRow, 'email' | 'purpose'> &
  Partial<Pick<ChallengeRow, 'locale' | 'passwordHash'>>;

export async function requestChallenge(deps: Dependencies, request: ChallengeRequest): Promise<MailRequested> {
  const { db, clock } = deps;
  const email = canonicalEmail(request.email);
  const where = { email, purpose: request.purpose, expiresAt: { [Op.gt]: clock.now() } };
  if ((await challenges(db).count({ where })) >= MAX_LIVE_CHALLENGES) {
    // The owner is left with links that a stranger may have asked for, so those must not set a password.
    await challenges(db).update({ passwordHash: null }, { where });
    return { limitReached: true };
  }
  await db.transaction(async (transaction) => {
    const expiresAt = shift(clock.now(), CHALLENGE_LIFETIME);
    const { id } = await challenges(db).create({ ...request, email, expiresAt }, { transaction });
    await enqueue(deps, sendChallengeMail, { challengeId: id }, { transaction });
  });
  return { limitReached: false };
}
