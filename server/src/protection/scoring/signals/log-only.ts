/**
 * What a log tells of a click that the tracker never reported. A person with a content blocker runs no script, and one
 * with a warm cache fetches no assets, so each is weak, and counts only as far as it is unusual on the site.
 */
import { clamp, sumBy, takeRightWhile } from 'lodash-es';
import { isCrowded } from '../crowd';
import { graded, reason, type Signal } from '../evidence';
import type { Baseline } from '../history/baseline';
import { withoutFumbles } from './timing';

const NO_SCRIPT = { perSurprise: 6, most: 12 };
const NO_ASSETS_POINTS = 15;
const BROWSED_POINTS = -10;
const POINTS_PER_REPEAT = 24;
/** Repeats that are put down to a warm cache, and again to several people with one kind of browser. */
const EXCUSED_REPEATS = 3;
/** Where fewer visitors fetch assets, the site serves them from elsewhere. */
const ASSET_SHARE = { least: 0.25, usual: 0.6 };

/** From 0 to 1: how much it says on this site that a visitor fetched no assets. */
function worthOfAssets({ fetchedAssets }: Baseline): number {
  return clamp(((fetchedAssets?.share ?? 0) - ASSET_SHARE.least) / (ASSET_SHARE.usual - ASSET_SHARE.least), 0, 1);
}

export const noScript: Signal = ({ logOnly, baseline: { ranScript } }) => {
  if (!logOnly || !ranScript) return null;
  return graded('no_script', -NO_SCRIPT.perSurprise * Math.log(1 - ranScript.share), NO_SCRIPT.most, () => ({}));
};

export const noAssets: Signal = ({ own, baseline }) =>
  own.noAssets ? graded('no_assets', NO_ASSETS_POINTS * worthOfAssets(baseline), NO_ASSETS_POINTS, () => ({})) : null;

export const browsed: Signal = ({ own }) => (own.browsed ? reason('browsed', BROWSED_POINTS) : null);

/** A cache is only warm once it has been filled, so a browser fetches the assets at least once. */
export const repeatsWithoutAssets: Signal = (evidence) => {
  const { own, histories, baseline } = evidence;
  if (!own.noAssets) return null;
  const { records } = histories.address;
  const sameBrowser = records.filter(({ device }) => device === own.device);
  const crowded = isCrowded(evidence);
  const run = takeRightWhile(crowded ? sameBrowser : records, 'noAssets');
  const excuses = Number(crowded) + Number(sameBrowser.some((record) => !record.noAssets));
  const repeats = sumBy(withoutFumbles(run, own), (record) => (record.browsed ? 0.25 : 1)) - excuses * EXCUSED_REPEATS;
  const points = repeats * POINTS_PER_REPEAT * worthOfAssets(baseline);
  return graded('repeat_address', points, 100, () => ({ clicks: run.length + 1 }));
};
