import type { Hit, HitType, Navigation } from '@clickweir/contract';
import { withCampaignOnly, withoutQuery } from './address';
import { readAttention, resetAttention, watchAttention } from './attention';
import { gatherEvidence, gatherFromWorker } from './evidence';
import { after, on } from './guard';
import { newId } from './ids';
import { post } from './outbox';
import { isFramedByAnotherSite, isVisible, onGoingOn, onRouteChange, pageLoad } from './page';
import { hadUnseenInput, resetUnseenInput, watchUnseenInput } from './unseen-input';

interface View {
  /** What every hit of this view repeats. */
  facts: Omit<Hit, 'type'>;
  startedAt: number;
  /** Shown, and not yet reported as hidden or left. */
  isOpen: boolean;
  /** The visitor followed a link or sent a form, so leaving this page is no exit. */
  wentOn?: boolean;
}

/** Seconds into a view at which its figures are sent, in case the closing hit is lost. */
const REPORT_TIMES = [10, 30, 90, 300, 900];

let view: View | undefined;

export function sendUpdate(type: HitType = 'engagement', figures?: Partial<Hit>): void {
  if (!view) return;
  const news = { ...gatherEvidence(), ...figures, unseenInput: hadUnseenInput() || undefined };
  post({ ...view.facts, id: newId(), ...news, type, view: view.facts.id }, view.startedAt);
}

/** Only landings ask the worker: it costs the visitor a WebGL context, and the session keeps its answer. */
export function examineLanding(): void {
  if (!view) return;
  const { url, referrer } = view.facts;
  if (url.includes('?') || !referrer?.startsWith(location.origin)) gatherFromWorker(sendUpdate);
}

function closeView(): void {
  if (!view?.isOpen) return;
  view.isOpen = false;
  sendUpdate('engagement', { ...readAttention(), closing: !view.wentOn });
}

function openView(site: string, navigation: Navigation, url = location.href): void {
  closeView();
  const facts = {
    site,
    id: newId(),
    url: withCampaignOnly(url),
    navigation,
    previous: view?.facts.id,
    referrer: withoutQuery(view?.facts.url ?? document.referrer) || undefined,
    framed: isFramedByAnotherSite() || undefined,
  };
  const opened = (view = { facts, startedAt: Date.now(), isOpen: isVisible() });
  resetAttention();
  resetUnseenInput();
  post({ ...facts, ...gatherEvidence(), type: 'view' }, opened.startedAt);
  for (const seconds of REPORT_TIMES) {
    after(seconds * 1000, () => opened.isOpen && sendUpdate('engagement', readAttention()));
  }
}

export function trackViews(site: string): void {
  const { navigation, url } = pageLoad();
  openView(site, navigation, url);
  watchAttention();
  watchUnseenInput();
  // A phone may end a hidden page without another event, so hiding is the last sure moment to report.
  on('visibilitychange', () => {
    if (view && isVisible()) view.isOpen = true;
    else closeView();
  });
  on('pagehide', closeView);
  onGoingOn(() => view && (view.wentOn = true));
  on<PageTransitionEvent>('pageshow', ({ persisted }) => persisted && openView(site, 'back_forward'));
  after(0, examineLanding);
  onRouteChange(() => openView(site, 'route'));
}
