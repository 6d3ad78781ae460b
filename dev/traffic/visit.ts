import type { Platform } from '@clickweir/contract';

/** One line of a traffic file. */
export interface RecordedVisit {
  id: string;
  at: string;
  ip: string;
  url: string;
  referrer: string;
  userAgent: string;
  language: string;
  timeZone: string;
  /** The random id in the browser's storage. */
  browser: string;
  traits: string;
  /** The tracker's browser checks would expose it. */
  automated: boolean;
  /** Both are null when the closing hit was lost. */
  seconds: number | null;
  interactions: number | null;
  pages: number;
  converted: boolean;
  /** Set when the site's log is read too. False when the tracker never ran, so that only the log shows the visit. */
  script?: boolean;
  /** The page's styles and images were fetched. */
  assets?: boolean;
}

/** The truth about a visit, which detection never sees. */
export interface Label {
  id: string;
  scenario: string;
  fraud: boolean;
  /** The ad platform charged for it. */
  billed: boolean;
}

export interface SimulatedCampaign {
  platform: Platform;
  /** The platform's own id. */
  id: string;
  name: string;
  /** A Google campaign without keywords shows on other sites. */
  keywords: string[];
}

export interface SimulatedVisit extends RecordedVisit, Label {
  /** Set when it is billed. */
  ad?: { campaign: SimulatedCampaign; keyword: string | null; clickId: string };
}
