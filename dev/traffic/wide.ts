/** Fraud that a script and a list of addresses cannot stop, and the honest visitors who look most like it. */
import { DAY, HOUR, MINUTE } from '../../server/src/core/clock';
import { DATA_CENTRES, VPNS } from './markets';
import type { Conduct, Scenario, Step, World } from './world';

const LIBRARIES = ['curl/8.9.1', 'python-requests/2.31.0', 'Go-http-client/2.0', 'okhttp/4.12.0'];
const PAGE_ONLY = { script: false, assets: false };

const sendsForm = ({ dice }: World): Conduct => ({
  seconds: dice.between(2, 9),
  interactions: dice.between(2, 12),
  pages: 1,
  converted: true,
});

function fetcher(name: string, perThousand: number, differences: (world: World) => Partial<Step>): Scenario {
  const story = (world: World): Step[] => {
    const bot = { ip: world.home(), device: world.computer(), ...PAGE_ONLY, ...differences(world) };
    return world.repeat(8, 40, () => ({
      ...bot,
      wait: world.dice.spread(MINUTE, 3 * HOUR),
      conduct: world.stays(0, 0),
    }));
  };
  return { name, perThousand, story };
}

/** A site of the Display network that sends a new visitor with each click, for a few days. */
function placement(name: string, perThousand: number, visit: (world: World) => Pick<Step, 'conduct'>): Scenario {
  const story = (world: World): Step[] => {
    const site = `${world.dice.pick(['quiz', 'wallpapers', 'horoscope'])}-${world.dice.hex(4)}.example`;
    return world.repeat(50, 160, () => ({
      ip: world.home(),
      device: world.anyDevice(),
      wait: world.dice.spread(MINUTE, 4 * HOUR),
      landing: world.ad(site),
      ...visit(world),
    }));
  };
  return { name, perThousand, story };
}

function person(
  name: string,
  perThousand: number,
  clicks: [number, number],
  visit: (world: World) => Pick<Step, 'conduct'> & Partial<Step>,
): Scenario {
  const story = (world: World): Step[] => {
    const usual = { ip: world.home(), device: world.anyDevice() };
    return world.repeat(...clicks, () => ({ ...usual, wait: world.dice.spread(3 * MINUTE, 2 * DAY), ...visit(world) }));
  };
  return { name, perThousand, story };
}

/** Clicks one ad several times in a row, on so many days. */
function sameAd(world: World, days: [number, number], conduct: () => Conduct): Step[] {
  const { dice } = world;
  const [ip, device, first] = [world.home(), world.anyDevice(), world.ad()];
  return Array.from({ length: dice.between(...days) }).flatMap(() =>
    world.repeat(2, 5, (click) => ({
      ip,
      device,
      wait: click === 0 ? dice.between(14 * HOUR, 34 * HOUR) : dice.between(2 * MINUTE, 10 * MINUTE),
      landing: world.again(first),
      conduct: conduct(),
    })),
  );
}

export const WIDE_FRAUD: Scenario[] = [
  fetcher('no script, under its own name', 0.3, (world) => ({
    device: { ...world.computer(), userAgent: world.dice.pick(LIBRARIES) },
  })),
  fetcher('no script, on a server', 0.5, (world) => ({ ip: world.address(DATA_CENTRES) })),
  fetcher('no script, at home', 0.5, () => ({})),
  fetcher('no script, with assets', 0.2, () => ({ assets: true })),
  placement('junk placement', 0.3, (world) => ({ conduct: world.bounces() })),
  placement('junk placement with form spam', 0.1, (world) => ({
    conduct: world.dice.chance(0.3) ? sendsForm(world) : world.bounces(),
  })),
  placement('junk placement with no script', 0.1, (world) => ({ conduct: world.stays(0, 0), ...PAGE_ONLY })),
  person('form spam from one device', 0.4, [8, 18], (world) => ({ conduct: sendsForm(world) })),
  person('form spam from servers', 0.4, [8, 18], (world) => ({
    ip: world.address(DATA_CENTRES),
    device: world.computer(),
    conduct: sendsForm(world),
  })),
  {
    name: 'competitor who lingers',
    perThousand: 0.4,
    story: (world) => sameAd(world, [4, 8], () => world.stays(world.dice.spread(16, 110), world.dice.between(3, 25))),
  },
];

export const WIDE_HONEST: Scenario[] = [
  person('content blocker', 50, [1, 1], (world) => ({ script: false, conduct: world.behaves() })),
  person('content blocker on a shared address', 15, [1, 1], (world) => ({
    ip: world.dice.chance(0.3) ? world.sharedAddress(VPNS, 150) : world.sharedAddress(world.market.carriers),
    device: world.phone(),
    script: false,
    conduct: world.behaves(),
  })),
  person('content blocker who comes back', 4, [2, 8], (world) => ({ script: false, conduct: world.behaves(1.8) })),
  placement('Display readers who mostly bounce', 0.7, (world) => ({ conduct: world.behaves(0.55) })),
  person('lead who calls at once', 5, [1, 1], (world) => ({ device: world.phone(), conduct: sendsForm(world) })),
  person('lead who writes twice', 3, [2, 2], (world) => ({ conduct: world.reads(1) })),
  person('lead on a VPN', 2, [1, 1], (world) => ({ ip: world.sharedAddress(VPNS, 150), conduct: world.reads(1) })),
  {
    name: 'shopper going back and forth',
    perThousand: 2,
    story: (world) => sameAd(world, [1, 1], () => world.reads()),
  },
];
