import { sortedRows } from '@/components/domains/domain-rows';

const overviews = [
  { domainId: 'small in dollars', currency: 'USD', savingsMicros: 20e6, adClicks: 5 },
  { domainId: 'not connected', currency: null, savingsMicros: null, adClicks: 4 },
  { domainId: 'in reais', currency: 'BRL', savingsMicros: 50e6, adClicks: 3 },
  { domainId: 'large in dollars', currency: 'USD', savingsMicros: 90e6, adClicks: 2 },
];
const domains = overviews.map(({ domainId }) => ({ id: domainId }));
const sorted = (sort, order) => sortedRows(domains, overviews, { sort, order }).map(({ domain }) => domain.id);

test('amounts are ranked within their currency, and unknown ones come last', () => {
  expect(sorted('savingsMicros', 'desc')).toEqual([
    'in reais',
    'large in dollars',
    'small in dollars',
    'not connected',
  ]);
  expect(sorted('savingsMicros', 'asc')).toEqual(['in reais', 'small in dollars', 'large in dollars', 'not connected']);
});

test('counts are ranked across currencies', () => {
  expect(sorted('adClicks', 'asc')).toEqual(['large in dollars', 'in reais', 'not connected', 'small in dollars']);
});
