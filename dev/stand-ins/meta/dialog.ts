import { META_PERMISSIONS } from '@clickweir/contract';
import express, { Router } from 'express';
import { escape } from 'lodash-es';
import { htmlPage } from '../html-page';
import { issueCode } from './login';
import { APP, type World } from './world';

type Strings = Record<string, string | undefined>;

const askedIn = ({ config_id, scope }: Strings): readonly string[] =>
  config_id ? META_PERMISSIONS : (scope?.split(',') ?? []);

function faultOf(query: Strings): string | undefined {
  if (query.client_id !== APP.id) return 'Invalid app ID';
  if (!/^(https:|http:\/\/(localhost|127\.0\.0\.1)[:/])/.test(query.redirect_uri ?? ''))
    return 'Insecure login blocked';
  if (query.response_type !== 'code' || (query.config_id && query.override_default_response_type !== 'true'))
    return 'This would answer with a token, not a code';
  return undefined;
}

/** The consent dialog. Its form posts back to its own address, so the request's query comes with it. */
export function dialog(world: World): Router {
  return Router().all('/dialog/oauth', express.urlencoded({ extended: false }), (request, response) => {
    const query = request.query as Strings;
    const fault = faultOf(query);
    if (fault) return void response.status(400).send(htmlPage('Meta', fault, ''));
    if (request.method === 'GET') {
      const boxes = askedIn(query)
        .map(escape)
        .map((name) => `<label><input type="checkbox" name="${name}" checked> ${name}</label>`);
      const buttons = world.people.map(
        ({ id, name }) => `<button name="person" value="${id}">Continue as ${escape(name)}</button>`,
      );
      const form = `<form method="post">${[...boxes, ...buttons].join('')}<button class="plain">Cancel</button></form>`;
      return void response.send(htmlPage('Meta', 'Clickweir is asking for access', form));
    }

    const choices = (request.body ?? {}) as Strings;
    const { redirect_uri: redirectUri = '', state = '' } = query;
    const back = (outcome: Record<string, string>): void =>
      response.redirect(`${redirectUri}?${new URLSearchParams({ ...outcome, state }).toString()}#_=_`);
    const person = world.people.find(({ id }) => id === choices.person);
    if (!person) return back({ error: 'access_denied', error_reason: 'user_denied' });
    for (const permission of askedIn(query)) {
      const isAsked = person.permissions.get(permission) !== 'declined' || query.auth_type === 'rerequest';
      if (isAsked) person.permissions.set(permission, choices[permission] ? 'granted' : 'declined');
    }
    world.webhookUrl = redirectUri.replace('/connections/meta/callback', '/webhooks/meta');
    back({ code: issueCode(person, redirectUri) });
  });
}
