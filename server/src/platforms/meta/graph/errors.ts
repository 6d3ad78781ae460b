import { inRange } from 'lodash-es';
import { Type, type Static } from 'typebox';

export type FailureKind =
  'expired' | 'revoked' | 'denied' | 'terms' | 'throttled' | 'temporary' | 'too_large' | 'gone' | 'refused';

const Text = Type.Optional(Type.String());
export const ErrorEnvelope = Type.Object({
  error: Type.Object({
    code: Type.String(),
    error_subcode: Text,
    message: Text,
    error_user_msg: Text,
    is_transient: Type.Optional(Type.Boolean()),
  }),
});

/** Meta's own words can quote a token or a request, so they stay out of `message`, which is what gets logged. */
export class GraphError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    /** For the user. */
    readonly words = '',
    /** How many milliseconds Meta asked us to wait. */
    readonly wait = 0,
    readonly subcode = 0,
  ) {
    super(message);
  }
}

export function isFailure(error: unknown, ...kinds: FailureKind[]): error is GraphError {
  return error instanceof GraphError && kinds.includes(error.kind);
}

/** Meta is up and says to try later. It can go on saying so of one object, which must not hold up the others. */
export function isPutOff(error: unknown): error is GraphError {
  return isFailure(error, 'temporary', 'too_large') && error.words !== '';
}

/** Asking again will get the same answer until a person changes something. */
export const REFUSALS: FailureKind[] = ['denied', 'terms', 'gone', 'refused'];
export const DEAD_TOKEN: FailureKind[] = ['expired', 'revoked'];

const RETIRED_VERSION = 2635;
export const TOO_MANY_DAYS = 1487534;

/** The HTTP status and `type` say nothing reliable, so the codes decide. */
function kindOf(
  code: number,
  subcode: number,
  { message = '', is_transient: isTransient }: Static<typeof ErrorEnvelope>['error'],
): FailureKind {
  if (code === 190 || code === 102) return subcode === 492 ? 'denied' : subcode === 458 ? 'revoked' : 'expired';
  if ([4, 17, 32, 613].includes(code) || inRange(code, 80000, 80015)) return 'throttled';
  if (subcode === 1870090 || code === 2663 || code === 2655) return 'terms';
  if (subcode === TOO_MANY_DAYS) return 'too_large';
  // Code 1 is also an outage, and only its message tells the two apart.
  if (code === 1 && (subcode === 99 || /reduce the amount of data/i.test(message))) return 'too_large';
  if (code === 3 || code === 10 || inRange(code, 200, 300)) return 'denied';
  if (code === 100 && subcode === 33) return 'gone';
  // A retired version is the operator's to mend, and nothing should be given up meanwhile.
  return isTransient || [1, 2, 341, 368, RETIRED_VERSION].includes(code) ? 'temporary' : 'refused';
}

export function errorOf({ error }: Static<typeof ErrorEnvelope>, wait: number, token?: string): GraphError {
  const [code, subcode] = [Number(error.code), Number(error.error_subcode ?? 0)];
  const advice = code === RETIRED_VERSION ? ' This Graph version has ended: raise META_GRAPH_VERSION.' : '';
  const words = error.error_user_msg ?? error.message ?? '';
  return new GraphError(
    kindOf(code, subcode, error),
    `Meta answered with error ${code}/${subcode}.${advice}`,
    (token ? words.replaceAll(token, '…') : words).slice(0, 1000),
    wait,
    subcode,
  );
}
