import { Type, type Static } from 'typebox';
import { closed, Count, DomainQuery, Id, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';

/** For an ad's "URL parameters" box. Without them a visit cannot be told from an organic one, or tied to a campaign. */
export const META_URL_TAGS =
  'utm_source={{site_source_name}}&utm_medium=paid_social&utm_campaign={{campaign.name}}&utm_id={{campaign.id}}';

/** How long a visitor stays in the exclusion audience. Meta cannot remove one sooner. */
export const META_AUDIENCE_DAYS = 30;
export const MAX_META_PAGES = 50;

export const META_PERMISSIONS = [
  'ads_read',
  'ads_management',
  'leads_retrieval',
  'pages_show_list',
  'pages_read_engagement',
  'pages_manage_ads',
  'pages_manage_metadata',
  'business_management',
] as const;
export type MetaPermission = (typeof META_PERMISSIONS)[number];

/** Meta's ids pass 2^53, so they are text everywhere. */
export const MetaId = Type.String({ pattern: '^[\\w-]{1,64}$' });

export const META_PAGE_STATES = ['off', 'starting', 'receiving', 'polling', 'no_access'] as const;
export type MetaPageState = (typeof META_PAGE_STATES)[number];

export const MetaPage = Type.Object({
  id: MetaId,
  name: Type.String(),
  state: Type.Enum(META_PAGE_STATES, {
    description: '`polling`: Meta refused the webhook, so leads are late. `no_access`: it refuses the leads too',
  }),
  message: Nullable(Type.String({ description: "Meta's own words for a refusal" })),
});
export type MetaPage = Static<typeof MetaPage>;

export const MetaPixel = Type.Object({ id: MetaId, name: Type.String(), lastFiredAt: Nullable(Timestamp) });
export type MetaPixel = Static<typeof MetaPixel>;

export const PROTECTION_STATES = [
  'off',
  'starting',
  'on',
  'stopping',
  'needs_pixel',
  'needs_terms',
  'needs_reconnect',
  'refused',
  'unprotected',
  'failed',
] as const;
export type ProtectionState = (typeof PROTECTION_STATES)[number];

/** In the order in which they are listed. `removed` means that a person took the audience out, which stays so until the user asks. */
export const AD_SET_STATES = ['refused', 'removed', 'removing', 'pending', 'protected'] as const;
export type AdSetState = (typeof AD_SET_STATES)[number];

export const MetaAdSet = Type.Object({
  id: MetaId,
  name: Type.String(),
  state: Type.Enum(AD_SET_STATES),
  message: Nullable(Type.String({ description: "Meta's own words for a refusal" })),
});
export type MetaAdSet = Static<typeof MetaAdSet>;

export const MetaProtection = Type.Object({
  enabled: Type.Boolean(),
  state: Type.Enum(PROTECTION_STATES, {
    description:
      '`unprotected`: it is on, and covers none of the ad sets. `failed`: the last five tries to change them failed',
  }),
  message: Nullable(Type.String({ description: "Meta's own words for a refusal" })),
  termsUrl: Nullable(Type.String({ description: 'Where a person accepts the custom audience terms' })),
  pixel: Nullable(Type.Object({ id: MetaId, name: Type.String() })),
  adSets: Type.Record(Type.Enum(AD_SET_STATES), Count),
  visitorsSent: Type.Integer({ description: "Visitors sent for exclusion within the audience's retention" }),
  pausedUntil: Nullable(Type.String({ format: 'date-time', description: "Set while Meta's rate limit holds us back" })),
});
export type MetaProtection = Static<typeof MetaProtection>;

export const MetaStatus = Type.Object({
  pages: Type.Array(MetaPage, { description: 'The Pages whose leads this domain takes' }),
  protection: MetaProtection,
});
export type MetaStatus = Static<typeof MetaStatus>;

export const metaProblems = {
  bad_signature: 401,
  wrong_verify_token: 403,
  /** The domain has no Meta connection, or none with an ad account. */
  meta_not_connected: 409,
  /** The ad account and the pixel stay as they are until protection is off. */
  meta_protection_on: 409,
  too_many_pages: 409,
} as const;

const AdSetsToRestore = Type.Union([Type.Literal('all'), Type.Array(MetaId, { maxItems: 200 })], {
  description: 'Ad sets to protect again, though a person took the audience out of them',
});
export type AdSetsToRestore = Static<typeof AdSetsToRestore>;

const byQuery = { access: 'enterprise', domainFrom: 'query', method: 'get' } as const;
const byBody = { access: 'enterprise', domainFrom: 'body' } as const;
const handshakeValue = Type.Optional(Type.String({ maxLength: 1000 }));

export const metaRoutes = {
  getMetaStatus: route({
    ...byQuery,
    path: '/meta/status',
    summary: "The Pages and the protection of the domain's Meta connection",
    needs: 'viewer',
    query: DomainQuery,
    response: MetaStatus,
  }),
  listMetaPages: route({
    ...byQuery,
    path: '/meta/pages',
    summary: 'Every Page that the connection reaches, as Meta lists them now',
    needs: 'manager',
    query: DomainQuery,
    response: Page(MetaPage),
  }),
  chooseMetaPages: route({
    ...byBody,
    method: 'put',
    path: '/meta/pages',
    summary: 'Choose the Pages whose leads this domain takes',
    needs: 'manager',
    body: Type.Object(
      { domainId: Id, pageIds: Type.Array(MetaId, { maxItems: MAX_META_PAGES, uniqueItems: true }) },
      closed,
    ),
    response: MetaStatus,
  }),
  switchMetaPage: route({
    ...byBody,
    method: 'put',
    path: '/meta/pages/:id',
    summary: "Take one Page's leads, or stop. The other Pages stay as they are",
    needs: 'manager',
    params: Type.Object({ id: MetaId }),
    body: Type.Object({ domainId: Id, enabled: Type.Boolean() }, closed),
    response: MetaStatus,
  }),
  listMetaPixels: route({
    ...byQuery,
    path: '/meta/pixels',
    summary: "The ad account's pixels, as Meta lists them now",
    needs: 'manager',
    query: DomainQuery,
    response: Page(MetaPixel),
  }),
  updateMetaProtection: route({
    ...byBody,
    method: 'patch',
    path: '/meta/protection',
    summary: 'Choose the pixel, or switch protection. On, visitor data goes to Meta and each ad set returns to review',
    needs: 'manager',
    body: Type.Object({ domainId: Id, enabled: Type.Optional(Type.Boolean()), pixelId: Type.Optional(MetaId) }, closed),
    response: MetaStatus,
  }),
  retryMetaProtection: route({
    ...byBody,
    method: 'post',
    path: '/meta/protection/retry',
    summary: 'Try again whatever Meta refused or failed to do',
    needs: 'manager',
    body: Type.Object({ domainId: Id, restore: Type.Optional(AdSetsToRestore) }, closed),
    response: MetaStatus,
  }),
  listMetaAdSets: route({
    ...byQuery,
    path: '/meta/ad-sets',
    summary: 'Ad sets and whether each excludes the audience, refused ones first',
    needs: 'viewer',
    query: Type.Object({ domainId: Id, ...paging }),
    response: Page(MetaAdSet),
  }),
  verifyMetaWebhook: route({
    method: 'get',
    path: '/webhooks/meta',
    summary: "Meta's handshake: answers with the challenge when the verify token is right",
    access: 'public',
    query: Type.Object({
      'hub.mode': handshakeValue,
      'hub.verify_token': handshakeValue,
      'hub.challenge': handshakeValue,
    }),
    produces: 'text/plain',
  }),
  receiveMetaWebhook: route({
    method: 'post',
    path: '/webhooks/meta',
    summary: 'New leads from Meta, signed in `X-Hub-Signature-256`. They are stored before the answer',
    access: 'public',
    produces: 'text/plain',
  }),
};
