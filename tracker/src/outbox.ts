import type { Hit } from '@clickweir/contract';
import { send } from './collector';
import { forget, KEY_PREFIX, storedKeys, withStorage } from './consent';
import { after, attempt } from './guard';
import { setting } from './settings';
import { expectVerdict } from './verdict';

interface Letter {
  hit: Hit;
  viewStartedAt: number;
  madeAt: number;
}

const KEPT_FOR = 60 * 60 * 1000;
const FIRST_PAUSE = 1000;
const LONGEST_PAUSE = 60 * 1000;
const LONGEST_AGE = 100_000_000;

const prefix = `${KEY_PREFIX}${setting('site')}:`;
/** A newer hit of the same view and type holds all that an older one did, and takes its place. No conversion does. */
const unanswered = new Map<string, Letter>();

/** Resolves to true when the collector says that the visitor is fake. */
async function deliver(key: string, letter: Letter, pause = FIRST_PAUSE): Promise<unknown> {
  const isNewest = (): boolean => unanswered.get(key) === letter;
  const settle = (): void => {
    if (!isNewest()) return;
    unanswered.delete(key);
    forget(key);
  };
  // The random share keeps all open pages from coming back at once after an outage.
  const retry = (): void =>
    after(pause * (1 + Math.random()), () => isNewest() && deliver(key, letter, Math.min(pause * 2, LONGEST_PAUSE)));

  unanswered.set(key, letter);
  if (Date.now() - letter.madeAt > KEPT_FOR) return settle();
  const age = Math.max(0, Math.min(Date.now() - letter.viewStartedAt, LONGEST_AGE));
  try {
    const answer = await send(JSON.stringify({ ...letter.hit, age }));
    if (answer.status === 429 || answer.status >= 500) return retry();
    settle();
    return (await answer.text()) === 'fake';
  } catch {
    retry();
  }
}

/** What a visitor typed never goes into the browser's storage. */
const withoutLead = (name: string, value: unknown): unknown => (name === 'lead' ? undefined : value);

/** Sends a hit until it is answered. If this page ends first, the next one takes over. */
export function post(hit: Hit, viewStartedAt: number): void {
  const key = `${prefix}${hit.conversion ? hit.id : (hit.view ?? hit.id)}:${hit.type}`;
  const letter = { hit, viewStartedAt, madeAt: Date.now() };
  withStorage((storage) => storage.setItem(key, JSON.stringify(letter, withoutLead)));
  void expectVerdict(deliver(key, letter));
}

export function resendLeftovers(): void {
  for (const key of storedKeys(prefix)) {
    const letter = attempt(() => JSON.parse(localStorage.getItem(key) ?? '') as Letter | null);
    if (!letter?.madeAt) forget(key);
    else if (!unanswered.has(key)) deliver(key, letter);
  }
}

export function stopResending(): void {
  unanswered.clear();
}
