import { Type, type Static } from 'typebox';
import { closed, DomainQuery, Id, IdParams, Micros, Nullable, Page, paging, Score, Timestamp } from '../common';
import { ConversionDetails } from '../hit';
import { Reason } from '../reasons';
import { route } from '../route';
import { rangeQuery } from './figures';
import { LeadAnswer, LeadLabel } from './leads';

/** Google retracts no conversion that is older. */
export const RETRACTION_DAYS = 54;

/**
 * What became of telling Google that a conversion is fake.
 * - `waiting` and `too_recent` are tried again by themselves. Google takes a day to know a conversion.
 * - `not_allowed` and `read_only`: Google takes no adjustments from this server, or from this login.
 */
export const RETRACTION_STATES = [
  'waiting',
  'too_recent',
  'retracted',
  'no_order_id',
  'expired',
  'not_found',
  'not_allowed',
  'read_only',
  'refused',
] as const;
export type RetractionState = (typeof RETRACTION_STATES)[number];

/** It holds nothing that the visitor typed, because the answer to a change is kept for resends. */
export const ConversionVerdict = Type.Object({
  id: Id,
  orderId: Nullable(Type.String()),
  fraudScore: Score,
  reasons: Type.Array(Reason, { description: 'Those of its visit and of its answers. They add up to the score' }),
  label: LeadLabel,
  retraction: Nullable(Type.Enum(RETRACTION_STATES)),
});
export type ConversionVerdict = Static<typeof ConversionVerdict>;

export const Conversion = Type.Object({
  ...ConversionVerdict.properties,
  domainId: Id,
  name: Nullable(Type.String({ description: 'The name given, or else the first contact' })),
  answers: Type.Array(LeadAnswer),
  valueMicros: Nullable(Micros),
  currency: Nullable(Type.String()),
  source: Type.Enum(['tracker', 'server']),
  receivedAt: Timestamp,
});
export type Conversion = Static<typeof Conversion>;

export const ConversionDetail = Type.Object({
  ...Conversion.properties,
  visit: Nullable(
    Type.Object({ visitorId: Id, ip: Type.String(), adClick: Type.Boolean(), keyword: Nullable(Type.String()) }),
  ),
});
export type ConversionDetail = Static<typeof ConversionDetail>;

const ActionId = Type.String({ pattern: '^\\d{1,18}$' });
export const ConversionAction = Type.Object({ id: ActionId, name: Type.String() });
export type ConversionAction = Static<typeof ConversionAction>;

export const RetractionSetting = Type.Object({
  connected: Type.Boolean({ description: 'The domain has a Google Ads account' }),
  enabled: Type.Boolean(),
  action: Nullable(ConversionAction),
});
export type RetractionSetting = Static<typeof RetractionSetting>;

const ofDomain = { access: 'user', domainFrom: 'query', query: DomainQuery } as const;
const ofConversion = { ...ofDomain, path: '/conversions/:id', params: IdParams } as const;
const csvFile = { ...ofDomain, method: 'get', produces: 'text/csv', heavy: true } as const;

export const conversionRoutes = {
  listConversions: route({
    ...ofDomain,
    method: 'get',
    path: '/conversions',
    summary: "The website's conversions, newest first: all of them, or those of the range",
    needs: 'viewer',
    query: Type.Object({ ...rangeQuery, label: Type.Optional(LeadLabel), ...paging }),
    response: Page(Conversion),
  }),
  reportConversion: route({
    ...ofDomain,
    method: 'post',
    path: '/conversions',
    summary: "Report a conversion from the site's server. One order id is one conversion, whoever reports it",
    needs: 'manager',
    serverKey: true,
    body: Type.Object(
      {
        ...ConversionDetails.properties,
        gclid: Type.Optional(Type.String({ maxLength: 1000, description: 'Of the ad click that led to it' })),
        ip: Type.Optional(Type.String({ maxLength: 100, description: "The visitor's address" })),
        userAgent: Type.Optional(Type.String({ maxLength: 1000 })),
      },
      closed,
    ),
    status: 201,
    response: ConversionVerdict,
  }),
  getConversion: route({
    ...ofConversion,
    method: 'get',
    summary: 'One conversion',
    needs: 'viewer',
    response: ConversionDetail,
  }),
  labelConversion: route({
    ...ofConversion,
    method: 'patch',
    summary: 'Mark a conversion Real or Fake, or undo that. Its visit is judged again',
    needs: 'manager',
    body: Type.Object({ label: LeadLabel }, closed),
    response: ConversionVerdict,
  }),
  eraseConversion: route({
    ...ofConversion,
    method: 'delete',
    needs: 'manager',
    summary: 'Erase a conversion and its answers',
  }),
  exportConversions: route({
    ...csvFile,
    path: '/exports/conversions.csv',
    summary: 'One row for each conversion, or for those of the range',
    needs: 'viewer',
    query: Type.Object(rangeQuery),
  }),
  exportConversionAdjustments: route({
    ...csvFile,
    path: '/exports/conversion-adjustments.csv',
    summary: "The conversions marked Fake that Google may still retract, as Google's adjustment file",
    needs: 'viewer',
  }),
  listConversionActions: route({
    ...ofDomain,
    method: 'get',
    path: '/conversion-actions',
    summary: "The Google Ads account's conversion actions that a tag on the website reports to",
    needs: 'manager',
    response: Page(ConversionAction),
  }),
  getRetractionSetting: route({
    ...ofDomain,
    method: 'get',
    path: '/conversion-retraction',
    summary: 'Whether conversions marked Fake are retracted in Google Ads',
    needs: 'viewer',
    response: RetractionSetting,
  }),
  updateRetractionSetting: route({
    method: 'patch',
    path: '/conversion-retraction',
    summary: 'Switch retraction on or off. An account with one conversion action needs no `actionId`',
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: Type.Object({ domainId: Id, enabled: Type.Boolean(), actionId: Type.Optional(ActionId) }, closed),
    response: RetractionSetting,
  }),
};
