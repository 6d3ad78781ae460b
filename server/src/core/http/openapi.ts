import {
  isResendable,
  Problem,
  routes,
  successStatus,
  takesApiKeys,
  webhookMessageOf,
  WebhookType,
  type RouteDefinition,
} from '@clickweir/contract';
import type { TObject } from 'typebox';
import manifest from '../../../package.json' with { type: 'json' };

function parametersOf(schema: TObject | undefined, place: 'path' | 'query'): object[] {
  const required: readonly string[] = schema?.required ?? [];
  return Object.entries(schema?.properties ?? {}).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

const securitySchemes = {
  bearer: { type: 'http', scheme: 'bearer' },
  apiKey: { type: 'http', scheme: 'bearer', description: 'An API key' },
  serverKey: { type: 'http', scheme: 'bearer', description: "A domain's server key" },
};

const idempotencyKey = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A resend with the same key gets the first answer.',
  schema: { type: 'string' },
};

function describeBody({ body, consumes, streams }: RouteDefinition): object | undefined {
  if (streams) return { required: true, content: Object.fromEntries(streams.map((type) => [type, {}])) };
  return body && { required: true, content: { [consumes ?? 'application/json']: { schema: body } } };
}

function describeNeeds({ needs, access }: RouteDefinition): string | undefined {
  const caller = needs === 'person' ? 'a signed-in person' : `at least the role of ${needs}`;
  return needs && `Needs ${caller}${access === 'enterprise' ? ', and an owner on the Enterprise plan' : ''}.`;
}

function describeOperation(operationId: string, route: RouteDefinition): object {
  const { summary, access, serverKey, response, produces } = route;
  const content = produces
    ? { [produces]: { schema: { type: 'string' } } }
    : response && { 'application/json': { schema: response } };
  return {
    operationId,
    summary,
    description: describeNeeds(route),
    'x-needs': route.needs,
    tags: [route.path.split('/')[1]],
    security:
      access === 'public'
        ? []
        : [{ bearer: [] }, ...(takesApiKeys(route) ? [{ apiKey: [] }] : []), ...(serverKey ? [{ serverKey: [] }] : [])],
    parameters: [
      ...parametersOf(route.params, 'path'),
      ...parametersOf(route.query, 'query'),
      ...(isResendable(route) ? [idempotencyKey] : []),
    ],
    requestBody: describeBody(route),
    responses: {
      [successStatus(route)]: { description: 'Success', content },
      default: {
        description: 'A problem',
        content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
      },
    },
  };
}

function describeWebhook(type: WebhookType): object {
  const header = (name: string): object => ({ name, in: 'header', required: true, schema: { type: 'string' } });
  return {
    summary: 'Signed by the Standard Webhooks scheme',
    parameters: ['webhook-id', 'webhook-timestamp', 'webhook-signature'].map(header),
    requestBody: { required: true, content: { 'application/json': { schema: webhookMessageOf(type) } } },
    responses: {
      '2XX': { description: 'Delivered' },
      410: { description: 'Switches the endpoint off' },
      default: { description: 'It is sent again later' },
    },
  };
}

/** The contract as an OpenAPI document. */
export function describeApi(publicUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = describeOperation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Clickweir', version: manifest.version },
    servers: [{ url: `${publicUrl}/api` }],
    components: { schemas: { Problem }, securitySchemes },
    paths,
    webhooks: Object.fromEntries(WebhookType.enum.map((type) => [type, { post: describeWebhook(type) }])),
  };
}
