import { randomInt } from 'node:crypto';
import type { Clock } from '../../../server/src/core/clock';

export const APP = { id: '1029384756473829', secret: 'stand-in-app-secret', verifyToken: 'stand-in-verify-token' };
export const VERSION = 'v27.0';

export interface Campaign {
  id: string;
  name: string;
  status: 'ACTIVE' | 'PAUSED' | 'ARCHIVED' | 'DELETED';
}

export interface Delivery {
  campaignId: string;
  day: string;
  impressions: number;
  linkClicks: number;
  /** In major units, as Meta writes it. */
  spend: string;
  actions?: Record<string, number>;
}

export interface AdSet {
  id: string;
  name: string;
  campaignId: string;
  status: Campaign['status'] | 'CAMPAIGN_PAUSED';
  targeting: { excluded_custom_audiences?: { id: string; name?: string }[] } & Record<string, unknown>;
  edits: number;
  /** Every edit is refused in these words. */
  refusal?: string;
}

export interface PixelEvent {
  event_name?: string;
  event_time?: number;
  event_id?: string;
  action_source?: string;
  event_source_url?: string;
  user_data?: { client_ip_address?: string; client_user_agent?: string; fbc?: string; fbp?: string };
}

export interface Pixel {
  id: string;
  name: string;
  events: PixelEvent[];
  /** Events that it counts as invalid, beyond the documented ones. */
  refuses?(event: PixelEvent): boolean;
}

export interface Account {
  id: string;
  name: string;
  currency: string;
  timeZone: string;
  status: number;
  termsAccepted: boolean;
  campaigns: Campaign[];
  deliveries: Delivery[];
  /** An insights query over more days is too large. */
  longestReport: number;
  adSets: AdSet[];
  pixels: Pixel[];
  audiences: { id: string; name: string; rule?: unknown }[];
  spent: { at: number; points: number }[];
  timesThrottled: number;
}

export interface Lead {
  id: string;
  createdAt: Date;
  fields: { name?: string; values?: unknown }[];
  campaignId?: string;
  platform: 'fb' | 'ig';
  consents?: { checkbox_key: string; is_checked: string }[];
}

export interface Form {
  id: string;
  name: string;
  status: 'ACTIVE' | 'ARCHIVED';
  locale: string;
  questions: { key: string; label: string; type: string; options?: { key: string; value: string }[] }[];
  leads: Lead[];
}

export interface Page {
  id: string;
  name: string;
  forms: Form[];
  subscribed: boolean;
  /** Leads Access Manager has shut the app out. */
  leadsDenied: boolean;
  /** When each of the last day's calls for forms and leads was made. */
  leadCalls: number[];
}

export interface Person {
  id: string;
  name: string;
  accounts: Account[];
  pages: Page[];
  permissions: Map<string, 'granted' | 'declined'>;
}

export interface Token {
  person: Person;
  page?: Page;
  expiresAt: number | null;
  /** The subcode of error 190 that it now gets. */
  deadAs?: number;
}

export interface Fault {
  /** Tried against `METHOD path`, such as `POST act_1/customaudiences`. */
  on: RegExp | string;
  /** `lost` does the work and drops the connection in place of the answer. */
  answer: 'hang' | 'lost' | { body: string } | { code: number; subcode?: number; waitMinutes?: number };
  /** For ever, when left out. */
  times?: number;
}

export interface World {
  people: Person[];
  tokens: Map<string, Token>;
  faults: Fault[];
  /** `METHOD path` of every Graph call. */
  calls: string[];
  largestPage: number;
  /** A larger `limit`, or an insights query over more days, is too much data. */
  dataLimits: { rows: number; days: number };
  /** Rate limits and the age of tokens and events are enforced only once this is the server's own clock. */
  clock: Clock | null;
  /** Where leads are announced. A consent sets it, as the operator would in the app's dashboard. */
  webhookUrl: string | null;
}

export const nowOf = ({ clock }: World): Date => clock?.now() ?? new Date();

/** Seventeen digits and odd, so that it never survives being read as a JavaScript number. */
export function newId(): string {
  return `120${randomInt(1e12, 1e13)}${2 * randomInt(5) + 1}`;
}
