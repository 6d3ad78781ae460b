import { createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';

export interface Secrets {
  encrypt(plain: string): string;
  /** Opens what the current or the previous key sealed, and throws otherwise. */
  decrypt(sealed: string): string;
  canDecrypt(sealed: string): boolean;
  /** A keyed hash, for values so short that a plain hash could be reversed by trying them all. */
  digest(value: string): string;
}

const CIPHER = 'aes-256-gcm';

export function randomToken(bytes = 32): string {
  return randomBytes(bytes).toString('base64url');
}

/** How a random token is stored. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function deriveKey(secretKey: string, purpose: string, bytes = 32): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, 'clickweir', purpose, bytes));
}

function sealingKey(secretKey: string): { id: string; key: Buffer } {
  return { id: deriveKey(secretKey, 'key id', 4).toString('hex'), key: deriveKey(secretKey, 'encryption') };
}

export function createSecrets(secretKey: string, previousKey?: string): Secrets {
  const current = sealingKey(secretKey);
  const known = previousKey ? [current, sealingKey(previousKey)] : [current];
  const digestKey = deriveKey(secretKey, 'digest');
  return {
    encrypt(plain) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, current.key, nonce);
      const data = Buffer.concat([cipher.update(plain, 'utf8'), cipher.final()]);
      return [current.id, ...[nonce, cipher.getAuthTag(), data].map((part) => part.toString('base64url'))].join('.');
    },
    decrypt(sealed) {
      const [keyId, nonce = '', tag = '', data = ''] = sealed.split('.');
      const key = known.find(({ id }) => id === keyId)?.key;
      if (!key) throw new Error('A stored token was encrypted with another SECRET_KEY; set PREVIOUS_SECRET_KEY to it.');
      const decipher = createDecipheriv(CIPHER, key, Buffer.from(nonce, 'base64url'), { authTagLength: 16 });
      decipher.setAuthTag(Buffer.from(tag, 'base64url'));
      return decipher.update(data, 'base64url', 'utf8') + decipher.final('utf8');
    },
    canDecrypt: (sealed) => known.some(({ id }) => sealed.startsWith(`${id}.`)),
    digest: (value) => createHmac('sha256', digestKey).update(value).digest('base64url'),
  };
}
