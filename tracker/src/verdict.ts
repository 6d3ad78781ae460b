import type { SharedVerdict } from '@clickweir/contract';
import { after, attempt } from './guard';

const PATIENCE = 1000;

let isFake: Promise<unknown> | undefined;

function tell(event: object): void {
  attempt(() => ((window as { dataLayer?: object[] }).dataLayer ??= []).push(event));
}

/** The answer to the newest hit knows the most. It is true for a fake, and only where the domain shares verdicts. */
export async function expectVerdict(answer: Promise<unknown>): Promise<void> {
  if (await (isFake = answer)) tell({ event: 'clickweir_fake' });
}

/** Without an answer in time the visitor is taken for real, so that no outage holds back a customer's conversion. */
export async function askVerdict(callback: unknown): Promise<void> {
  const timeUp = new Promise<void>((giveUp) => after(PATIENCE, giveUp));
  const clickweirVerdict = (await Promise.race([isFake, timeUp])) ? 'fake' : 'real';
  tell({ event: 'clickweir_verdict', clickweirVerdict });
  attempt(() => (callback as (verdict: SharedVerdict) => void)(clickweirVerdict));
}
