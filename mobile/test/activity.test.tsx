import { ACTIVITY_ACTIONS, ActivityEntry } from '@clickweir/contract';
import { screen } from 'expo-router/testing-library';
import { wordAction, wordActor, wordDetail } from '@/components/activity/activity-words';
import { translationFor } from '@/i18n';
import { formatFor } from '@/i18n/format';
import { memoryRoutes } from './support/memory-routes';
import { sample } from './support/records';
import { press, runApp } from './support/run-app';

const app = runApp();
const entryOf = (fields) => sample(ActivityEntry, { before: null, after: null, ...fields });

test.each([
  [{ action: 'block.added', target: null }, 'Blocked [erased]', ''],
  [{ action: 'block.imported', target: 'a, b, c', count: 5000 }, 'Imported 5,000 blocks', 'a, b, c and 4,997 more'],
  [{ action: 'lead.labelled', before: 'unreviewed', after: 'fake' }, 'Labelled a lead', 'To review → Fake'],
  [
    { action: 'rule.changed', target: 'countries', after: ['BR', 'PT'] },
    'Changed the rule “Countries served”',
    'All → Brazil, Portugal',
  ],
  [
    { action: 'rule.changed', target: 'clickLimit', before: { clicks: 3, hours: 48 } },
    'Changed the rule “Click limit”',
    '3 within 2 days → None',
  ],
  [
    { action: 'setting.changed', target: 'displayName', before: 'real', after: 'owner' },
    "Changed “Domain's name”",
    'real → owner',
  ],
  [{ action: 'member.invited', target: 'new@shop.example', after: 'viewer' }, 'Invited new@shop.example', 'Viewer'],
  [{ action: 'connection.ended', target: 'google' }, 'Disconnected Google Ads', ''],
  [{ action: 'of.aNewerServer' }, 'Made a change', ''],
])('%j is worded', (fields, ...words) => {
  const [entry, { t }] = [entryOf(fields), translationFor('en')];
  expect([wordAction(entry, t), wordDetail(entry, t, formatFor('en'))]).toEqual(words);
});

test.each(['en', 'pt-BR'])('every action has a sentence of its own in %s', (locale) => {
  const { t } = translationFor(locale);
  const sentences = ACTIVITY_ACTIONS.map((action) => wordAction(entryOf({ action, target: 'it' }), t));
  expect(new Set(sentences).size).toBe(ACTIVITY_ACTIONS.length);
  expect(sentences.join()).not.toMatch(/undefined|missing/);
});

test('a key cannot pass for a person', () => {
  const entry = entryOf({ actor: 'owner@shop.example', actorKind: 'apiKey' });
  expect(wordActor(entry, translationFor('en').t)).toBe('API key “owner@shop.example”');
});

test("a visitor's page says who unblocked it, and leads to the rest", async () => {
  const [{ id, ip }] = app.records.visitors;
  const entry = entryOf({ action: 'block.removed', target: ip, actor: 'manager@agency.example' });
  memoryRoutes.listActivity = (_records, { query }) => ({
    items: query.about.split(',').includes(ip) ? [entry] : [],
    nextCursor: query.limit ? 'more' : null,
  });
  await app.open(`/visitor/${id}`);
  expect(screen.getByText(/manager@agency.example/)).toBeTruthy();
  await press('View all: Activity', 'link');
  expect(app.path()).toBe('/activity');
  expect(screen.getByText(`Showing only what concerns ${ip}.`)).toBeTruthy();
});
