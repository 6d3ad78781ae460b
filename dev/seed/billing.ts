import { dayOf, parsePlacement, type ParsedPlacement, type PlacementKind } from '@clickweir/contract';
import { findLast, isMatch, mergeWith } from 'lodash-es';
import type { Account } from '../stand-ins/google';
import type { Metrics, PlacementType } from '../stand-ins/google/account';
import type { SimulatedVisit } from '../traffic';
import type { Dice } from '../traffic/dice';
import { orderIdOf } from '../traffic/hits';
import { PLACEMENT_NAMES } from './placements';

const LOST_ON_THE_WAY = 0.05;
const FRAUD_THAT_GOOGLE_SPOTS = 0.3;

function addTo<Key extends object>(rows: (Key & Metrics)[], key: Key, metrics: Metrics): void {
  const row = findLast(rows, (candidate) => isMatch(candidate, key));
  if (row) mergeWith(row, metrics, (sum: number | undefined, more: number) => (sum ?? 0) + more);
  else rows.push({ ...key, ...metrics });
}

const TYPES: Record<PlacementKind, PlacementType> = {
  site: 'WEBSITE',
  app: 'MOBILE_APPLICATION',
  channel: 'YOUTUBE_CHANNEL',
  video: 'YOUTUBE_VIDEO',
};

export const placementIn = (url: string): ParsedPlacement | null =>
  parsePlacement(new URL(url).searchParams.get('cw_plc') ?? '');

/** Books a visit's ad click in the account's reports, as Google would. */
export function bill(account: Account, { id, ad, at, url, converted, fraud }: SimulatedVisit, dice: Dice): void {
  if (ad?.campaign.platform !== 'google') return;
  const day = { campaignId: ad.campaign.id, date: dayOf(new Date(at), account.timeZone) };
  const clicks = dice.chance(LOST_ON_THE_WAY) ? 2 : 1;
  const cents = ad.keyword ? dice.between(120, 290) : dice.between(30, 70);
  const paid = { clicks, costMicros: clicks * cents * 10_000 };

  if (converted) account.convert(orderIdOf({ id, at }), new Date(at));
  account.clicks.push({ ...day, gclid: ad.clickId, keyword: ad.keyword });
  if (ad.keyword) addTo(account.keywordDays, { ...day, keyword: ad.keyword }, paid);
  const shownOn = placementIn(url);
  if (shownOn) {
    const { kind, id, value } = shownOn;
    const row = { placement: kind === 'app' ? value : id, type: TYPES[kind], name: PLACEMENT_NAMES[value] ?? id };
    addTo(account.placementDays, { ...day, ...row }, paid);
  }
  addTo(account.campaignDays, day, {
    ...paid,
    impressions: dice.between(15, 45),
    conversions: Number(converted),
    invalidClicks: Number(fraud && dice.chance(FRAUD_THAT_GOOGLE_SPOTS)),
  });
}
