import type { DaySpan, MetaAdSet, MetaPage, ProtectionState } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

/** What is particular to Meta about a connection. */
export const setups = defineModel('meta_setups', {
  connectionId: column.uuid.key(),
  domainId: column.uuid,
  /** Until a choice is made, a lone Page is taken unasked. */
  pagesChosen: column.boolean.default(false),
  /** The ad account that the fields from here to `pausedUntil` are about. */
  accountId: column.text.nullable(),
  pixelId: column.text.nullable(),
  pixelName: column.text.nullable(),
  /** What the user wants; `protectionState` is how far Meta has followed. */
  protecting: column.boolean.default(false),
  protectionState: column.text.of<ProtectionState>().default('off'),
  protectionMessage: column.text.nullable(),
  /** Why the pixel refuses events, while it does. */
  eventsMessage: column.text.nullable(),
  audienceId: column.text.nullable(),
  /** Audiences that are no longer wanted, and that some ad set would not let go of. */
  formerAudienceIds: column.texts.default([]),
  /** How many runs of the protection job have failed in a row. */
  failedSyncs: column.integer.default(0),
  historyReadAt: column.timer.nullable(),
  /** What is left of a read of past days that the rate limit cut short. */
  unreadDays: column.jsonb.of<DaySpan>().nullable(),
  pausedUntil: column.timer.nullable(),
  /** The end of the token that the user was last warned of. */
  warnedOfExpiry: column.timestamp.nullable(),
  /** The user chose to disconnect whatever stays on the ad sets. */
  leftBehindAccepted: column.boolean.default(false),
});
export type SetupRow = RowOf<typeof setups>;

export const adSets = defineModel('meta_ad_sets', {
  connectionId: column.uuid.key(),
  id: column.text.key(),
  name: column.text,
  state: column.text.of<MetaAdSet['state']>(),
  message: column.text.nullable(),
});
export type AdSetRow = RowOf<typeof adSets>;

/** A chosen Page. One that is `off` waits to be unsubscribed, and then goes. */
export const pages = defineModel('meta_pages', {
  connectionId: column.uuid.key(),
  id: column.text.key(),
  name: column.text,
  tokenSealed: column.text,
  state: column.text.of<MetaPage['state']>(),
  message: column.text.nullable(),
  /** Its earlier leads have been read, so that any further one is news. */
  imported: column.boolean.default(false),
  subscribedAt: column.timer.nullable(),
  /** Polling waits until then, to spare the Page's quota. */
  pausedUntil: column.timer.nullable(),
});
export type PageRow = RowOf<typeof pages>;

/** The visitors for the exclusion audience, each with the visit that is sent, or is waiting to be. */
export const exclusions = defineModel('meta_exclusions', {
  connectionId: column.uuid.key(),
  visitorId: column.uuid.key(),
  sessionId: column.uuid,
  fbp: column.text.nullable(),
  fbc: column.text.nullable(),
  notedAt: column.timer,
  waiting: column.boolean,
  sentAt: column.timestamp.nullable(),
});
export type ExclusionRow = RowOf<typeof exclusions>;
