import { tokenStore, type TokenStore } from './token-store';

/** Where the device keeps what belongs to one server. */
export interface ServerStorage {
  token: TokenStore;
  /** Tokens that were signed out here and that the server has yet to end, separated by spaces. */
  signedOutTokens: TokenStore;
  /** Makes a storage key this server's own. A user's id needs that too, as two servers can give out the same one. */
  keyOf: (name: string) => string;
}

/** The keychain takes few characters in a key, so the others are written as their codes. */
const asKey = (origin: string): string => origin.replace(/[^a-z\d-]/g, (mark) => `_${mark.charCodeAt(0).toString(16)}`);

/** Null is the default server, whose keys have no prefix. */
export function serverStorage(origin: string | null): ServerStorage {
  const keyOf = (name: string): string => (origin ? `${asKey(origin)}.${name}` : name);
  return {
    token: tokenStore(`clickweir.${keyOf('token')}`),
    signedOutTokens: tokenStore(`clickweir.${keyOf('signed-out-tokens')}`),
    keyOf,
  };
}
