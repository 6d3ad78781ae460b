import { newId, type Account, type AdSet, type Form, type Page, type Pixel } from './world';

export function makePixel(facts: Partial<Pixel> = {}): Pixel {
  return { id: newId(), name: 'Shop pixel', events: [], ...facts };
}

export function makeAdSet(facts: Partial<AdSet> = {}): AdSet {
  const targeting = { geo_locations: { countries: ['US'] }, age_min: 18, age_max: 65 };
  return { id: newId(), name: 'Broad', campaignId: newId(), status: 'ACTIVE', targeting, edits: 0, ...facts };
}

export function makeAccount(facts: Partial<Account> = {}): Account {
  return {
    id: `act_${newId()}`,
    name: 'Shop on Meta',
    currency: 'USD',
    timeZone: 'America/New_York',
    status: 1,
    termsAccepted: true,
    campaigns: [],
    deliveries: [],
    longestReport: Infinity,
    adSets: [],
    pixels: [makePixel()],
    audiences: [],
    spent: [],
    timesThrottled: 0,
    ...facts,
  };
}

export function makeForm(facts: Partial<Form> = {}): Form {
  const questions = [
    { key: 'full_name', label: 'Full name', type: 'FULL_NAME' },
    { key: 'email', label: 'Email', type: 'EMAIL' },
    { key: 'phone_number', label: 'Phone number', type: 'PHONE' },
    { key: 'message', label: 'How can we help?', type: 'CUSTOM' },
  ];
  return { id: newId(), name: 'Request a quote', status: 'ACTIVE', locale: 'en_US', questions, leads: [], ...facts };
}

export function makePage(facts: Partial<Page> = {}): Page {
  return { id: newId(), name: 'The Shop', forms: [], subscribed: false, leadsDenied: false, leadCalls: [], ...facts };
}
