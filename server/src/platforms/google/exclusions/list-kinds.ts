import { parsePlacement, placementOf, type NotificationKind, type PlacementKind } from '@clickweir/contract';
import type { SYNCED_TABLES } from '../../../protection/blocks/request-sync';
import type { Criterion, Operation } from '../mutate-outcomes';
import { exclusionsQuery, placementExclusionsQuery, type ExclusionQuery } from '../queries';
import type { EntryRow, ListedEntry } from './entries';
import { createOperation, rangesOf, valueOfEntry, valuesHeldBy } from './notation';

/** All that the reconciler needs to know of one of an account's lists of exclusions. */
export interface ListKind {
  name: EntryRow['list'];
  /** Holds what is wanted, with its sync state. */
  table: (typeof SYNCED_TABLES)[number];
  /** The column that a notification leads to. */
  target: 'id' | 'domain_id';
  notices: Record<'syncFailed' | 'removalFailed' | 'stillExcluded', NotificationKind>;
  /** Its slots are so few that the user is shown who holds them, and is told when they run out. */
  isScarce: boolean;
  query: ExclusionQuery;
  readValue(criterion: Criterion): string | undefined;
  createOperation(value: string): Operation;
  /** Those of the values that these entries keep excluded. */
  heldBy(entries: ListedEntry[], values: string[]): { value: string }[];
}

export const ADDRESSES: ListKind = {
  name: 'addresses',
  table: 'blocks',
  target: 'id',
  notices: { syncFailed: 'syncFailed', removalFailed: 'removalFailed', stillExcluded: 'stillExcluded' },
  isScarce: true,
  query: exclusionsQuery,
  readValue: ({ ipBlock }) => ipBlock?.ipAddress && valueOfEntry(ipBlock.ipAddress),
  createOperation,
  heldBy: (entries, values) => valuesHeldBy(entries, values.flatMap(rangesOf)),
};

const CRITERIA: Record<PlacementKind, (id: string) => Criterion> = {
  site: (url) => ({ placement: { url } }),
  app: (appId) => ({ mobileApplication: { appId } }),
  channel: (channelId) => ({ youtubeChannel: { channelId } }),
  video: (videoId) => ({ youtubeVideo: { videoId } }),
};

export const PLACEMENTS: ListKind = {
  name: 'placements',
  table: 'placement_exclusions',
  target: 'domain_id',
  notices: {
    syncFailed: 'placementSyncFailed',
    removalFailed: 'placementSyncFailed',
    stillExcluded: 'placementStillExcluded',
  },
  isScarce: false,
  query: placementExclusionsQuery,
  readValue({ placement, mobileApplication, youtubeChannel, youtubeVideo }) {
    if (mobileApplication?.appId) return placementOf('app', mobileApplication.appId).value;
    if (youtubeChannel?.channelId) return placementOf('channel', youtubeChannel.channelId).value;
    if (youtubeVideo?.videoId) return placementOf('video', youtubeVideo.videoId).value;
    // Google may have rewritten the address.
    return placement?.url && (parsePlacement(placement.url)?.value ?? placement.url);
  },
  createOperation(value) {
    const { kind, id } = parsePlacement(value) ?? placementOf('site', value);
    return { create: CRITERIA[kind](id) };
  },
  heldBy: (entries, values) => entries.filter(({ value }) => values.includes(value)),
};
