import { Type, type Static } from 'typebox';
import {
  Count,
  DeviceType,
  DomainQuery,
  Flags,
  Id,
  IdParams,
  Locale,
  Micros,
  Nullable,
  Page,
  paging,
  ClickPlatform,
  Score,
  Timestamp,
} from '../common';
import { Reason } from '../reasons';
import { route } from '../route';
import { AllowlistEntry } from './allowlist';
import { Block } from './blocks';

const OptionalText = Nullable(Type.String());

export const VISITOR_FILTERS = ['all', 'flagged', 'blocked'] as const;
export type VisitorFilter = (typeof VISITOR_FILTERS)[number];

export const VISITOR_SORTS = ['lastSeen', 'adClicks'] as const;
export type VisitorSort = (typeof VISITOR_SORTS)[number];

/** One address with one device. */
export const Visitor = Type.Object({
  id: Id,
  domainId: Id,
  ip: Type.String(),
  country: OptionalText,
  city: OptionalText,
  isp: OptionalText,
  asn: Nullable(Count),
  deviceType: DeviceType,
  deviceFingerprint: Type.String(),
  browser: OptionalText,
  os: OptionalText,
  flags: Flags,
  riskScore: Score,
  blocked: Type.Boolean({ description: 'A block covers its address or its device' }),
  sessionCount: Count,
  adClicks: Count,
  fakeClicks: Count,
  pageViews: Count,
  durationSec: Nullable(Count),
  firstSeen: Timestamp,
  lastSeen: Timestamp,
});
export type Visitor = Static<typeof Visitor>;

export const VisitorListItem = Type.Object({
  ...Visitor.properties,
  blocks: Type.Array(Type.Pick(Block, ['id', 'value', 'syncState']), { description: 'Those that cover it' }),
});
export type VisitorListItem = Static<typeof VisitorListItem>;

export const Session = Type.Object({
  id: Id,
  visitorId: Id,
  startedAt: Timestamp,
  durationSec: Nullable(Type.Integer({ minimum: 0, description: 'Visible time; null when no hit reported it' })),
  pageViews: Count,
  converted: Type.Boolean(),
  adClick: Type.Boolean(),
  fake: Type.Boolean(),
  denied: Type.Boolean({ description: 'The device was blocked, so the visit was denied ad attribution' }),
  platform: Nullable(ClickPlatform),
  keyword: OptionalText,
  gclid: OptionalText,
  fbclid: OptionalText,
  utmSource: OptionalText,
  utmMedium: OptionalText,
  utmCampaign: OptionalText,
  referrer: OptionalText,
  landingPath: Type.String(),
  riskScore: Score,
  reasons: Type.Array(Reason),
});
export type Session = Static<typeof Session>;

export const VisitorDetail = Type.Object({
  ...Visitor.properties,
  reasons: Type.Array(Reason, { description: 'Those of the recent session that gives the visitor its score' }),
  clickCost: Nullable(
    Type.Object({ micros: Micros, currency: Type.String() }, { description: 'Its ad clicks at the average CPC' }),
  ),
  blocks: Type.Array(Block, { description: 'Those that cover it, also while they are being removed' }),
  allowlistEntry: Nullable(AllowlistEntry),
  sessions: Type.Array(Session, { description: 'The first page of its sessions' }),
  sessionsCursor: OptionalText,
});
export type VisitorDetail = Static<typeof VisitorDetail>;

const ofVisitor = { access: 'user', domainFrom: 'query', params: IdParams } as const;
const visitorFile = {
  ...ofVisitor,
  method: 'get',
  query: Type.Object({ domainId: Id, locale: Type.Optional(Locale) }),
  heavy: true,
} as const;

export const visitorRoutes = {
  listVisitors: route({
    method: 'get',
    path: '/visitors',
    summary: 'Visitors, the last seen first, or those with the most ad clicks',
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({
      domainId: Id,
      q: Type.Optional(
        Type.String({
          maxLength: 100,
          description: 'An address or its start, a range, a device fingerprint, or part of an ISP or city',
        }),
      ),
      filter: Type.Optional(
        Type.Enum(VISITOR_FILTERS, { description: "`flagged` is a score at the domain's threshold or above" }),
      ),
      sort: Type.Optional(Type.Enum(VISITOR_SORTS, { description: 'Highest first, and among equals the last seen' })),
      ...paging,
    }),
    response: Page(VisitorListItem),
  }),
  getVisitor: route({
    ...ofVisitor,
    method: 'get',
    path: '/visitors/:id',
    summary: 'A visitor with its sessions and the reasons for its score',
    needs: 'viewer',
    query: DomainQuery,
    response: VisitorDetail,
  }),
  listVisitorSessions: route({
    ...ofVisitor,
    method: 'get',
    path: '/visitors/:id/sessions',
    summary: "A visitor's sessions, newest first",
    needs: 'viewer',
    query: Type.Object({ domainId: Id, ...paging }),
    response: Page(Session),
  }),
  exportVisitorEvidence: route({
    ...visitorFile,
    path: '/visitors/:id/evidence.html',
    summary: "A printable sheet of a visitor's ad clicks, and why they count as fake or not",
    needs: 'viewer',
    produces: 'text/html',
  }),
  exportVisitorClicks: route({
    ...visitorFile,
    path: '/visitors/:id/clicks.csv',
    summary: "One row for each of a visitor's clicks that is still kept",
    needs: 'viewer',
    produces: 'text/csv',
  }),
  eraseVisitor: route({
    ...ofVisitor,
    method: 'delete',
    path: '/visitors/:id',
    summary: 'Erase a visitor, its sessions and its history. Blocks stay until they are removed',
    needs: 'manager',
    query: DomainQuery,
  }),
};
