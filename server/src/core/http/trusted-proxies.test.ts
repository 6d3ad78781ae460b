import { expect, test } from 'vitest';
import { trustProxies } from './trusted-proxies';

test.each([
  ['loopback', ['127.0.0.1', '127.255.0.9', '::1', '::ffff:127.0.0.1'], ['128.0.0.1', '::2', '::', '10.0.0.1']],
  ['linklocal', ['169.254.1.1', 'fe80::1', 'febf::1'], ['169.255.0.1', 'fec0::1', '127.0.0.1']],
  ['uniquelocal', ['10.9.9.9', '172.31.0.1', '192.168.0.1', 'fd00::1'], ['172.32.0.1', '192.169.0.1', 'fe00::1']],
  ['192.0.2.7', ['192.0.2.7'], ['192.0.2.6', 'c000:207::']],
  ['192.0.2.7/25', ['192.0.2.0', '192.0.2.127'], ['192.0.2.128']],
  ['::ffff:192.0.2.0/120', ['192.0.2.200'], ['192.0.3.0']],
  ['2001:DB8::/32', ['2001:db8:ffff::1'], ['2001:db9::', '32.1.13.184']],
])('%s is trusted, and nothing beside it', (entry, inside, outside) => {
  expect([...inside, ...outside].filter(trustProxies([entry]))).toEqual(inside);
});

test.each(['1', 'true', 'constructor', 'proxy.example', '10.0.0.0/33', '::/129', '0.0.0.0/0', '::/0', '::ffff:0:0/96'])(
  '%s is refused',
  (entry) => expect(() => trustProxies([entry])).toThrow(entry),
);
