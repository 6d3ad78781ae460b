import { Type, type Static } from 'typebox';
import { closed, Count, Id, Micros, Nullable, Page, paging } from '../common';
import { route } from '../route';
import { MAX_PLACEMENT_LENGTH, PLACEMENT_KINDS } from '../rules/placements';
import { BlockSource, SyncState } from './blocks';
import { SyncReason } from './connections';
import { fraudFigures, rangeQuery, reportHeading } from './figures';

export const MAX_PLACEMENT_EXCLUSIONS = 5000;
export const MAX_PLACEMENTS_AT_ONCE = 500;

export const Suspicion = Type.Object(
  {
    clicks: Count,
    readers: Count,
    readersElsewhere: Type.Integer({ description: "The percentage who read on the domain's other placements" }),
    reportedClicks: Type.Integer({ description: "Its clicks to this domain in Google's report, over the same days" }),
    confirmed: Type.Boolean({ description: 'The two counts agree, so the placement counts against its clicks' }),
  },
  { description: 'Why a placement is a suspect. The figures are those of the last 30 days, whatever the range' },
);
export type Suspicion = Static<typeof Suspicion>;

export const PlacementExclusion = Type.Object({
  value: Type.String(),
  source: BlockSource,
  syncState: SyncState,
  syncReason: Nullable(SyncReason),
});
export type PlacementExclusion = Static<typeof PlacementExclusion>;

export const Placement = Type.Object({
  value: Type.String(),
  kind: Nullable(Type.Enum(PLACEMENT_KINDS)),
  name: Nullable(Type.String({ description: "Google's name for an app, channel or video" })),
  ...fraudFigures,
  readers: Count,
  conversions: Count,
  reportedClicks: Nullable(Count),
  costMicros: Nullable(Micros),
  suspect: Type.Boolean(),
  suspicion: Nullable(Suspicion),
  excludable: Type.Boolean(),
  excluded: Type.Boolean({ description: 'It is to be excluded. `exclusion` says whether Google has that yet' }),
  exclusion: Nullable(PlacementExclusion),
});
export type Placement = Static<typeof Placement>;

export const PLACEMENT_FILTERS = ['all', 'suspects', 'excluded'] as const;
export type PlacementFilter = (typeof PLACEMENT_FILTERS)[number];
export const PLACEMENT_SORTS = ['suspect', 'adClicks', 'fakeClicks', 'fraudRate', 'costMicros'] as const;
export type PlacementSort = (typeof PLACEMENT_SORTS)[number];

export const placementFieldErrors = ['invalid_placement', 'too_many_placements'] as const;

const ChosenPlacements = Type.Object(
  {
    domainId: Id,
    values: Type.Array(Type.String({ minLength: 1, maxLength: MAX_PLACEMENT_LENGTH }), {
      minItems: 1,
      maxItems: MAX_PLACEMENTS_AT_ONCE,
    }),
  },
  closed,
);

export const placementRoutes = {
  listPlacements: route({
    method: 'get',
    path: '/placements',
    summary: "The sites, apps, channels and videos that showed the domain's Google ads, by default suspects first",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'query',
    query: Type.Object({
      ...rangeQuery,
      filter: Type.Optional(Type.Enum(PLACEMENT_FILTERS)),
      sort: Type.Optional(Type.Enum(PLACEMENT_SORTS)),
      order: Type.Optional(
        Type.Enum(['asc', 'desc'], { description: 'Descending by default. An unknown figure comes last either way' }),
      ),
      ...paging,
    }),
    response: Type.Object({
      ...Page(Placement).properties,
      currency: reportHeading.currency,
      openSuspects: Type.Array(Type.String(), {
        description: 'The suspects that are not excluded, as many as one call can exclude',
      }),
      unconfirmedSuspects: Type.Integer({ description: "How many of those Google's report does not bear out" }),
    }),
  }),
  excludePlacements: route({
    method: 'post',
    path: '/placement-exclusions',
    summary: "Exclude placements in the domain's Google Ads account. Gives those that were not excluded before",
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: ChosenPlacements,
    status: 201,
    response: Type.Object({ items: Type.Array(PlacementExclusion) }),
  }),
  removePlacementExclusions: route({
    method: 'post',
    path: '/placement-exclusions/remove',
    summary: 'Let placements show the ads again. They are not excluded automatically after that',
    access: 'user',
    needs: 'manager',
    domainFrom: 'body',
    body: ChosenPlacements,
  }),
};
