import { expect, it } from 'vitest';
import { boundsOfSpan, canonicalTimeZone, costPerClick, percentage, previousSpan, spanOfRange } from '../src';

const now = new Date('2027-03-01T01:00:00Z');

it.each([
  ['today', 'America/Sao_Paulo', '2027-02-28', '2027-02-28'],
  ['today', 'Asia/Kolkata', '2027-03-01', '2027-03-01'],
  ['yesterday', 'Asia/Kolkata', '2027-02-28', '2027-02-28'],
  ['7d', 'UTC', '2027-02-23', '2027-03-01'],
  ['30d', 'UTC', '2027-01-31', '2027-03-01'],
  ['month', 'America/Sao_Paulo', '2027-02-01', '2027-02-28'],
  ['month', 'Asia/Kolkata', '2027-03-01', '2027-03-01'],
])('spans %s in %s from %s to %s', (range, zone, from, to) => {
  expect(spanOfRange(range, now, zone)).toEqual({ from, to });
});

it('compares a span with as many days before it', () => {
  expect(previousSpan({ from: '2027-03-01', to: '2027-03-03' })).toEqual({ from: '2027-02-26', to: '2027-02-28' });
});

it('gives the day on which clocks go forward 23 hours', () => {
  expect(boundsOfSpan({ from: '2027-03-14', to: '2027-03-14' }, 'America/New_York')).toEqual({
    start: new Date('2027-03-14T05:00:00Z'),
    end: new Date('2027-03-15T04:00:00Z'),
  });
});

it('knows a zone in any case, and no other name', () => {
  expect(canonicalTimeZone(' america/sao_paulo')).toBe('America/Sao_Paulo');
  expect(canonicalTimeZone('constructor')).toBeNull();
});

it('has no rate or cost on a zero denominator', () => {
  expect([percentage(200, 10_000), percentage(1, 0), percentage(null, 5)]).toEqual([2, null, null]);
  expect([costPerClick(10_000_000, 3), costPerClick(5, 0)]).toEqual([3_333_333, null]);
});
