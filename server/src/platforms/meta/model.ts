import type { DaySpan, MetaAdSet, MetaPage, ProtectionState } from '@clickweir/contract';
import { DataTypes } from 'sequelize';
import { defineModel } from '../../core/db/model';

/** What is particular to Meta about a connection. */
export interface SetupRow {
  connectionId: string;
  domainId: string;
  /** Until a choice is made, a lone Page is taken unasked. */
  pagesChosen: boolean;
  /** The ad account that the fields from here to `pausedUntil` are about. */
  accountId: string | null;
  pixelId: string | null;
  pixelName: string | null;
  /** What the user wants; `protectionState` is how far Meta has followed. */
  protecting: boolean;
  protectionState: ProtectionState;
  protectionMessage: string | null;
  /** Why the pixel refuses events, while it does. */
  eventsMessage: string | null;
  audienceId: string | null;
  /** Audiences that are no longer wanted, and that some ad set would not let go of. */
  formerAudienceIds: string[];
  /** How many runs of the protection job have failed in a row. */
  failedSyncs: number;
  historyReadAt: Date | null;
  /** What is left of a read of past days that the rate limit cut short. */
  unreadDays: DaySpan | null;
  pausedUntil: Date | null;
  /** The end of the token that the user was last warned of. */
  warnedOfExpiry: Date | null;
  /** The user chose to disconnect whatever stays on the ad sets. */
  leftBehindAccepted: boolean;
}

type SetupDefaults =
  'pagesChosen' | 'protecting' | 'protectionState' | 'formerAudienceIds' | 'failedSyncs' | 'leftBehindAccepted';

export const setups = defineModel<SetupRow, SetupDefaults>('meta_setups', {
  connectionId: { type: DataTypes.UUID, primaryKey: true },
  domainId: DataTypes.UUID,
  pagesChosen: { type: DataTypes.BOOLEAN, defaultValue: false },
  accountId: DataTypes.TEXT,
  pixelId: DataTypes.TEXT,
  pixelName: DataTypes.TEXT,
  protecting: { type: DataTypes.BOOLEAN, defaultValue: false },
  protectionState: { type: DataTypes.TEXT, defaultValue: 'off' },
  protectionMessage: DataTypes.TEXT,
  eventsMessage: DataTypes.TEXT,
  audienceId: DataTypes.TEXT,
  formerAudienceIds: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
  failedSyncs: { type: DataTypes.INTEGER, defaultValue: 0 },
  historyReadAt: DataTypes.DATE,
  unreadDays: DataTypes.JSONB,
  pausedUntil: DataTypes.DATE,
  warnedOfExpiry: DataTypes.DATE,
  leftBehindAccepted: { type: DataTypes.BOOLEAN, defaultValue: false },
});

export interface AdSetRow extends MetaAdSet {
  connectionId: string;
}

export const adSets = defineModel<AdSetRow>('meta_ad_sets', {
  connectionId: { type: DataTypes.UUID, primaryKey: true },
  id: { type: DataTypes.TEXT, primaryKey: true },
  name: DataTypes.TEXT,
  state: DataTypes.TEXT,
  message: DataTypes.TEXT,
});

/** A chosen Page. One that is `off` waits to be unsubscribed, and then goes. */
export interface PageRow extends MetaPage {
  connectionId: string;
  tokenSealed: string;
  /** Its earlier leads have been read, so that any further one is news. */
  imported: boolean;
  subscribedAt: Date | null;
  /** Polling waits until then, to spare the Page's quota. */
  pausedUntil: Date | null;
}

export const pages = defineModel<PageRow, 'imported'>('meta_pages', {
  connectionId: { type: DataTypes.UUID, primaryKey: true },
  id: { type: DataTypes.TEXT, primaryKey: true },
  name: DataTypes.TEXT,
  tokenSealed: DataTypes.TEXT,
  state: DataTypes.TEXT,
  message: DataTypes.TEXT,
  imported: { type: DataTypes.BOOLEAN, defaultValue: false },
  subscribedAt: DataTypes.DATE,
  pausedUntil: DataTypes.DATE,
});
