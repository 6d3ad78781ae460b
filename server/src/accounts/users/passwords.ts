import { hash, verify } from '@node-rs/argon2';
import { once } from 'lodash-es';
import { randomToken } from '../../core/secrets';

/** Argon2id, which is the library's default. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

const decoyHash = once(() => hashPassword(randomToken()));

/** Takes as long without a stored hash as with one, so that timing does not reveal who has an account. */
export async function isPassword(storedHash: string | null | undefined, password: string): Promise<boolean> {
  return verify(storedHash ?? (await decoyHash()), password.normalize('NFKC'));
}
