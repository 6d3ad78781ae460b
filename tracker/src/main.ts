import { isAllowed, setConsent } from './consent';
import { attempt } from './guard';
import { resendLeftovers, stopResending } from './outbox';
import { whenFirstShown } from './page';
import { setting } from './settings';
import { examineLanding, sendUpdate, trackViews } from './views';

type Call = [command?: unknown, value?: unknown];

interface Clickweir {
  (...call: Call): void;
  /** Calls that the site made before this script ran. */
  q?: Call[];
  /** The site keys that are being tracked on this page. */
  sites?: string[];
}

const page = window as { clickweir?: Clickweir };
let wasShown = false;

function changeConsent(isGiven: boolean): void {
  const isNews = isGiven !== isAllowed;
  setConsent(isGiven);
  if (!isNews) return;
  if (!isGiven) return stopResending();
  resendLeftovers();
  sendUpdate();
  examineLanding();
}

function obey(...[command, value = true]: Call): void {
  if (command === 'consent') changeConsent(value === true);
  if (command !== 'conversion') return;
  if (wasShown) sendUpdate('conversion');
  else whenFirstShown(() => sendUpdate('conversion'));
}

function start(): void {
  const site = setting('site');
  const earlier = page.clickweir;
  const sites = earlier?.sites ?? [];
  if (!site || sites.includes(site)) return;

  const clickweir = (...call: Call): void => {
    // A second key on the page, such as an agency's, hears each call too.
    if (sites.length > 0) earlier?.(...call);
    attempt(() => obey(...call));
  };
  const queued = earlier?.q ?? [];
  page.clickweir = Object.assign(clickweir, { q: queued, sites: [...sites, site] });

  // Consent comes before the first hit, and conversions after it.
  const replay = (command: string): void => queued.forEach((call) => call[0] === command && obey(...call));
  replay('consent');
  resendLeftovers();
  whenFirstShown(() => {
    wasShown = true;
    trackViews(site);
  });
  replay('conversion');
}

attempt(start);
