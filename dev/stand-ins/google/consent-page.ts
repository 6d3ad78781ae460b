import { escape } from 'lodash-es';
import type { Person } from './world';

/** The form posts back to the page's own address, so the request's query comes with it. */
export function consentPage(people: Person[]): string {
  const buttons = people.map(
    ({ email }) => `<button name="email" value="${escape(email)}">Allow as ${escape(email)}</button>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Google stand-in</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; margin: 0; padding: 24px; background: #f0f4f9; color: #1f1f1f }
  main { max-width: 400px; margin: auto; padding: 24px; border-radius: 20px; background: #fff }
  h1 { font-size: 22px; font-weight: 500 }
  button { display: block; width: 100%; margin-top: 12px; padding: 12px; border: 0; border-radius: 24px; font: inherit;
    background: #0b57d0; color: #fff; overflow-wrap: anywhere; cursor: pointer }
  button:last-child { background: none; color: #0b57d0 }
</style>
<main>
  <small>A local stand-in for Google</small>
  <h1>Clickweir wants access to your account</h1>
  <form method="post">
    <label><input type="checkbox" name="ads" checked> See and edit your Google Ads accounts</label>
    ${buttons.join('')}
    <button>Cancel</button>
  </form>
</main>`;
}
