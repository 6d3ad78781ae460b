/** The first IPv4 address of a block and its size, or the first 32 bits of an IPv6 one. */
export type AddressBlock = readonly [first: string, size: number] | `${string}:${string}`;

export interface Market {
  language: string;
  timeZones: string[];
  homes: AddressBlock[];
  carriers: AddressBlock[];
  phoneShare: number;
  /** How many sets of traits one kind of phone comes in. */
  phoneModels: number;
  /** The share of homes whose provider puts many of them behind one address. */
  homeNatShare: number;
}

// These are real networks' ranges, so that the address data places them. Nothing is ever sent to them.
export const MARKETS = {
  US: {
    language: 'en-US',
    timeZones: ['America/New_York', 'America/Chicago', 'America/Los_Angeles'],
    homes: [
      ['73.0.0.0', 16_000_000],
      ['71.98.0.0', 1_900_000],
      ['75.132.0.0', 500_000],
      ['68.0.0.0', 1_000_000],
      '2601:640',
    ],
    carriers: [
      ['172.56.0.0', 250_000],
      ['97.230.0.0', 900_000],
    ],
    phoneShare: 0.55,
    phoneModels: 150,
    homeNatShare: 0.02,
  },
  BR: {
    language: 'pt-BR',
    timeZones: ['America/Sao_Paulo', 'America/Fortaleza', 'America/Manaus'],
    homes: [['191.176.0.0', 640_000], ['179.176.0.0', 780_000], ['201.92.0.0', 130_000], '2804:14c', '2804:1b3'],
    carriers: [
      ['191.194.0.0', 700_000],
      ['191.129.0.0', 900_000],
      ['191.244.0.0', 260_000],
    ],
    phoneShare: 0.8,
    phoneModels: 8,
    homeNatShare: 0.3,
  },
} satisfies Record<string, Market>;

export const ABROAD: { block: AddressBlock; timeZone: string; language: string }[] = [
  { block: ['189.171.32.0', 790_000], timeZone: 'America/Mexico_City', language: 'es-MX' },
  { block: ['86.128.0.0', 4_000_000], timeZone: 'Europe/London', language: 'en-GB' },
  { block: ['85.240.0.0', 520_000], timeZone: 'Europe/Lisbon', language: 'pt-PT' },
  { block: ['93.192.0.0', 4_000_000], timeZone: 'Europe/Berlin', language: 'de-DE' },
];

export const DATA_CENTRES: AddressBlock[] = [
  ['3.96.0.0', 7_000_000],
  ['68.183.0.0', 65_000],
  ['95.216.0.0', 130_000],
  ['57.128.0.0', 260_000],
];
export const VPNS: AddressBlock[] = [['146.70.8.0', 53_000]];
export const TOR_EXITS: AddressBlock[] = [['185.220.101.0', 200]];
export const RELAYS: AddressBlock[] = [
  ['172.224.224.0', 4000],
  ['104.28.32.0', 4000],
];
export const SATELLITE: AddressBlock[] = [['153.66.0.0', 130_000]];
export const FAR_ZONES = [
  'Asia/Dhaka',
  'Asia/Ho_Chi_Minh',
  'Asia/Manila',
  'Africa/Lagos',
  'Europe/Madrid',
  'Asia/Tokyo',
];

const WEBKIT = 'AppleWebKit/605.1.15 (KHTML, like Gecko)';
const BLINK = 'AppleWebKit/537.36 (KHTML, like Gecko)';
const IPHONE = `Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) ${WEBKIT}`;
const WINDOWS = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64';

export const PHONES = [
  `Mozilla/5.0 (Linux; Android 10; K) ${BLINK} Chrome/154.0.0.0 Mobile Safari/537.36`,
  `${IPHONE} Version/26.1 Mobile/15E148 Safari/604.1`,
  `Mozilla/5.0 (Linux; Android 10; K) ${BLINK} SamsungBrowser/29.0 Chrome/136.0.0.0 Mobile Safari/537.36`,
];
export const IN_APP = `${IPHONE} Mobile/15E148 Instagram 410.0.0.20.74 (iPhone15,4; iOS 18_6; en_US)`;
export const COMPUTERS = [
  `${WINDOWS}) ${BLINK} Chrome/154.0.0.0 Safari/537.36`,
  `Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) ${WEBKIT} Version/26.1 Safari/605.1.15`,
  `${WINDOWS}) ${BLINK} Chrome/154.0.0.0 Safari/537.36 Edg/154.0.0.0`,
  `${WINDOWS}; rv:150.0) Gecko/20100101 Firefox/150.0`,
  `Mozilla/5.0 (iPad; CPU OS 18_6 like Mac OS X) ${WEBKIT} Version/26.1 Mobile/15E148 Safari/604.1`,
];
