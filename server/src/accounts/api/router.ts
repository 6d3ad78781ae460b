import { isResendable, MAX_IMPORT_BYTES, routes, successStatus, type RouteDefinition } from '@clickweir/contract';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import cors from 'cors';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import { once, sortBy } from 'lodash-es';
import { promisify } from 'node:util';
import type { Dependencies } from '../../core/dependencies';
import { describeApi } from '../../core/http/openapi';
import { ApiError } from '../../core/http/problem';
import { validator } from '../../core/http/validate';
import type { Handler } from '../../core/module';
import { recordingDownload } from '../activity/downloads';
import type { Actor } from '../users/actor';
import { authenticate, authorize, type NamedIds } from './access';
import { limitHeavyCalls } from './heavy-calls';
import { answerOnce, findFirstAnswer, idempotencyKeyOf } from './idempotency';

// The route says what its body is, whatever the Content-Type.
const parseJson = promisify(express.json({ limit: '64kb', type: () => true }));
const gatherBytes = promisify(express.raw({ limit: MAX_IMPORT_BYTES, type: () => true }));

async function readBody({ consumes }: RouteDefinition, request: Request, response: Response): Promise<unknown> {
  await (consumes ? gatherBytes : parseJson)(request, response);
  if (!consumes) return request.body ?? {};
  // The web's standard decoding: UTF-8, unless a byte-order mark says otherwise. NULs are padding.
  return legacyHookDecode(request.body ?? new Uint8Array()).replaceAll('\0', '');
}

function inputReader(route: RouteDefinition): (request: Request, response: Response) => Promise<NamedIds> {
  const [params, query, body] = (['params', 'query', 'body'] as const).map((part) => {
    const schema = route[part];
    return schema && once(() => validator(schema, part));
  });
  return async (request, response) => {
    return {
      params: params?.()({ ...request.params }),
      query: query?.()({ ...request.query }),
      body: body?.()(await readBody(route, request, response)),
    } as NamedIds;
  };
}

function serve(deps: Dependencies, handler: Handler): RequestHandler {
  const route: RouteDefinition = routes[handler.name];
  const readInput = inputReader(route);

  async function answer(request: Request, response: Response, actor?: Actor): Promise<unknown> {
    const input = await readInput(request, response);
    const user = actor?.kind === 'person' ? actor.account : undefined;
    const call = { ...input, actor, user, request, response };
    if (!actor) return handler.run(deps, call as never);

    const key = isResendable(route) && idempotencyKeyOf(actor, request, input.body);
    const first = key && (await findFirstAnswer(deps, actor, route, key));
    if (first) return first.body;
    const domain = await authorize(deps, actor, route, input);
    const work = (): unknown => handler.run(deps, { ...call, domain } as never);
    if (!key) return recordingDownload(deps, route, { ...call, actor, domain }, work);
    return answerOnce(
      deps,
      { userId: actor.account.id, key, domainId: domain?.id ?? null },
      work,
      route.domainInAnswer,
    );
  }

  return async (request, response) => {
    const started = performance.now();
    // The route's name stands in for the address, whose query can hold codes and search terms.
    response.on('close', () => {
      const milliseconds = Math.round(performance.now() - started);
      deps.log.info({ route: handler.name, status: response.statusCode, milliseconds }, 'request');
    });
    const actor = route.access === 'public' ? undefined : await authenticate(deps, route, request);
    const work = (): Promise<unknown> => answer(request, response, actor);
    const body = await (actor && route.heavy ? limitHeavyCalls(deps, actor, work) : work());
    if (response.headersSent) return;
    response.status(successStatus(route));
    if (route.response) response.json(body);
    else response.end();
  };
}

export function apiRouter(deps: Dependencies, handlers: Handler[]): Router {
  // Any origin may call: the only credential is a bearer token, which a browser never adds by itself.
  const router = Router().use(cors({ maxAge: 7200, exposedHeaders: ['Content-Disposition', 'Retry-After'] }));
  router.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  router.get('/openapi.json', (_request, response) => {
    response.json(describeApi(deps.settings.PUBLIC_URL));
  });
  // Fixed paths go first, so that `/blocks/import` is never taken for `/blocks/:id`.
  for (const handler of sortBy(handlers, ({ name }) => routes[name].path.includes(':'))) {
    const { method, path } = routes[handler.name];
    router[method](path, serve(deps, handler));
  }
  return router.use(() => {
    throw new ApiError('not_found');
  });
}
