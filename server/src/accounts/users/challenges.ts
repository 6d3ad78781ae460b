import type { Locale, MailProof } from '@clickweir/contract';
import { literal, Op } from 'sequelize';
import { MINUTE } from '../../core/clock';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, invalidField } from '../../core/http/problem';
import { hashToken } from '../../core/secrets';
import { canonicalEmail } from './model';

export const CHALLENGE_LIFETIME = 15 * MINUTE;
const MAX_CODE_TRIES = 5;

export type Purpose = 'signUp' | 'signIn' | 'reset';

/** A link and code sent by mail. Their hashes are null until the mail goes out. */
export const challenges = defineModel('mail_challenges', {
  id: column.randomId,
  email: column.text,
  purpose: column.text.of<Purpose>(),
  /** The language that the mail was asked for in. Null means the account's. */
  locale: column.text.of<Locale>().nullable(),
  /** The password chosen at sign-up. It works only once this very challenge is redeemed. */
  passwordHash: column.text.nullable(),
  tokenHash: column.text.nullable(),
  codeHash: column.text.nullable(),
  tries: column.integer.default(0),
  expiresAt: column.timestamp,
});
export type ChallengeRow = RowOf<typeof challenges>;

async function findChallenge(deps: Dependencies, proof: MailProof, purposes: Purpose[]): Promise<ChallengeRow | null> {
  const { db, clock, secrets } = deps;
  const live = { purpose: purposes, expiresAt: { [Op.gt]: clock.now() } };
  // Wrong codes never spoil the link, or a stranger could keep the owner out by guessing.
  if (proof.token) return challenges(db).findOne({ where: { ...live, tokenHash: hashToken(proof.token) } });
  if (!proof.email) throw invalidField('email', 'required');
  if (!proof.code) throw invalidField('code', 'required');

  const [, tried] = await challenges(db).update(
    { tries: literal('tries + 1') },
    { where: { ...live, email: canonicalEmail(proof.email), tries: { [Op.lt]: MAX_CODE_TRIES } }, returning: true },
  );
  const codeHash = secrets.digest(proof.code.replace(/\D/g, ''));
  return tried.find((challenge) => challenge.codeHash === codeHash) ?? null;
}

/** The challenge that the proof answers. */
export async function requireChallenge(
  deps: Dependencies,
  proof: MailProof,
  purposes: Purpose[],
): Promise<ChallengeRow> {
  const challenge = await findChallenge(deps, proof, purposes);
  if (!challenge) throw new ApiError('invalid_link');
  return challenge;
}

/** Uses up the challenge that the proof answers. */
export async function redeemChallenge(
  deps: Dependencies,
  proof: MailProof,
  purposes: Purpose[],
): Promise<ChallengeRow> {
  const challenge = await requireChallenge(deps, proof, purposes);
  const wasFirst = (await challenges(deps.db).destroy({ where: { id: challenge.id } })) === 1;
  if (!wasFirst) throw new ApiError('invalid_link');
  return challenge;
}
