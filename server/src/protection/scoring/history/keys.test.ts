import { expect, test } from 'vitest';
import { historyKey } from './keys';

test('the keys under which history is stored stay as they are', () => {
  const domainId = '0b6f3c1e-52a4-4d0e-9c77-3f1d2a8e6b45';
  expect(historyKey(domainId, 'address', '203.0.113.9')).toBe(124472651221758);
  expect(historyKey(domainId, 'clock', 'America/São_Paulo')).toBe(86081824057883);
});
