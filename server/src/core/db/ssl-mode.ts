/** Makes `sslmode` and `sslrootcert` in a database's address mean what they do in libpq. */

/** What each mode tries, in order. pg knows no second try, and `no-verify` is its own word for `require`. */
const ATTEMPTS = new Map([
  ['disable', ['disable']],
  ['allow', ['disable', 'require']],
  ['prefer', ['require', 'disable']],
  ['require', ['require']],
  ['no-verify', ['require']],
  ['verify-ca', ['verify-ca']],
  ['verify-full', ['verify-full']],
]);

const ON_THIS_MACHINE = /^(localhost|127\.0\.0\.1|\[::1\]|%2F.*|)$/i;

/** Providers hand out addresses without `sslmode`, and count on libpq's default to encrypt the connection. */
export function withDefaultSslMode(url: string): string {
  const { hostname = '', search = '' } = URL.parse(url) ?? {};
  if (ON_THIS_MACHINE.test(hostname) || /[?&]ssl/.test(search) || process.env.PGSSLMODE) return url;
  return `${url}${url.includes('?') ? '&' : '?'}sslmode=prefer`;
}

/** The addresses to try, as pg takes them. There is a second one for a mode that accepts both TLS and none. */
export function connectionStringsOf(url: string): [string, string?] {
  const [base = ''] = url.split('?');
  const query = new URLSearchParams(url.slice(base.length));
  // pg cannot insist on channel binding, so only a checked certificate keeps out the impostor that it is meant for.
  const authority = query.get('sslrootcert') ?? (query.get('channel_binding') === 'require' ? 'system' : null);
  if (authority === 'system') {
    query.delete('sslrootcert');
    query.set('sslmode', 'verify-full');
  }
  const mode = query.get('sslmode');
  if (!mode) return [url];
  const attempts = ATTEMPTS.get(mode);
  if (!attempts) throw new Error(`sslmode in DATABASE_URL must be one of ${[...ATTEMPTS.keys()].join(', ')}.`);
  query.set('uselibpqcompat', 'true');
  return attempts.map((attempt) => {
    query.set('sslmode', attempt);
    return `${base}?${query}`;
  }) as [string, string?];
}

export const connectionStringOf = (url: string): string => connectionStringsOf(url)[0];
