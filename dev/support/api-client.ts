import {
  pathOf,
  routes,
  type Problem,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@clickweir/contract';
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';

interface AnyInput {
  params?: object;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

class ApiRefusal extends Error {
  constructor(
    name: RouteName,
    readonly problem: Problem,
  ) {
    super(`${name} answered ${JSON.stringify(problem)}`);
  }
}

export interface ApiClient {
  /** The bare response, whatever its status. */
  send(name: RouteName, input?: AnyInput): Promise<Response>;
  /** The answer, checked against the contract. A refusal throws. */
  call<Name extends RouteName>(name: Name, input?: Partial<RouteInput<Name>> & AnyInput): Promise<RouteResponse<Name>>;
  /** The problem document of a call that must be refused. */
  refusal(name: RouteName, input?: AnyInput): Promise<Problem>;
}

const ajv = addFormats(new Ajv());

export function apiClient(serverUrl: string, token?: string): ApiClient {
  const send: ApiClient['send'] = (name, input = {}) => {
    const { method, consumes }: RouteDefinition = routes[name];
    return fetch(`${serverUrl}/api${pathOf(name, input)}`, {
      method: method.toUpperCase(),
      redirect: 'manual',
      headers: {
        'Content-Type': consumes ?? 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...input.headers,
      },
      body: typeof input.body === 'string' || input.body instanceof Blob ? input.body : JSON.stringify(input.body),
    });
  };
  return {
    send,
    async call<Name extends RouteName>(name: Name, input?: AnyInput) {
      const response = await send(name, input);
      if (!response.ok) throw new ApiRefusal(name, (await response.json()) as Problem);
      const { response: schema }: RouteDefinition = routes[name];
      const answer: unknown = schema && (await response.json());
      if (schema && !ajv.validate(schema, answer)) throw new Error(`${name} broke the contract: ${ajv.errorsText()}`);
      return answer as RouteResponse<Name>;
    },
    async refusal(name, input) {
      const response = await send(name, input);
      if (response.ok) throw new Error(`${name} was not refused: it answered ${response.status}`);
      return (await response.json()) as Problem;
    },
  };
}
