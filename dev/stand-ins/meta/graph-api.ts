import { createHmac } from 'node:crypto';
import express, { Router, type Response } from 'express';
import { stringify } from 'lossless-json';
import { accountNode } from './ad-account';
import { adSetNode, audienceNode, pixelNode } from './audiences';
import { badParameter, Refusal, type Call } from './call';
import { formNode, leadNode, pageNode } from './leads';
import { debugToken, exchangeToken, personNode } from './login';
import { APP, nowOf, VERSION, type Fault, type Token, type World } from './world';

const NODES = [personNode, accountNode, adSetNode, audienceNode, pixelNode, pageNode, formNode, leadNode];
const CLOSED_TO_NEW_APPS = ['ids', 'date_format', 'method', 'callback'];

function takeFault({ faults }: World, name: string): Fault | undefined {
  const fault = faults.find(({ on, times }) => times !== 0 && name.match(on));
  if (fault?.times) fault.times -= 1;
  return fault;
}

/** As with "Require App Secret" switched on. */
function checkProof({ access_token: token = '', appsecret_proof: proof }: Call['params']): void {
  if (proof !== createHmac('sha256', APP.secret).update(token).digest('hex'))
    throw badParameter('Invalid appsecret_proof provided in the API argument');
}

function liveToken(world: World, text = ''): Token {
  const token = world.tokens.get(text);
  if (!token) throw new Refusal(190, `Malformed access token ${text}`);
  const hasExpired = world.clock && token.expiresAt && token.expiresAt <= nowOf(world).getTime();
  const subcode = token.deadAs ?? (hasExpired ? 463 : undefined);
  if (subcode) throw new Refusal(190, `Error validating access token ${text}`, { subcode });
  return token;
}

function answer(world: World, method: string, path: string, params: Call['params'], response: Response): unknown {
  const closed = CLOSED_TO_NEW_APPS.find((name) => name in params) ?? (params.fields?.includes('.as(') && 'aliases');
  if (closed) throw badParameter(`New apps may not use ${closed}`);
  if (path === 'oauth/access_token') return exchangeToken(world, params);
  checkProof(params);
  if (path === 'debug_token') return debugToken(world, params);

  const [id = '', edge] = path.split('/');
  const call: Call = {
    world,
    params,
    token: liveToken(world, params.access_token),
    action: edge ? `${method} ${edge}` : method,
    setHeader: (name, value) => response.set(name, value),
  };
  for (const node of NODES) {
    const found = node(call, id);
    if (found !== undefined) return found;
  }
  throw new Refusal(100, `Unsupported request. Object with ID '${id}' does not exist, or cannot be loaded`, {
    subcode: 33,
  });
}

function refuse(response: Response, { code, message, details }: Refusal): void {
  const { subcode, forUser, waitMinutes, status = 400 } = details;
  if (waitMinutes) {
    const usage = { type: 'ads_management', call_count: 100, estimated_time_to_regain_access: waitMinutes };
    response.set('X-Business-Use-Case-Usage', JSON.stringify({ [APP.id]: [usage] }));
  }
  const error = { message, type: 'OAuthException', code, error_subcode: subcode, error_user_msg: forUser };
  response.status(status).json({ error: { ...error, fbtrace_id: 'AStandIn' } });
}

export function graphApi(world: World): Router {
  const readForm = express.urlencoded({ extended: false, limit: '10mb' });
  return Router().all('/v:version/*path', readForm, (request, response) => {
    const [, version, ...steps] = request.path.split('/');
    const path = steps.join('/');
    const name = `${request.method} ${path}`;
    world.calls.push(name);
    const fault = takeFault(world, name)?.answer;
    if (fault === 'hang') return;
    if (typeof fault === 'object' && 'body' in fault) return void response.send(fault.body);
    try {
      if (typeof fault === 'object') throw new Refusal(fault.code, `(#${fault.code}) Refused`, fault);
      if (version !== VERSION) throw new Refusal(2635, '(#2635) You are calling a deprecated version of the Ads API.');
      const body = answer(
        world,
        request.method,
        path,
        { ...request.query, ...request.body } as Call['params'],
        response,
      );
      if (fault === 'lost') response.destroy();
      else response.type('json').send(stringify(body));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refuse(response, error);
    }
  });
}
