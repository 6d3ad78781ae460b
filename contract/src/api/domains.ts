import { Type, type Static, type TArray } from 'typebox';
import { closed, Id, IdParams, Nullable, Page, paging, PLANS, Timestamp } from '../common';
import { route } from '../route';
import { NAMED_PROXIES } from '../rules/proxies';
import { ROLES } from '../rules/roles';

export const THRESHOLD = { min: 50, max: 95, default: 70 } as const;
export const MAX_DOMAINS = 200;
export const MAX_OTHER_HOSTNAMES = 20;

const Proxies = Type.Array(Type.String({ minLength: 1, maxLength: 60 }), {
  maxItems: 200,
  description: `What stands before the site's web server: addresses, ranges, or any of ${NAMED_PROXIES.join(', ')}`,
});
const Hostname = Type.String({ minLength: 1, maxLength: 2000 });
const TypedHostnames = (description: string): TArray<typeof Hostname> =>
  Type.Array(Hostname, { maxItems: 100, description });
const DisplayName = Type.String({ minLength: 1, maxLength: 80, pattern: '\\S' });
const TimeZone = Type.String({ minLength: 1, maxLength: 64, description: 'An IANA name' });
export const FraudThreshold = Type.Integer({ minimum: THRESHOLD.min, maximum: THRESHOLD.max });
const BlockDays = Type.Integer({
  minimum: 1,
  maximum: 365,
  description: 'An auto block ends this long after the last offence',
});
const Countries = Nullable(
  Type.Array(Type.String({ pattern: '^[A-Z]{2}$' }), { minItems: 1, maxItems: 250, uniqueItems: true }),
);

/** The advertiser's own rules. Null or false switches one off. */
export const DomainRules = Type.Object(
  {
    clickLimit: Nullable(
      Type.Object(
        {
          clicks: Type.Integer({ minimum: 1, maximum: 20, description: 'Clicks past this many are fake' }),
          hours: Type.Integer({ minimum: 1, maximum: 720 }),
        },
        closed,
      ),
    ),
    countries: Countries,
    vpnIsFake: Type.Boolean(),
  },
  closed,
);
export type DomainRules = Static<typeof DomainRules>;

export const Domain = Type.Object({
  id: Id,
  userId: Id,
  ownerEmail: Type.String(),
  plan: Type.Enum(PLANS, { description: "The owner's plan, which applies to everyone who works on the domain" }),
  role: Type.Enum(ROLES, { description: "The caller's role" }),
  hostname: Type.String(),
  otherHostnames: Type.Array(Type.String(), { description: 'Hits from these, and their subdomains, count too' }),
  displayName: Type.String(),
  verified: Type.Boolean(),
  autoBlock: Type.Boolean(),
  fraudThreshold: FraudThreshold,
  blockDays: BlockDays,
  rules: DomainRules,
  holdout: Type.Boolean({ description: 'Leave a random tenth of offenders unblocked, to measure what blocks save' }),
  autoExcludePlacements: Type.Boolean({ description: "Exclude suspect placements that Google's report bears out" }),
  shareVerdict: Type.Boolean({ description: "Tell the site's pages whether their visitor is real or fake" }),
  timeZone: TimeZone,
  reportTimeZone: Type.String({ description: "Where days begin: the ad account's zone, or else the domain's" }),
  siteKey: Type.String(),
  trackerUrl: Type.String(),
  needsConsent: Nullable(
    Type.Boolean({ description: 'Puts the snippet in consent mode. Null until the user has said' }),
  ),
  snippet: Type.String(),
  proxyMisconfigured: Type.Boolean({ description: "An unlisted proxy or CDN hides the visitors' addresses" }),
  proxies: Proxies,
  lastLogAt: Nullable(Timestamp),
  serverKeyCreatedAt: Nullable(Timestamp),
  createdAt: Timestamp,
});
export type Domain = Static<typeof Domain>;

export const domainProblems = {
  invited_only: 403,
  duplicate_domain: 409,
  too_many_domains: 409,
  /** Carries `leftBehind`. Repeat the call with `force=true` to go ahead anyway. */
  cleanup_needs_reconnect: 409,
} as const;

export const domainRoutes = {
  listDomains: route({
    method: 'get',
    path: '/domains',
    summary: "The caller's own and shared domains, oldest first. Without `limit`, all of them",
    access: 'user',
    needs: 'viewer',
    query: Type.Object(paging),
    response: Page(Domain),
  }),
  createDomain: route({
    method: 'post',
    path: '/domains',
    summary: 'Add a domain',
    access: 'user',
    needs: 'person',
    domainInAnswer: 'id',
    body: Type.Object({ hostname: Hostname, displayName: DisplayName, timeZone: Type.Optional(TimeZone) }, closed),
    status: 201,
    response: Domain,
  }),
  getDomain: route({
    method: 'get',
    path: '/domains/:id',
    summary: 'One domain',
    access: 'user',
    needs: 'viewer',
    domainFrom: 'domain',
    params: IdParams,
    response: Domain,
  }),
  updateDomain: route({
    method: 'patch',
    path: '/domains/:id',
    summary:
      'Change the given fields and rules of a domain. Only its owner can give it a new hostname, which must be verified again',
    access: 'user',
    needs: 'manager',
    domainFrom: 'domain',
    params: IdParams,
    body: Type.Object(
      {
        hostname: Type.Optional(Hostname),
        otherHostnames: Type.Optional(TypedHostnames(`Up to ${MAX_OTHER_HOSTNAMES} different ones, as typed`)),
        previousHostnames: Type.Optional(
          TypedHostnames('The `otherHostnames` that you saw. With it, what others have changed since then stays'),
        ),
        displayName: Type.Optional(DisplayName),
        timeZone: Type.Optional(TimeZone),
        autoBlock: Type.Optional(Type.Boolean()),
        fraudThreshold: Type.Optional(FraudThreshold),
        blockDays: Type.Optional(BlockDays),
        rules: Type.Optional(Type.Partial(DomainRules, closed)),
        previousCountries: Type.Optional(Countries),
        holdout: Type.Optional(Type.Boolean()),
        needsConsent: Type.Optional(Type.Boolean()),
        shareVerdict: Type.Optional(Type.Boolean()),
        autoExcludePlacements: Type.Optional(Type.Boolean()),
        proxies: Type.Optional(Proxies),
      },
      closed,
    ),
    response: Domain,
  }),
  deleteDomain: route({
    method: 'delete',
    path: '/domains/:id',
    summary: 'Delete a domain: its entries leave the ad platforms first, then its records go',
    access: 'user',
    needs: 'owner',
    domainFrom: 'domain',
    params: IdParams,
    query: Type.Object({ force: Type.Optional(Type.Boolean()) }),
    status: 202,
  }),
  renewServerKey: route({
    method: 'post',
    path: '/domains/:id/server-key',
    summary: "Make the domain's server key, which is shown this once. The one before it stops working",
    access: 'user',
    needs: 'owner',
    domainFrom: 'domain',
    params: IdParams,
    status: 201,
    secretAnswer: true,
    response: Type.Object({ serverKey: Type.String() }),
  }),
  verifyDomain: route({
    method: 'post',
    path: '/domains/:id/verify',
    summary: 'Whether the first hit has arrived',
    access: 'user',
    needs: 'manager',
    domainFrom: 'domain',
    params: IdParams,
    response: Type.Object({ verified: Type.Boolean() }),
  }),
};
