import { isAllowed, setConsent } from './consent';
import { readConversion } from './conversion';
import { attempt } from './guard';
import { newId } from './ids';
import { resendLeftovers, stopResending } from './outbox';
import { whenFirstShown } from './page';
import { setting } from './settings';
import { askVerdict } from './verdict';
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
/** Each sends a conversion again, this time with its lead. */
const awaitingConsent: (() => void)[] = [];

function changeConsent(isGiven: boolean): void {
  const isNews = isGiven !== isAllowed;
  setConsent(isGiven);
  if (!isNews) return;
  if (!isGiven) return stopResending();
  resendLeftovers();
  sendUpdate();
  examineLanding();
  awaitingConsent.splice(0).forEach((resend) => resend());
}

function convert(given: unknown): void {
  const [id, conversion] = [newId(), readConversion(given)];
  const send = (): void =>
    sendUpdate('conversion', { id, conversion: isAllowed ? conversion : { ...conversion, lead: undefined } });
  if (!isAllowed && conversion.lead) awaitingConsent.push(send);
  send();
}

function obey(...call: Call): void {
  const [command, value] = call;
  // A banner that has no answer yet passes `undefined`, which is not the same as leaving the value out.
  if (command === 'consent') changeConsent(value === true || call.length < 2);
  const act = command === 'conversion' ? convert : command === 'verdict' && askVerdict;
  if (!act) return;
  if (wasShown) act(value);
  else whenFirstShown(() => act(value));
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

  // Consent comes before the first hit, conversions after it, and the verdict last.
  const replay = (command: string): void => queued.forEach((call) => call[0] === command && obey(...call));
  replay('consent');
  resendLeftovers();
  whenFirstShown(() => {
    wasShown = true;
    trackViews(site);
  });
  replay('conversion');
  replay('verdict');
}

attempt(start);
