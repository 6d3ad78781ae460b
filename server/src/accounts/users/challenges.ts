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

function refuse(): never {
  throw new ApiError('invalid_link');
}

/** The challenge that the proof answers. Any other proof is refused. */
export async function checkProof(deps: Dependencies, proof: MailProof, purposes: Purpose[]): Promise<ChallengeRow> {
  const { db, clock, secrets } = deps;
  const live = { purpose: purposes, expiresAt: { [Op.gt]: clock.now() } };
  // Wrong codes never spoil the link, or a stranger could keep the owner out by guessing.
  const tokenHash = proof.token && hashToken(proof.token);
  if (tokenHash) return (await challenges(db).findOne({ where: { ...live, tokenHash } })) ?? refuse();
  if (!proof.email) throw invalidField('email', 'required');
  if (!proof.code) throw invalidField('code', 'required');

  const [, tried] = await challenges(db).update(
    { tries: literal('tries + 1') },
    { where: { ...live, email: canonicalEmail(proof.email), tries: { [Op.lt]: MAX_CODE_TRIES } }, returning: true },
  );
  const codeHash = secrets.digest(proof.code.replace(/\D/g, ''));
  return tried.find((challenge) => challenge.codeHash === codeHash) ?? refuse();
}

/** Uses up the challenge that the proof answers. */
export async function redeemProof(deps: Dependencies, proof: MailProof, purposes: Purpose[]): Promise<ChallengeRow> {
  const challenge = await checkProof(deps, proof, purposes);
  const wasFirst = (await challenges(deps.db).destroy({ where: { id: challenge.id } })) === 1;
  return wasFirst ? challenge : refuse();
}
