import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';
import { READ_ONLY } from './connect';

// These match Node's and PostgreSQL's error codes, and the words of pg, PgBouncer and pg_hba.conf, which have none.
const LACKS_TLS = /does not support SSL/;
const REFUSED_WITH_TLS = /pg_hba\.conf .*, SSL encryption/;
const DEMANDS_TLS = /(SSL|TLS)\b.* required|no encryption|connection is insecure/;

export const LIMIT_REMEDY =
  'Raise max_connections or the connection limit of the role or database, or lower DATABASE_POOL_SIZE.';

const REMEDIES: [RegExp, string][] = [
  [LACKS_TLS, 'Switch TLS on at the server or, on a network that you trust, set sslmode=disable.'],
  [DEMANDS_TLS, 'If the server demands TLS, set sslmode=verify-full or sslmode=require.'],
  [
    /SELF_SIGNED|UNABLE_TO_VERIFY|UNABLE_TO_GET_ISSUER|CERT_SIGNATURE/,
    "The server's certificate is not trusted. Set sslrootcert to the certificate file of the authority that signed it.",
  ],
  [/CERT_ALTNAME/, "Use a hostname that the server's certificate names, or set sslmode=verify-ca."],
  [/CERT_HAS_EXPIRED|CERT_NOT_YET/, "Renew the server's certificate and the one in sslrootcert, or correct the clock."],
  [/client certificate|certificate required/, 'Set sslcert and sslkey to the files of a client certificate.'],
  [/^E[A-Z]+ .*, open /, 'sslrootcert, sslcert and sslkey must name files that this process may read.'],
  [
    /(password|SASL) authentication failed|URI malformed/,
    'Check the user and the password, where % is written as %25.',
  ],
  [/^53300 /, LIMIT_REMEDY],
  [/unsupported startup parameter/, "Take it out of the address, or list it in PgBouncer's ignore_startup_parameters."],
  [new RegExp(READ_ONLY), "Use the primary's address and not a replica's, and keep default_transaction_read_only off."],
  [
    /^(42501|3F000) /,
    'Its role must own the database, or have the rights CONNECT and CREATE on it and USAGE and CREATE on the schema public.',
  ],
];

export const isTlsMismatch = ({ message }: Error): boolean =>
  [LACKS_TLS, REFUSED_WITH_TLS, DEMANDS_TLS].some((sign) => sign.test(message));

/** Tells an operator why the database cannot be used, and what to change. Null for any other error. */
export function explainDatabaseFault(error: unknown): string | null {
  const isWrapped = error instanceof ConnectionError || error instanceof DatabaseError;
  if (!isWrapped && !(error instanceof pg.DatabaseError)) return null;
  const { code = '', message }: NodeJS.ErrnoException = isWrapped ? error.parent : error;
  const remedy = REMEDIES.find(([sign]) => sign.test(`${code} ${message}`))?.[1];
  if (!remedy && !(error instanceof ConnectionError)) return null;
  return `Cannot use the PostgreSQL at DATABASE_URL: ${message || code}${remedy ? `. ${remedy}` : ''}`;
}
