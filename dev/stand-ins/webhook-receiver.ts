import type { IncomingHttpHeaders } from 'node:http';
import express, { type Response } from 'express';
import Handlebars from 'handlebars';
import { listen } from '../support/listen';

export interface ReceivedWebhook {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface WebhookReceiver {
  /** Takes a POST on any path, and shows what came at `/`. `/status/503` answers with that status. */
  url: string;
  port: number;
  requests: ReceivedWebhook[];
  /** Answers for particular paths. One that sends nothing leaves the request hanging. */
  answers: Map<string, (response: Response) => unknown>;
  /** The only names that `resolve` knows. */
  names: Map<string, string[]>;
  /** Stands in for DNS, so that no test asks a real name server. */
  resolve(hostname: string): Promise<string[]>;
  settings: Record<string, string>;
  stop(): Promise<void>;
}

const REQUESTS_SHOWN = 50;

const page = Handlebars.compile<{ url: string; requests: ReceivedWebhook[] }>(`<!doctype html><meta charset="utf-8">
<title>Received webhooks</title><meta name="viewport" content="width=device-width">
<body style="max-width:760px;margin:24px auto;font-family:system-ui"><h1>Received webhooks</h1>
<p>Under Settings, Integrations, add <code>{{url}}/hook</code>. To see a failure, add <code>{{url}}/status/503</code>.</p>
{{#each requests}}<h2>POST {{path}}</h2><pre style="white-space:pre-wrap;overflow-wrap:anywhere">
{{#each headers}}{{@key}}: {{this}}
{{/each}}

{{body}}</pre>{{else}}<p>Nothing yet.</p>{{/each}}`);

export async function startWebhookReceiver(wantedPort = 0): Promise<WebhookReceiver> {
  const requests: ReceivedWebhook[] = [];
  const answers: WebhookReceiver['answers'] = new Map();
  const names: WebhookReceiver['names'] = new Map();
  const app = express()
    .get('/', (_request, response) => {
      response.send(page({ url: listening.url, requests: requests.slice(-REQUESTS_SHOWN).reverse() }));
    })
    .post('/{*path}', express.text({ type: 'application/json' }), ({ path, headers, body }, response) => {
      requests.push({ path, headers, body: String(body) });
      const answer = answers.get(path);
      if (answer) answer(response);
      else response.sendStatus(Number(/^\/status\/([2-5]\d\d)$/.exec(path)?.[1] ?? 204));
    });
  const listening = await listen(app, wantedPort);
  return {
    ...listening,
    requests,
    answers,
    names,
    resolve(hostname) {
      const addresses = names.get(hostname);
      return addresses ? Promise.resolve(addresses) : Promise.reject(new Error(`${hostname} is unknown.`));
    },
    settings: { WEBHOOK_ALLOWED_NETWORKS: '127.0.0.1' },
  };
}
