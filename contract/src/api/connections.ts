import { Type, type Static } from 'typebox';
import { closed, Count, DomainQuery, Id, IdParams, Nullable, Page, paging, Platform, Timestamp } from '../common';
import { route } from '../route';

/** Why a block is waiting or has failed. */
export const SYNC_REASONS = [
  'not_connected',
  'connection_expired',
  'account_problem',
  'quota',
  'no_slots',
  'allowlisted',
  'value_refused',
  'platform_error',
] as const;
export const SyncReason = Type.Enum(SYNC_REASONS);
export type SyncReason = Static<typeof SyncReason>;

/**
 * A Google Ads account holds `limit` exclusions. From `rotateFrom` on, the oldest auto blocks make room. While
 * auto-block is on, imports leave them `keptForAuto` slots.
 */
export const EXCLUSION_SLOTS = { limit: 500, rotateFrom: 480, keptForAuto: 100 } as const;

/** The final URL suffix that brings each click's keyword, campaign, network and placement to the site. */
export const GOOGLE_URL_SUFFIX =
  'utm_source=google&utm_medium=cpc&utm_term={keyword}&utm_id={campaignid}&cw_net={network}&cw_plc={placement}';

/** The app's route at which a consent ends. Its query has `platform`, and `claim` or `error`. */
export const CONSENT_RETURN_PATH = '/connect/return';
export const CONSENT_ERRORS = ['denied', 'scope_missing', 'expired', 'failed'] as const;
export type ConsentError = (typeof CONSENT_ERRORS)[number];

export const ConnectionStatus = Type.Enum(['connected', 'expired', 'revoked', 'error']);
export type ConnectionStatus = Static<typeof ConnectionStatus>;

/** Why an ad account cannot be chosen. */
export const connectionFieldErrors = ['account_unreachable', 'account_inactive', 'account_read_only'] as const;
export type AccountRefusal = (typeof connectionFieldErrors)[number];

/** What someone must put right while a connection's status is `error`. The last three say why its token is gone. */
export const CONNECTION_FAULTS = [
  ...connectionFieldErrors,
  'not_ads_user',
  'two_step_required',
  'advanced_protection_required',
  'login_deleted',
  'signup_incomplete',
  'eu_declaration_missing',
  'server_not_approved',
  'access_refused',
  'key_changed',
  'consent_in_testing',
  'consent_ended',
] as const;
export const ConnectionFault = Type.Enum(CONNECTION_FAULTS);
export type ConnectionFault = Static<typeof ConnectionFault>;

export const ConnectionWarning = Type.Enum(['auto_tagging_off', 'url_suffix_missing']);
export type ConnectionWarning = Static<typeof ConnectionWarning>;

export const AdConnection = Type.Object({
  id: Id,
  domainId: Id,
  platform: Platform,
  externalAccountId: Nullable(Type.String({ description: 'Null until an ad account is chosen' })),
  accountName: Nullable(Type.String()),
  currency: Nullable(Type.String()),
  timeZone: Nullable(Type.String()),
  status: ConnectionStatus,
  fault: Nullable(ConnectionFault),
  warnings: Type.Array(ConnectionWarning),
  connectedBy: Nullable(Type.String({ description: 'The e-mail address of whoever gave the consent in use' })),
  yours: Type.Boolean({ description: 'The caller gave it, and so may list and choose what it reaches' }),
  declinedPermissions: Type.Array(Type.String()),
  allCampaigns: Type.Boolean({ description: 'False when the domain counts only the campaigns chosen for it' }),
  disconnecting: Type.Boolean({ description: 'Our entries are leaving the platform, and then the connection goes' }),
  tokenExpiresAt: Nullable(Timestamp),
  connectedAt: Timestamp,
  lastSyncAt: Nullable(Timestamp),
});
export type AdConnection = Static<typeof AdConnection>;

/** A consent of the caller's, with which they can connect further domains. */
export const UsableGrant = Type.Object({
  id: Id,
  platform: Platform,
  hostnames: Type.Array(Type.String(), { description: 'The domains that use this login' }),
});
export type UsableGrant = Static<typeof UsableGrant>;

export const AdAccount = Type.Object({
  externalAccountId: Type.String(),
  name: Type.String(),
  currency: Nullable(Type.String()),
  managerName: Nullable(Type.String({ description: 'The manager account through which it is reached' })),
  state: Type.Enum(['active', 'test', 'cancelled', 'suspended', 'closed', 'unreachable']),
});
export type AdAccount = Static<typeof AdAccount>;

export const OfferedAccount = Type.Object({
  ...AdAccount.properties,
  linked: Type.Boolean({ description: 'Another domain has this account already' }),
  linkedDomains: Type.Array(Type.String(), { description: 'The hostnames of those that the caller may see' }),
});
export type OfferedAccount = Static<typeof OfferedAccount>;

export const CampaignChoice = Type.Object({
  allCampaigns: Type.Boolean(),
  campaigns: Type.Array(
    Type.Object({ externalId: Type.String(), name: Type.String(), status: Type.String(), chosen: Type.Boolean() }),
  ),
});
export type CampaignChoice = Static<typeof CampaignChoice>;

export const Slots = Type.Object({
  connected: Type.Boolean({ description: 'False while the domain has no Google Ads account; the counts are then 0' }),
  limit: Count,
  rotateFrom: Count,
  used: Type.Integer({ description: 'The sum of the four kinds that follow' }),
  auto: Count,
  manual: Count,
  otherDomains: Count,
  foreign: Type.Integer({ description: 'Entries made outside Clickweir' }),
  checkedAt: Nullable(Timestamp),
});
export type Slots = Static<typeof Slots>;

/** What stays on an ad account that can no longer be reached: excluded addresses on Google, ad set names on Meta. */
export const LeftBehind = Type.Object({
  platform: Platform,
  externalAccountId: Type.String(),
  entries: Type.Array(Type.String()),
});
export type LeftBehind = Static<typeof LeftBehind>;

export const connectionProblems = {
  platform_not_set_up: 409,
  connection_expired: 409,
  not_your_consent: 403,
  /** Carries `fault`. */
  platform_refused: 409,
  platform_unavailable: 503,
  /** Another domain's block rests on that entry of Google's list. */
  exclusion_needed: 409,
} as const;

export const connectionProblemDetails = {
  leftBehind: Type.Optional(Type.Array(LeftBehind)),
  fault: Type.Optional(ConnectionFault),
  platform: Type.Optional(Platform),
};

const PlatformId = Type.String({ minLength: 1, maxLength: 40 });
const MAX_CHOSEN_CAMPAIGNS = 2000;
const ofConnection = { access: 'user', domainFrom: 'connection', params: IdParams } as const;

const consentStart = {
  method: 'post',
  domainFrom: 'body',
  body: Type.Object({ domainId: Id, returnUrl: Type.Optional(Type.String({ maxLength: 500 })) }, closed),
  response: Type.Object({ url: Type.String() }),
} as const;

const CallbackValue = Type.Optional(Type.String({ maxLength: 4000 }));
const consentCallback = {
  method: 'get',
  summary: 'Where the platform sends the browser. Redirects to the return address with `claim` or `error`',
  access: 'public',
  query: Type.Object({ state: CallbackValue, code: CallbackValue, error: CallbackValue }),
  status: 302,
} as const;

export const connectionRoutes = {
  startGoogleConnection: route({
    ...consentStart,
    path: '/connections/google/start',
    summary: "The address of Google's consent page",
    access: 'user',
    needs: 'manager',
    noKeys: true,
  }),
  startMetaConnection: route({
    ...consentStart,
    path: '/connections/meta/start',
    summary: "The address of Meta's consent page",
    access: 'enterprise',
    needs: 'manager',
    noKeys: true,
  }),
  googleCallback: route({ ...consentCallback, path: '/connections/google/callback' }),
  metaCallback: route({ ...consentCallback, path: '/connections/meta/callback' }),
  claimConnection: route({
    method: 'post',
    path: '/connections/claim',
    summary: 'Make or renew the connection. A claim works once, and only for the user who started the consent',
    access: 'user',
    needs: 'person',
    domainInAnswer: 'domainId',
    body: Type.Object({ claim: Type.String({ minLength: 1, maxLength: 200 }) }, closed),
    response: AdConnection,
  }),
  connectWithGrant: route({
    method: 'post',
    path: '/connections',
    summary: 'Make or renew the connection with a consent that the caller has given for another domain',
    access: 'user',
    needs: 'manager',
    noKeys: true,
    domainFrom: 'body',
    body: Type.Object({ domainId: Id, grantId: Id }, closed),
    response: AdConnection,
  }),
  listConnections: route({
    method: 'get',
    path: '/connections',
    summary: "A domain's connections, the platforms that this server is set up for, and the caller's consents",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({ ...DomainQuery.properties, ...paging }),
    response: Type.Object({
      ...Page(AdConnection).properties,
      platformsSetUp: Type.Array(Platform),
      grants: Type.Array(UsableGrant),
    }),
  }),
  listAdAccounts: route({
    ...ofConnection,
    method: 'get',
    path: '/connections/:id/accounts',
    summary: 'The ad accounts that can be chosen, by name, and those that cannot',
    needs: 'manager',
    noKeys: true,
    query: Type.Object({ q: Type.Optional(Type.String({ maxLength: 100 })), ...paging }),
    response: Type.Object({ ...Page(OfferedAccount).properties, unavailable: Type.Array(OfferedAccount) }),
  }),
  chooseAdAccount: route({
    ...ofConnection,
    method: 'patch',
    path: '/connections/:id',
    summary: 'Choose the ad account. Choosing the same one again checks it afresh',
    needs: 'manager',
    noKeys: true,
    body: Type.Object({ externalAccountId: PlatformId }, closed),
    response: AdConnection,
  }),
  disconnect: route({
    ...ofConnection,
    method: 'delete',
    path: '/connections/:id',
    summary: "Disconnect: our entries leave the platform first, then the connection and the platform's figures go",
    needs: 'manager',
    query: Type.Object({ force: Type.Optional(Type.Boolean()) }),
    status: 202,
  }),
  getCampaignChoice: route({
    ...ofConnection,
    method: 'get',
    path: '/connections/:id/campaigns',
    summary: "The account's campaigns, and which of them count for this domain",
    needs: 'manager',
    response: CampaignChoice,
  }),
  chooseCampaigns: route({
    ...ofConnection,
    method: 'put',
    path: '/connections/:id/campaigns',
    summary: 'Choose the campaigns that count for this domain. Null means all, new ones included',
    needs: 'manager',
    body: Type.Object(
      {
        campaignIds: Nullable(Type.Array(PlatformId, { minItems: 1, maxItems: MAX_CHOSEN_CAMPAIGNS })),
        previousCampaignIds: Type.Optional(Nullable(Type.Array(PlatformId, { maxItems: MAX_CHOSEN_CAMPAIGNS }))),
      },
      closed,
    ),
    response: CampaignChoice,
  }),
  getSlots: route({
    method: 'get',
    path: '/blocks/slots',
    summary: "How the Google Ads account's exclusion slots are used",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: DomainQuery,
    response: Slots,
  }),
};
