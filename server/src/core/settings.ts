import { Ajv } from 'ajv';
import { pickBy } from 'lodash-es';
import { Type, type Static, type TInteger, type TString } from 'typebox';
import { trustProxies } from './http/trusted-proxies';

export type Role = 'collector' | 'api' | 'worker';

const webUrl = (fallback?: string): TString =>
  Type.String({ format: 'url', pattern: '^https?://', default: fallback, description: 'an http(s) address' });
// A password that is not encoded would otherwise be taken for the host, the port or the path.
const LOGIN = String.raw`(([^/?#%]|%[\da-fA-F]{2})*@)?`;
const HOST_AND_PORT = String.raw`(\[[^\]]+\]|[^/?#:@]*)(:\d+)?`;
const PATH_AND_OPTIONS = String.raw`(/[^?@]*)?(\?([^@]*|[\w.]+=.*))?`;
const urlWithLogin = (scheme: string, example: string): TString =>
  Type.String({
    pattern: `^${scheme}://${LOGIN}${HOST_AND_PORT}${PATH_AND_OPTIONS}$`,
    description: `like ${example}, with any # % / ? in the password written as %23 %25 %2F %3F`,
  });
const wholeNumber = (minimum: number, maximum: number, fallback?: number): TInteger =>
  Type.Integer({ minimum, maximum, default: fallback, description: `a whole number from ${minimum} to ${maximum}` });
const secretKey = Type.String({ minLength: 32, description: 'at least 32 random characters' });
const networkList = Type.String({
  default: '',
  format: 'proxy-list',
  description: 'a comma-separated list of addresses, ranges, loopback, linklocal or uniquelocal',
});
const optionalText = Type.Optional(Type.String());

const Environment = Type.Object({
  DATABASE_URL: urlWithLogin('postgres(ql)?', 'postgres://user:password@host:5432/database'),
  PUBLIC_URL: webUrl(),
  SECRET_KEY: secretKey,
  SMTP_URL: urlWithLogin('smtps?(?=://.)', 'smtps://user:password@host'),
  MAIL_FROM: Type.String({ pattern: '\\S@\\S', description: 'an e-mail address' }),

  PORT: wholeNumber(0, 65535, 3000),
  HOST: optionalText,
  APP_URL: Type.Optional(webUrl()),
  APP_RETURN_URLS: Type.String({ default: 'clickweir://' }),
  TRUST_PROXY: networkList,
  ROLES: Type.String({
    default: 'collector,api,worker',
    pattern: '^(collector|api|worker)(\\s*,\\s*(collector|api|worker))*$',
    description: 'a comma-separated list of collector, api and worker',
  }),
  SIGN_UP: Type.Enum(['open', 'closed'], { default: 'closed' }),
  PREVIOUS_SECRET_KEY: Type.Optional(secretKey),
  RETENTION_DAYS: wholeNumber(1, 3650, 90),
  DATABASE_POOL_SIZE: wholeNumber(4, 200, 10),
  SITE_HITS_PER_SECOND: wholeNumber(1, 1_000_000, 20_000),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], { default: 'info' }),
  METRICS_TOKEN: Type.Optional(Type.String({ minLength: 16, description: 'at least 16 random characters' })),
  NETWORK_LISTS_REFRESH: Type.Enum(['on', 'off'], { default: 'off' }),
  WEBHOOK_ALLOWED_NETWORKS: networkList,
  WEBHOOK_TIMEOUT_SECONDS: wholeNumber(1, 30, 10),

  GOOGLE_CLIENT_ID: optionalText,
  GOOGLE_CLIENT_SECRET: optionalText,
  GOOGLE_ADS_URL: webUrl('https://googleads.googleapis.com'),
  GOOGLE_ADS_VERSION: Type.String({ default: 'v26', pattern: '^v\\d+$', description: 'like v26' }),
  GOOGLE_AUTH_URL: webUrl('https://accounts.google.com/o/oauth2/v2/auth'),
  GOOGLE_TOKEN_URL: webUrl('https://oauth2.googleapis.com/token'),
  GOOGLE_REVOKE_URL: webUrl('https://oauth2.googleapis.com/revoke'),
  GOOGLE_DAILY_OPERATIONS: wholeNumber(1, 1_000_000_000, 2880),

  META_APP_ID: optionalText,
  META_APP_SECRET: optionalText,
  META_VERIFY_TOKEN: optionalText,
  META_CONFIG_ID: optionalText,
  META_GRAPH_URL: webUrl('https://graph.facebook.com'),
  META_GRAPH_VERSION: Type.String({ default: 'v27.0', pattern: '^v\\d+\\.\\d+$', description: 'like v27.0' }),
  META_DIALOG_URL: webUrl('https://www.facebook.com/v27.0/dialog/oauth'),
  META_ACCESS_TIER: Type.Enum(['limited', 'full'], { default: 'limited' }),

  PUSH_URL: webUrl('https://exp.host'),
  PUSH_ACCESS_TOKEN: optionalText,
});
type Environment = Static<typeof Environment>;
export type Settings = Environment & { APP_URL: string };

export function splitList(list: string): string[] {
  return list.split(/\s*,\s*/).filter(Boolean);
}

export function hasRole(settings: Settings, role: Role): boolean {
  return splitList(settings.ROLES).includes(role);
}

function isProxyList(list: string): boolean {
  try {
    trustProxies(splitList(list));
    return true;
  } catch {
    return false;
  }
}

const validate = new Ajv({
  allErrors: true,
  coerceTypes: true,
  useDefaults: true,
  formats: { url: (text) => URL.canParse(text), 'proxy-list': isProxyList },
}).compile<Environment>({
  ...Environment,
  dependencies: {
    GOOGLE_CLIENT_ID: ['GOOGLE_CLIENT_SECRET'],
    GOOGLE_CLIENT_SECRET: ['GOOGLE_CLIENT_ID'],
    META_APP_ID: ['META_APP_SECRET', 'META_VERIFY_TOKEN'],
    META_APP_SECRET: ['META_APP_ID'],
  },
});

function expectation(name: string): string {
  const schemas: Record<string, object> = Environment.properties;
  const schema: { description?: string; enum?: string[] } = schemas[name] ?? {};
  return schema.description ?? schema.enum?.join(' or ') ?? 'text';
}

/** Throws one error that lists every setting that is missing or wrong. An empty value counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given: object = pickBy(environment, (value, name) => name in Environment.properties && value);
  if (!validate(given)) {
    const faults = (validate.errors ?? []).map(({ instancePath, params }) => {
      const name = instancePath.slice(1);
      return name ? `${name} must be ${expectation(name)}` : `${String(params.missingProperty)} is missing`;
    });
    throw new Error(`Clickweir cannot start: ${[...new Set(faults)].join('; ')}.`);
  }
  const bare = (url: string): string => url.replace(/\/+$/, '');
  return {
    ...given,
    PUBLIC_URL: bare(given.PUBLIC_URL),
    APP_URL: bare(given.APP_URL ?? given.PUBLIC_URL),
    GOOGLE_ADS_URL: bare(given.GOOGLE_ADS_URL),
    META_GRAPH_URL: bare(given.META_GRAPH_URL),
  };
}
