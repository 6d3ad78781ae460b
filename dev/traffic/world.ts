import { Dice } from './dice';
import { adLanding, clickedAgain, unpaidLanding, type Landing } from './landings';
import { COMPUTERS, PHONES, type AddressBlock, type Market } from './markets';
import type { RecordedVisit, SimulatedCampaign } from './visit';

export type Device = Pick<RecordedVisit, 'userAgent' | 'language' | 'timeZone' | 'browser' | 'traits' | 'automated'>;
export type Conduct = Pick<RecordedVisit, 'seconds' | 'interactions' | 'pages' | 'converted'>;

/** One visit of a story. It is an ad click unless it has another landing. */
export interface Step extends Pick<RecordedVisit, 'script' | 'assets'> {
  /** Milliseconds since the step before. */
  wait: number;
  ip: string;
  device: Device;
  conduct: Conduct;
  landing?: Landing;
  /** The chance that its closing hit is lost, where that is not the usual one. */
  loss?: number;
}

export interface Scenario {
  name: string;
  /** How many such stories begin for each thousand visits. */
  perThousand: number;
  story(world: World): Step[];
}

export interface WorldSettings {
  seed: number;
  hostname: string;
  campaigns: SimulatedCampaign[];
  market: Market;
  bounceShare: number;
}

/** What stories are made from. */
export class World {
  readonly dice: Dice;
  readonly market: Market;
  private readonly pools = new Map<AddressBlock[], string[]>();

  constructor(private readonly settings: WorldSettings) {
    this.dice = new Dice(settings.seed);
    this.market = settings.market;
  }

  address(blocks: AddressBlock[]): string {
    const { dice } = this;
    const block = dice.pick(blocks);
    if (typeof block === 'string')
      return this.neighbour(`${block}:${dice.between(1, 0xe0).toString(16)}:${this.group()}`);
    const first = block[0].split('.').reduce((sum, part) => sum * 256 + Number(part), 0);
    const number = first + dice.between(1, block[1] - 1);
    return [24, 16, 8, 0].map((bits) => (number >>> bits) & 255).join('.');
  }

  /** Another address in the same /24 or /64. */
  neighbour(ip: string): string {
    if (!ip.includes(':')) return ip.replace(/\d+$/, String(this.dice.between(1, 254)));
    return [...ip.split(':').slice(0, 4), this.group(), this.group(), this.group(), this.group()].join(':');
  }

  /** One of the few IPv4 addresses behind which all users of these networks appear. */
  sharedAddress(blocks: AddressBlock[], size = 30): string {
    const ipv4 = blocks.filter((block) => typeof block !== 'string');
    const pool = this.pools.get(blocks) ?? Array.from({ length: size }, () => this.address(ipv4));
    this.pools.set(blocks, pool);
    return this.dice.pick(pool);
  }

  home(): string {
    return this.address(this.market.homes);
  }

  phone(): Device {
    return this.device(PHONES, this.market.phoneModels);
  }

  computer(): Device {
    return this.device(COMPUTERS, 300);
  }

  anyDevice(): Device {
    return this.dice.chance(this.market.phoneShare) ? this.phone() : this.computer();
  }

  /** The same device with its storage cleared, as in a private window. */
  afresh(device: Device): Device {
    return { ...device, browser: this.dice.hex(16) };
  }

  /** With a `site`, a Display ad shown there. */
  ad(site?: string): Landing {
    return adLanding(this.dice, this.settings.hostname, this.settings.campaigns, site);
  }

  again(landing: Landing): Landing {
    return clickedAgain(this.dice, landing);
  }

  unpaid(): Landing {
    return unpaidLanding(this.dice, this.settings.hostname);
  }

  stays(seconds: number, interactions: number): Conduct {
    return { seconds, interactions, pages: 1, converted: false };
  }

  bounces(): Conduct {
    const { dice } = this;
    if (dice.chance(0.06)) return this.stays(dice.spread(10, 60), 0);
    return this.stays(dice.spread(1, 15) - 1, dice.chance(0.35) ? 0 : dice.between(1, 5));
  }

  reads(chanceToBuy = 0.06): Conduct {
    const { dice } = this;
    const seconds = dice.spread(15, 420);
    const interactions = Math.ceil(seconds * (0.1 + 0.6 * dice.next()));
    return { seconds, interactions, pages: dice.spread(1, 5), converted: dice.chance(chanceToBuy) };
  }

  /** As the site's visitors do. Someone with more `interest` bounces less. */
  behaves(interest = 1): Conduct {
    return this.dice.chance(this.settings.bounceShare / interest) ? this.bounces() : this.reads();
  }

  repeat(least: number, most: number, step: (index: number) => Step): Step[] {
    return Array.from({ length: this.dice.between(least, most) }, (_, index) => step(index));
  }

  private group(): string {
    return this.dice.between(1, 0xffff).toString(16);
  }

  private device(userAgents: string[], models: number): Device {
    const { dice, market } = this;
    const userAgent = dice.favour(userAgents);
    const kind = [...PHONES, ...COMPUTERS].indexOf(userAgent);
    const traits = new Dice(kind * 1000 + dice.spread(1, models + 1)).hex(16);
    const timeZone = dice.favour(market.timeZones);
    return { userAgent, traits, timeZone, language: market.language, browser: dice.hex(16), automated: false };
  }
}
