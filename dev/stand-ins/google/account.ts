export interface Campaign {
  id: string;
  name: string;
  status?: 'ENABLED' | 'PAUSED' | 'REMOVED';
}

/** `date` is `YYYY-MM-DD` in the account's zone. */
interface OfCampaignDay {
  campaignId: string;
  date: string;
}

export interface Metrics {
  clicks?: number;
  impressions?: number;
  conversions?: number;
  costMicros?: number;
  invalidClicks?: number;
}

export type CampaignDay = OfCampaignDay & Metrics;
/** One keyword of one ad group, so the same text may come more than once a day. */
export type KeywordDay = OfCampaignDay & Pick<Metrics, 'clicks' | 'costMicros'> & { keyword: string };
export type Click = OfCampaignDay & { gclid: string; adGroupId?: string; keyword?: string | null };

export type PlacementType = 'WEBSITE' | 'MOBILE_APPLICATION' | 'YOUTUBE_CHANNEL' | 'YOUTUBE_VIDEO';
/** `placement` is a domain, `mobileapp::` and an app id, or a YouTube id. Without a type it is a site. */
export type PlacementDay = OfCampaignDay & Metrics & { placement: string; type?: PlacementType; name?: string };

export interface PlacementExclusion {
  id: string;
  type: PlacementType;
  /** An address, an app id or a YouTube id. */
  target: string;
}

export interface ConversionAction {
  id: string;
  name: string;
  type: 'WEBPAGE' | 'GOOGLE_ANALYTICS_4_PURCHASE';
  createdAt?: Date;
  /** What Google's tag has reported with a transaction id. */
  conversions: { orderId: string; at: Date; retracted?: boolean }[];
}

export interface Exclusion {
  id: string;
  /** Always with a prefix length. */
  cidr: string;
  /** `performance.now()` */
  receivedAt: number;
}

export const withPrefixLength = (value: string): string =>
  value.includes('/') ? value : `${value}/${value.includes(':') ? 128 : 32}`;
export const withoutFullLength = (cidr: string): string => cidr.replace(cidr.includes(':') ? /\/128$/ : /\/32$/, '');

let lastId = 4_100_000_000;
export const newId = (): string => String((lastId += 1));

/** A Google Ads account. Change its fields and lists directly: the API serves what they hold at the time. */
export class Account {
  id = newId();
  name = 'Shop';
  currency = 'USD';
  timeZone = 'UTC';
  status: 'ENABLED' | 'CANCELED' | 'SUSPENDED' | 'CLOSED' = 'ENABLED';
  isTest = false;
  /** Makes it a manager account. */
  clients: Account[] | null = null;
  autoTagging = true;
  finalUrlSuffix = '';
  lacksEuDeclaration = false;
  /** Whether a new Cloud project may still send conversion adjustments is not documented. */
  takesAdjustments = true;

  campaigns: Campaign[] = [];
  campaignDays: CampaignDay[] = [];
  keywordDays: KeywordDay[] = [];
  placementDays: PlacementDay[] = [];
  clicks: Click[] = [];
  conversionActions: ConversionAction[] = [{ id: newId(), name: 'Contact form', type: 'WEBPAGE', conversions: [] }];
  exclusions: Exclusion[] = [];
  placementExclusions: PlacementExclusion[] = [];
  /** How many entries were refused because the list was full. */
  refusedOverCap = 0;

  /** The exclusion list in the notation of a block's value. */
  excluded(): string[] {
    return this.exclusions.map(({ cidr }) => withoutFullLength(cidr));
  }

  /** Adds an entry as someone would in Google Ads itself. */
  exclude(value: string): Exclusion {
    const exclusion = { id: newId(), cidr: withPrefixLength(value), receivedAt: performance.now() };
    this.exclusions.push(exclusion);
    return exclusion;
  }

  removeExclusion(value: string): void {
    this.exclusions = this.exclusions.filter(({ cidr }) => cidr !== withPrefixLength(value));
  }

  excludedPlacements(): string[] {
    return this.placementExclusions.map(({ target }) => target);
  }

  excludePlacement(target: string, type: PlacementType = 'WEBSITE'): PlacementExclusion {
    const exclusion = { id: newId(), type, target };
    this.placementExclusions.push(exclusion);
    return exclusion;
  }

  /** Counts a conversion of the first action, as Google's tag on the site would. */
  convert(orderId: string, at: Date): void {
    this.conversionActions[0]?.conversions.push({ orderId, at });
  }

  /** Itself and every account below it. */
  family(level = 0): { account: Account; level: number }[] {
    return [{ account: this, level }, ...(this.clients ?? []).flatMap((client) => client.family(level + 1))];
  }
}
