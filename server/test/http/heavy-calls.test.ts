import { once } from 'node:events';
import { get, request } from 'node:http';
import { pathOf } from '@clickweir/contract';
import express from 'express';
import { times } from 'lodash-es';
import { expect, it, onTestFinished } from 'vitest';
import { listen } from '../../../dev/support/listen';
import { MAX_HEAVY_CALLS } from '../../src/accounts/api/heavy-calls';
import { sendCsv } from '../../src/reporting/exports/csv';
import { useStack } from '../support/use-stack';

const stack = await useStack();

async function userWithDomain() {
  const user = await stack.addUser();
  const query = { domainId: (await user.addDomain()).id };
  const statusOf = async (name, input = { query }) => (await user.send(name, input)).status;
  return { ...user, query, statusOf };
}

it('refuses a user more heavy calls while a few are under way, and nobody else', async () => {
  const [{ token, query, statusOf, refusal }, other] = await Promise.all([userWithDomain(), userWithDomain()]);
  const uploads = times(MAX_HEAVY_CALLS, () => {
    const headers = { Authorization: `Bearer ${token}` };
    const upload = request(`${stack.url}/api${pathOf('importBlocks', { query })}`, { method: 'POST', headers });
    upload.on('error', () => undefined).write('203.0.113.1\n');
    return upload;
  });
  await Promise.all(uploads.map((upload) => once(upload, 'socket')));
  expect([await statusOf('listBlocks'), await other.statusOf('exportBlocks')]).toEqual([200, 200]);

  // Bad input holds no place, so asking cannot crowd out one of the uploads.
  await expect.poll(() => statusOf('exportBlocks', {})).toBe(429);
  expect(await refusal('rehearse', { body: query })).toMatchObject({ code: 'too_many_at_once', retryAfterSeconds: 5 });
  expect([await statusOf('listBlocks'), await other.statusOf('exportBlocks')]).toEqual([200, 200]);

  for (const upload of uploads) upload.destroy();
  await expect.poll(() => statusOf('exportBlocks')).toBe(200);
});

it('stops reading for a download that stalls, and then cuts it off', async () => {
  let [megabytes, hasEnded] = [0, false];
  async function* chunks() {
    for (; megabytes < 200; megabytes += 1) yield ['a'.repeat(1e6)];
  }
  const server = await listen(
    express().use(async (_request, response) => {
      const setTimeout = response.setTimeout.bind(response);
      response.setTimeout = (milliseconds) => setTimeout(milliseconds / 100);
      await sendCsv(response, { name: 'big.csv', locale: 'en', columns: { value: (row) => row }, chunks: chunks() });
      hasEnded = true;
    }),
  );
  onTestFinished(server.stop);
  get(server.url, (unread) => unread.on('error', () => undefined));
  await expect.poll(() => hasEnded, { timeout: 20_000 }).toBe(true);
  expect(megabytes).toBeLessThan(50);
});
