import { times } from 'lodash-es';
import { MINUTE, shift } from '../../server/src/core/clock';
import { DEFAULT_CAMPAIGNS, type SimulatedVisit } from '../traffic';
import { MARKETS } from '../traffic/markets';
import { World } from '../traffic/world';

export interface PlacementTraffic {
  placement: string;
  clicks: number;
  readers: number;
}

const DISPLAY_CAMPAIGNS = DEFAULT_CAMPAIGNS.filter(({ platform, keywords }) => platform === 'google' && !keywords[0]);

const [APP, CHANNEL] = ['mobileapp::2-com.example.steps', 'youtube.com/channel/UCexampleTrailRunning001'];
/** As Google's report names them. */
export const PLACEMENT_NAMES: Record<string, string> = { [APP]: 'Step Counter', [CHANNEL]: 'Trail Running Weekly' };

/** Honest placements, and a junk site that is found out early enough for its later clicks to count as fake. */
export const DEMO_PLACEMENTS: PlacementTraffic[] = [
  { placement: 'news.example', clicks: 60, readers: 18 },
  { placement: APP, clicks: 14, readers: 3 },
  { placement: CHANNEL, clicks: 9, readers: 4 },
  { placement: 'prize-wheel.example', clicks: 90, readers: 0 },
];

/** Display clicks by strangers, spread over the `minutes` before `until`. Those who do not read bounce. */
export function placementVisits(
  hostname: string,
  placements: PlacementTraffic[],
  { until, minutes, seed }: { until: Date; minutes: number; seed: number },
): SimulatedVisit[] {
  const world = new World({ seed, hostname, campaigns: DISPLAY_CAMPAIGNS, market: MARKETS.US, bounceShare: 1 });
  return placements.flatMap(({ placement, clicks, readers }) =>
    times(clicks, (index) => {
      const landing = world.ad();
      const url = new URL(landing.url);
      url.searchParams.set('cw_plc', placement);
      return {
        id: `${seed} ${placement} ${index}`,
        at: shift(until, -world.dice.between(MINUTE, minutes * MINUTE)).toISOString(),
        ip: world.home(),
        ...world.anyDevice(),
        ...{ ...landing, url: url.href, referrer: 'https://googleads.g.doubleclick.net/' },
        ...(index < readers ? world.stays(world.dice.between(20, 55), 12) : world.bounces()),
        scenario: readers > 0 ? 'Display reader' : 'junk placement',
        fraud: readers === 0,
      };
    }),
  );
}
