import { DAY, HOUR, MINUTE, SECOND } from '../../server/src/core/clock';
import { DATA_CENTRES, FAR_ZONES, TOR_EXITS, VPNS } from './markets';
import type { Device, Scenario, Step, World } from './world';

type Habit = (world: World, usual: { ip: string; device: Device }) => Partial<Step>;

/** A person who clicks a few times a day, and now and then has a look around. */
function competitor(name: string, perThousand: number, habit: Habit): Scenario {
  const story = (world: World): Step[] => {
    const { dice } = world;
    const usual = { ip: world.home(), device: world.anyDevice() };
    return world.repeat(10, 22, () => ({
      ...usual,
      wait: dice.chance(0.3) ? dice.between(12 * HOUR, 30 * HOUR) : dice.between(MINUTE, 45 * MINUTE),
      conduct: dice.chance(0.12) ? world.reads(0) : world.bounces(),
      ...habit(world, usual),
    }));
  };
  return { name, perThousand, story };
}

/** A program that starts each visit with empty storage, and gives no input. */
function bot(name: string, perThousand: number, base: (world: World) => string, habit: Habit): Scenario {
  const story = (world: World): Step[] => {
    const { dice } = world;
    const usual = { ip: base(world), device: { ...world.computer(), traits: dice.hex(16) } };
    return world.repeat(15, 60, () => ({
      ip: usual.ip,
      device: world.afresh(usual.device),
      wait: dice.spread(2 * MINUTE, 3 * HOUR),
      conduct: world.stays(dice.between(1, 25), 0),
      ...habit(world, usual),
    }));
  };
  return { name, perThousand, story };
}

const server = (world: World): string => world.address(DATA_CENTRES);
const home = (world: World): string => world.home();
const ipv6Home = (world: World): string =>
  world.address(world.market.homes.filter((block) => typeof block === 'string'));
const actsOutReading = (world: World): Partial<Step> => ({
  conduct: world.stays(world.dice.between(28, 48), world.dice.between(8, 20)),
});

export const FRAUD: Scenario[] = [
  competitor('competitor', 0.7, () => ({})),
  competitor('competitor in private windows', 0.5, (world, { device }) => ({ device: world.afresh(device) })),
  competitor('competitor on mobile data', 0.3, (world) => ({ ip: world.sharedAddress(world.market.carriers) })),
  competitor('competitor on VPNs', 0.3, (world, { device }) => ({
    ip: world.sharedAddress(VPNS, 150),
    device: world.afresh(device),
  })),
  competitor('slow competitor on changing addresses', 0.3, (world) => ({
    ip: world.home(),
    wait: world.dice.between(14 * HOUR, 1.5 * DAY),
  })),
  competitor('competitor on Tor', 0.1, (world, { device }) => ({
    ip: world.address(TOR_EXITS),
    device: { ...world.afresh(device), traits: 'tor-browser', timeZone: 'UTC' },
  })),
  bot('automated browser', 0.7, server, (world, { device }) => ({
    device: { ...world.afresh(device), automated: true },
  })),
  bot('bot with made-up traits', 0.3, server, (world) => ({ device: world.anyDevice() })),
  bot('bot across a data-centre range', 0.25, server, (world, { ip }) => ({
    ip: world.neighbour(ip),
    device: world.anyDevice(),
  })),
  bot('bot across an IPv6 line', 0.2, ipv6Home, (world, { ip }) => ({ ip: world.neighbour(ip) })),
  bot('bot on home proxies', 0.4, home, (world) => ({ ip: world.home() })),
  bot('reading bot on a server', 0.2, server, (world) => ({ device: world.anyDevice(), ...actsOutReading(world) })),
  bot('reading bot on home proxies', 0.2, home, (world) => ({ ip: world.home(), ...actsOutReading(world) })),
  bot('reading bot on a timer', 0.15, home, (world) => ({
    wait: 20 * MINUTE + world.dice.between(0, 20 * SECOND),
    conduct: world.reads(0),
  })),
  {
    name: 'click farm',
    perThousand: 0.12,
    story(world) {
      const { dice } = world;
      const timeZone = dice.pick(FAR_ZONES);
      const phones = Array.from({ length: dice.between(8, 16) }, () => ({ ...world.phone(), timeZone }));
      return world.repeat(80, 140, () => ({
        ip: world.home(),
        device: dice.pick(phones),
        wait: dice.spread(MINUTE, 2 * HOUR),
        conduct: world.stays(dice.between(8, 60), dice.between(2, 12)),
      }));
    },
  },
];
