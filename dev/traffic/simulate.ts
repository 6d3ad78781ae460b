import { DAY, HOUR } from '../../server/src/core/clock';
import type { Dice } from './dice';
import { FRAUD } from './fraud';
import { HONEST } from './honest';
import { DEFAULT_CAMPAIGNS } from './landings';
import { MARKETS } from './markets';
import type { SimulatedCampaign, SimulatedVisit } from './visit';
import { WIDE_FRAUD, WIDE_HONEST } from './wide';
import { World } from './world';

export interface Simulation {
  /** Click ids follow from it, so give each stretch of one domain's traffic its own. */
  seed: number;
  hostname: string;
  from: Date;
  to: Date;
  /** Roughly: stories that would run past `to` are cut off. */
  visitsPerDay: number;
  /** Earlier ones get more clicks. */
  campaigns?: SimulatedCampaign[];
  market?: keyof typeof MARKETS;
  /** Of honest first visits. */
  bounceShare?: number;
  /** 1 makes about a sixth of the ad clicks fraudulent. */
  fraudLevel?: number;
  /** Adds the site's log, and the scenarios of `wide.ts`. */
  wide?: boolean;
}

const LOST_CLOSING_SHARE = 0.07;
const WARM_CACHE_SHARE = 0.15;
const BUSIEST_HOUR_UTC = 19;

/** More stories begin in the Americas' afternoon than in their night. */
function startOfStory(dice: Dice, from: Date, to: Date): number {
  for (;;) {
    const time = dice.between(from.getTime(), to.getTime() - 1);
    if (dice.chance(0.55 + 0.45 * Math.cos((2 * Math.PI * (time - BUSIEST_HOUR_UTC * HOUR)) / DAY))) return time;
  }
}

/** Labelled honest and fraudulent visits, in order of time. The same simulation always gives the same ones. */
export function simulateVisits(simulation: Simulation): SimulatedVisit[] {
  const { seed, hostname, from, to, visitsPerDay, wide } = simulation;
  const { campaigns = DEFAULT_CAMPAIGNS, market = 'US', bounceShare = 0.38, fraudLevel = 1 } = simulation;
  const world = new World({ seed, hostname, campaigns, market: MARKETS[market], bounceShare });
  const { dice } = world;
  const thousands = (visitsPerDay * (to.getTime() - from.getTime())) / DAY / 1000;

  const visits: SimulatedVisit[] = [];
  for (const scenario of [...HONEST, ...FRAUD, ...(wide ? [...WIDE_HONEST, ...WIDE_FRAUD] : [])]) {
    const fraud = [...FRAUD, ...WIDE_FRAUD].includes(scenario);
    for (let left = dice.round(scenario.perThousand * thousands * (fraud ? fraudLevel : 1)); left > 0; left--) {
      let time = startOfStory(dice, from, to);
      for (const [index, step] of scenario.story(world).entries()) {
        const { wait, ip, device, conduct, landing, loss, script = true, assets } = step;
        if (index > 0) time += wait;
        if (time >= to.getTime()) break;
        visits.push({
          id: `${seed}-${visits.length}`,
          at: new Date(time).toISOString(),
          ip,
          ...device,
          ...(landing ?? world.ad()),
          ...conduct,
          ...(dice.chance(loss ?? LOST_CLOSING_SHARE) && { seconds: null, interactions: null }),
          ...(wide && { script, assets: assets ?? !dice.chance(WARM_CACHE_SHARE) }),
          ...(!script && { seconds: null, interactions: null, converted: false }),
          scenario: scenario.name,
          fraud,
        });
      }
    }
  }
  return visits.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
