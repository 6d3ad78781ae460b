import { get, has, omit, without } from 'lodash-es';

export type Targeting = Record<string, unknown>;
type Mend = (targeting: Targeting) => Targeting | undefined;

function dropKey(targeting: Targeting, path: string): Targeting | undefined {
  return has(targeting, path) ? omit(targeting, path) : undefined;
}

/** An empty list of positions means every position, which would change whom the ad set reaches. */
function dropPosition(targeting: Targeting, key: string, position: string): Targeting | undefined {
  const positions = targeting[key];
  if (!Array.isArray(positions) || !positions.includes(position)) return undefined;
  const kept = without<unknown>(positions, position);
  return kept.length > 0 ? { ...targeting, [key]: kept } : undefined;
}

const MEND_BY_SUBCODE: Partial<Record<number, Mend>> = {
  1870197: (targeting) => dropKey(targeting, 'targeting_optimization'),
  1870199: (targeting) => dropKey(targeting, 'geo_locations.location_types'),
  2490589: (targeting) => dropPosition(targeting, 'instagram_positions', 'explore'),
  2490562: (targeting) => dropPosition(targeting, 'facebook_positions', 'video_feeds'),
  // This subcode has other causes too. `age_range` does nothing only while Advantage+ audience is off.
  1487079: (targeting) =>
    Number(get(targeting, 'targeting_automation.advantage_audience')) === 0
      ? dropKey(targeting, 'age_range')
      : undefined,
};

/**
 * Meta returns retired values in an older ad set's targeting, and refuses them when they are posted back. Gives the
 * targeting without the one that this subcode names, or undefined when there is none that can safely go.
 */
export function withoutRetired(targeting: Targeting, subcode: number): Targeting | undefined {
  return MEND_BY_SUBCODE[subcode]?.(targeting);
}
