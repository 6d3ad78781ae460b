import { expect, it } from 'vitest';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const BROWSER = { Accept: 'text/html,application/xhtml+xml,*/*;q=0.8', 'Accept-Language': 'pt-BR,pt;q=0.9,en;q=0.8' };

it.each([
  ['/api/digest/unsubscribe?token=cut', 404, 'resumo semanal'],
  ['/api/digest/unsubscribe?tok', 422, 'resumo semanal'],
  ['/api/digest/unsubs', 404, 'Este link não funciona'],
  ['/api/exports/clicks.csv', 401, 'Este link não funciona'],
  ['/visitor/%E7%', 400, 'Este link não funciona'],
])('a person who opens %s gets a page in their language', async (path, status, words) => {
  const response = await fetch(stack.url + path, { headers: BROWSER });
  expect([response.status, response.headers.get('Content-Type')]).toEqual([status, 'text/html; charset=utf-8']);
  expect(await response.text()).toContain(words);
});

it.each([{}, { ...BROWSER, Authorization: 'Bearer ended' }])('a program gets the problem document', async (headers) => {
  expect(await (await fetch(`${stack.url}/api/me`, { headers })).json()).toMatchObject({ code: 'unauthorized' });
});
