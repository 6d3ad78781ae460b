import { SERVER_COOKIE } from '@clickweir/contract';
import { expect, it } from 'vitest';
import { useStack } from '../support/use-stack';

const stack = await useStack();

it.each([
  ['/', '', "'self'"],
  ['/server?address=ads.shop.example', '', "'self' https: http:"],
  ['/server-log', '', "'self'"],
  ['/', 'https://ads.shop.example', "'self' https://ads.shop.example"],
  ['/', 'http://192.168.1.20:3000', "'self' http://192.168.1.20:3000"],
  ['/', 'http://[fd12::1]:3000', "'self' http://*:3000"],
  ['/', 'http://ads.shop.example', "'self'"],
  ['/', 'https://*', "'self'"],
  ['/', 'https://ads.shop.example, script-src *', "'self'"],
])('the page %s, with the server %j chosen, may call %s', async (path, chosen, sources) => {
  const headers = { Cookie: `theme=dark; ${SERVER_COOKIE}=${chosen}` };
  const response = await fetch(stack.url + path, { method: 'HEAD', headers });
  expect(response.headers.get('Content-Security-Policy').split(';')).toContain(`connect-src ${sources}`);
});
