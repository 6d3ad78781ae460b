import { escape } from 'lodash-es';
import { htmlPage } from '../html-page';
import type { Person } from './world';

/** The form posts back to the page's own address, so the request's query comes with it. */
export function consentPage(people: Person[]): string {
  const buttons = people.map(
    ({ email }) => `<button name="email" value="${escape(email)}">Allow as ${escape(email)}</button>`,
  );
  const form = `<form method="post">
    <label><input type="checkbox" name="ads" checked> See and edit your Google Ads accounts</label>
    ${buttons.join('')}
    <button class="plain">Cancel</button>
  </form>`;
  return htmlPage('Google', 'Clickweir wants access to your account', form);
}
