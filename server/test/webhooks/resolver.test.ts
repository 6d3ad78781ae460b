import { createSocket } from 'node:dgram';
import { Resolver } from 'node:dns/promises';
import { once } from 'node:events';
import { afterAll, expect, it, vi } from 'vitest';
import { createResolver } from '../../src/reporting/webhooks/resolver';

const HEADER_BYTES = 12;
const LOOPBACK_RECORD = Buffer.from('c00c000100010000000000047f000001', 'hex');

// It has an IPv4 address for "listed", no answer at all for "silent", and no record of anything else.
const nameServer = createSocket('udp4', (query, { port, address }) => {
  if (query.includes('silent')) return;
  const question = query.subarray(HEADER_BYTES, query.indexOf(0, HEADER_BYTES) + 5);
  const records = question.includes('listed') && question.at(-3) === 1 ? [LOOPBACK_RECORD] : [];
  const header = Buffer.from([query[0], query[1], 0x81, 0x80, 0, 1, 0, records.length, 0, 0, 0, 0]);
  nameServer.send(Buffer.concat([header, question, ...records]), port, address);
});
await once(nameServer.bind(0, '127.0.0.1'), 'listening');
afterAll(() => void nameServer.close());

function resolverWith(system, timeout) {
  const dns = new Resolver({ timeout, tries: 1 });
  dns.setServers([`127.0.0.1:${nameServer.address().port}`]);
  return createResolver(dns, system);
}

it("leaves the system's lookup only the names that DNS does not know", async () => {
  const resolve = resolverWith(async () => ['from the system'], 5000);
  const answers = await Promise.all(['listed.example', 'in-hosts.example', 'receiver'].map(resolve));
  expect(answers).toEqual([['127.0.0.1'], ['from the system'], ['from the system']]);
});

it("keeps a hanging name server away from the system's lookup", async () => {
  const system = vi.fn();
  await expect(resolverWith(system, 50)('silent.example')).rejects.toThrow('ETIMEOUT');
  expect(system).not.toHaveBeenCalled();
});
