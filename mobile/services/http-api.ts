import type { ProblemCode } from '@clickweir/contract';
import { PROBLEM_STATUS } from '@/generated/constants';
import routes from '@/generated/routes.json';
import { isProblem } from './answer-checks';
import { failed, type Api, type Outcome } from './api';
import { apiPath } from './api-path';
import { parseJson } from './json';
import { postFile } from './post-file';

const isKnownCode = (code: string): code is ProblemCode => code in PROBLEM_STATUS;

function outcomeOf(status: number, text: string): Outcome<unknown> {
  const data = parseJson(text);
  // A Wi-Fi sign-in page answers 200 to everything.
  if (status >= 200 && status < 300) return text && data === undefined ? failed('bad_answer') : { ok: true, data };
  if (isProblem(data)) return failed(isKnownCode(data.code) ? data.code : 'internal_error', data);
  // Without a problem document, it is a proxy in front of the server that speaks.
  if (status === PROBLEM_STATUS.too_large) return failed('too_large');
  return failed(status >= 500 ? 'unavailable' : 'bad_answer');
}

export function httpApi(serverUrl: string): Api {
  return {
    async call({ name, input }, { token, signal, idempotencyKey, upload }) {
      const { method, bodyType, isFile } = routes[name];
      const { body, ...address }: { params?: object; query?: object; body?: unknown } = input as object;
      const url = `${serverUrl}${apiPath(name, address)}`;
      const headers = {
        ...(bodyType && { 'Content-Type': `${bodyType}; charset=utf-8` }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      };
      try {
        if (upload) {
          const answer = await postFile(url, upload, { headers, signal });
          return outcomeOf(answer.status, answer.body);
        }
        const response = await fetch(url, {
          method,
          headers,
          body: bodyType === 'application/json' ? JSON.stringify(body) : (body as string | ArrayBuffer | undefined),
          signal,
          // A redirect could take a password to another host, or out of HTTPS.
          redirect: 'error',
        });
        return response.ok && isFile ? { ok: true, data: response } : outcomeOf(response.status, await response.text());
      } catch {
        return failed('offline');
      }
    },
  };
}
