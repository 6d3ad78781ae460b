import { DAY, HOUR, MINUTE, SECOND } from '../../server/src/core/clock';
import { ABROAD, DATA_CENTRES, FAR_ZONES, IN_APP, RELAYS, SATELLITE, VPNS } from './markets';
import type { Scenario, Step, World } from './world';

type Return = Omit<Step, 'ip' | 'device'>;

function once(name: string, perThousand: number, differences: (world: World) => Partial<Step>): Scenario {
  const story = (world: World): Step[] => {
    const ip = world.dice.chance(world.market.homeNatShare)
      ? world.sharedAddress(world.market.homes, 80)
      : world.home();
    return [{ wait: 0, ip, device: world.anyDevice(), conduct: world.behaves(), ...differences(world) }];
  };
  return { name, perThousand, story };
}

function returns(
  name: string,
  perThousand: number,
  clicks: [number, number],
  visit: (world: World) => Return,
): Scenario {
  const story = (world: World): Step[] => {
    const person = { ip: world.home(), device: world.anyDevice() };
    return world.repeat(...clicks, () => ({ ...person, ...visit(world) }));
  };
  return { name, perThousand, story };
}

const comesToBuy = (world: World): Return => ({
  wait: world.dice.spread(8 * HOUR, 4 * DAY),
  conduct: world.reads(0.25),
});

export const HONEST: Scenario[] = [
  once('single click', 300, () => ({})),
  once('unpaid visit', 200, (world) => ({ landing: world.unpaid() })),
  once('mobile carrier', 110, (world) => ({ ip: world.sharedAddress(world.market.carriers), device: world.phone() })),
  once('relay', 25, (world) => ({ ip: world.sharedAddress(RELAYS), device: world.phone() })),
  once('satellite link', 6, (world) => ({ ip: world.sharedAddress(SATELLITE, 15) })),
  once('VPN user', 12, (world) => ({ ip: world.sharedAddress(VPNS, 150) })),
  once('virtual desktop', 3, (world) => ({ ip: world.address(DATA_CENTRES), device: world.computer() })),
  once('visitor from afar', 7, (world) => ({ device: { ...world.anyDevice(), timeZone: world.dice.pick(FAR_ZONES) } })),
  once('customer abroad', 15, (world) => {
    const { block, ...place } = world.dice.favour(ABROAD);
    return { ip: world.address([block]), device: { ...world.anyDevice(), ...place } };
  }),
  once('in-app browser', 35, (world) => ({
    device: { ...world.phone(), userAgent: IN_APP, traits: `in-app-${world.dice.spread(1, 6)}` },
    conduct: world.behaves(0.7),
    loss: 0.4,
  })),
  {
    name: 'reload and shared link',
    perThousand: 15,
    story(world) {
      const first = {
        wait: 0,
        ip: world.home(),
        device: world.anyDevice(),
        conduct: world.behaves(),
        landing: world.ad(),
      };
      const landing = { url: first.landing.url, referrer: '', billed: false };
      const reloads = world.repeat(1, 3, () => ({ ...first, landing, wait: 8 * MINUTE, conduct: world.bounces() }));
      const friend = { wait: HOUR, landing, ip: world.home(), device: world.phone(), conduct: world.behaves() };
      return [first, ...reloads, ...(world.dice.chance(0.3) ? [friend] : [])];
    },
  },
  {
    name: 'fumbled tap',
    perThousand: 6,
    story(world) {
      const tap = { wait: 3 * SECOND, ip: world.address(world.market.carriers), device: world.phone() };
      return [
        ...world.repeat(1, 2, () => ({ ...tap, conduct: world.stays(1, 0) })),
        { ...tap, conduct: world.behaves() },
      ];
    },
  },
  returns('shopper comparing', 14, [2, 6], (world) => ({
    wait: world.dice.spread(2 * MINUTE, 2 * DAY),
    conduct: world.behaves(1.8),
  })),
  returns('regular customer', 2, [4, 12], comesToBuy),
  returns('regular customer whose closing hits get lost', 0.5, [4, 12], (world) => ({
    ...comesToBuy(world),
    loss: 0.6,
  })),
  {
    name: 'family',
    perThousand: 2,
    story(world) {
      const [ip, phone] = [world.home(), world.phone()];
      const devices = [phone, world.afresh(phone), world.phone(), world.computer()];
      return world.repeat(4, 10, () => ({
        ip,
        device: world.dice.pick(devices),
        wait: world.dice.spread(5 * MINUTE, 2 * DAY),
        conduct: world.behaves(1.5),
      }));
    },
  },
  {
    name: 'office with identical computers',
    perThousand: 0.5,
    story(world) {
      const [ip, model] = [world.home(), world.computer()];
      return world.repeat(6, 25, () => ({
        ip,
        device: world.afresh(model),
        wait: world.dice.between(10 * MINUTE, 30 * HOUR),
        conduct: world.behaves(),
      }));
    },
  },
  {
    name: 'campus',
    perThousand: 0.2,
    story(world) {
      const gate = world.home();
      return world.repeat(40, 120, () => ({
        ip: gate.includes(':') ? world.neighbour(gate) : gate,
        device: world.anyDevice(),
        wait: world.dice.spread(20 * SECOND, 8 * HOUR),
        conduct: world.behaves(),
      }));
    },
  },
  {
    name: 'surge after a broadcast',
    perThousand: 0.1,
    story: (world) =>
      world.repeat(150, 350, () => ({
        ip: world.dice.chance(0.6) ? world.sharedAddress(world.market.carriers) : world.home(),
        device: world.phone(),
        wait: world.dice.spread(100, 10 * SECOND),
        conduct: world.behaves(0.75),
      })),
  },
];
