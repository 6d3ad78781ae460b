import { pick } from 'lodash-es';
import { isSafeNumber, parse } from 'lossless-json';
import type { Token, World } from './world';

/** An error answer of the Graph API. */
export class Refusal extends Error {
  constructor(
    readonly code: number,
    message: string,
    readonly details: { subcode?: number; forUser?: string; waitMinutes?: number; status?: number } = {},
  ) {
    super(message);
  }
}

export const badParameter = (message: string): Refusal => new Refusal(100, `(#100) ${message}`);
export const tooMuchData = (): Refusal =>
  new Refusal(1, "Please reduce the amount of data you're asking for, then retry your request", { status: 500 });

/** A call whose token has been checked. */
export interface Call {
  world: World;
  token: Token;
  /** The method and the edge, such as `GET campaigns`, or the method alone for the object itself. */
  action: string;
  params: Record<string, string | undefined>;
  /** Sets a header of the answer. */
  setHeader(name: string, value: string): void;
}

/** Answers a call on the object with this id, or gives undefined when it knows no such object or action. */
export type NodeHandler = (call: Call, id: string) => unknown;

export function requirePermission({ token }: Call, ...anyOf: string[]): void {
  if (anyOf.some((permission) => token.person.permissions.get(permission) === 'granted')) return;
  throw new Refusal(200, `(#200) Requires ${anyOf[0]} permission to manage the object`);
}

/** Integers beyond 2^53 come back as bigints, so a test can see whether they were kept. */
export function jsonParameter<Value>({ params }: Call, name: string): Value {
  try {
    return parse(params[name] ?? '', null, (text) => (isSafeNumber(text) ? Number(text) : BigInt(text))) as Value;
  } catch {
    throw badParameter(`The parameter ${name} is required, as JSON`);
  }
}

/** Only the fields that were asked for. A record has a key, if only an undefined one, for each field that exists. */
export function withFields(record: object, { params }: Call, always = ['id']): object {
  const fields = params.fields?.split(',') ?? [];
  const unknown = fields.find((field) => !(field in record));
  if (unknown) throw badParameter(`Tried accessing nonexisting field (${unknown})`);
  return pick(record, [...always, ...fields]);
}

/** The last page still has cursors, and an empty list has no `paging` at all. */
export function paged(records: object[], call: Call, always?: string[]): object {
  const { limit = '25', after = '', access_token } = call.params;
  if (Number(limit) > call.world.dataLimits.rows) throw tooMuchData();
  const start = Number(Buffer.from(after, 'base64url').toString());
  const data = records.slice(start, start + Math.min(Number(limit), call.world.largestPage));
  if (data.length === 0) return { data };
  const [before, end] = [start, start + data.length].map((place) => Buffer.from(String(place)).toString('base64url'));
  const next =
    start + data.length < records.length && `https://graph.invalid/?access_token=${access_token}&after=${end}`;
  return {
    data: data.map((record) => withFields(record, call, always)),
    paging: { cursors: { before, after: end }, ...(next && { next }) },
  };
}

export function graphTime(instant: Date): string {
  return instant.toISOString().replace(/\.\d+Z$/, '+0000');
}
