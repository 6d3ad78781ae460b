import {
  Type,
  type Static,
  type TArray,
  type TNull,
  type TObject,
  type TSchema,
  type TString,
  type TUnion,
} from 'typebox';
import { RANGES } from './rules/days';

export function Nullable<Schema extends TSchema>(schema: Schema): TUnion<[Schema, TNull]> {
  return Type.Union([schema, Type.Null()]);
}

/** One page of a list. `nextCursor` is null on the last. */
export function Page<Item extends TSchema>(
  item: Item,
): TObject<{ items: TArray<Item>; nextCursor: TUnion<[TString, TNull]> }> {
  return Type.Object({ items: Type.Array(item), nextCursor: Nullable(Type.String()) });
}

/** Schema options for request bodies: a misspelt field is refused, not ignored. */
export const closed = { additionalProperties: false } as const;

const UUID = '[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}';
export const Id = Type.String({ pattern: `^${UUID}$` });
/** So many ids still fit the address that a proxy lets through. */
export const MAX_CHOSEN_IDS = 200;
export const ChosenIds = Type.String({
  pattern: `^${UUID}(,${UUID}){0,${MAX_CHOSEN_IDS - 1}}$`,
  description: `Up to ${MAX_CHOSEN_IDS} ids, with commas between them`,
});
export const Timestamp = Type.String({ format: 'date-time' });
export const Day = Type.String({ format: 'date' });
export const Count = Type.Integer({ minimum: 0 });
export const Micros = Type.Integer({ description: 'Millionths of the currency unit' });
export const Rate = Nullable(Type.Number({ description: 'A percentage; null on a zero denominator' }));
export const Score = Type.Integer({ minimum: 0, maximum: 100 });

export const PLANS = ['free', 'pro', 'enterprise'] as const;
export const Plan = Type.Enum(PLANS);
export type Plan = Static<typeof Plan>;

export const LOCALES = ['en', 'pt-BR'] as const;
export const Locale = Type.Enum(LOCALES);
export type Locale = Static<typeof Locale>;

export const PLATFORMS = ['google', 'meta'] as const;
export const Platform = Type.Enum(PLATFORMS);
export type Platform = Static<typeof Platform>;

/** Whose ad was clicked. Microsoft's clicks are scored and listed, but no account there can be connected. */
export const ClickPlatform = Type.Enum([...PLATFORMS, 'microsoft']);
export type ClickPlatform = Static<typeof ClickPlatform>;

export const DEVICE_TYPES = ['desktop', 'mobile', 'tablet', 'other'] as const;
export const DeviceType = Type.Enum(DEVICE_TYPES);
export type DeviceType = Static<typeof DeviceType>;

export const FLAGS = ['proxy', 'vpn', 'tor', 'relay', 'anonymous', 'hosting', 'satellite'] as const;
export type Flag = (typeof FLAGS)[number];
/** A null flag has no data behind it. */
export const Flags = Type.Record(Type.Enum(FLAGS), Nullable(Type.Boolean()));
export type Flags = Record<Flag, boolean | null>;

export const RangeName = Type.Enum(RANGES);
export type RangeName = Static<typeof RangeName>;

export const DEFAULT_PAGE_SIZE = 50;
export const paging = {
  cursor: Type.Optional(Type.String({ maxLength: 1000 })),
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: 200 })),
};

export const IdParams = Type.Object({ id: Id });
export const DomainQuery = Type.Object({ domainId: Id });
